import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import { useScreeningResults } from "../../hooks/exam/useAttempt";
import ListGroup from "../ui/ListGroup";
import ListRow from "../ui/ListRow";
import Section from "../ui/Section";

/** The learner's earlier screening results. Each opens with its explanations. */
export default function ScreeningResults({ studyLang }) {
	const navigation = useNavigation();
	const { t, formatDateTime } = useLocale();
	const results = useScreeningResults(studyLang);
	if (results.length === 0) return null;

	return (
		<Section title={t("exam.earlierResults")}>
			<ListGroup>
				{results.map(({ id, scorePct, submittedAt }) => (
					<ListRow
						key={id}
						icon="stats-chart"
						title={t("exam.score", { scorePct })}
						subtitle={formatDateTime(submittedAt)}
						onPress={() => navigation.navigate("ExamResult", { attemptId: id })}
					/>
				))}
			</ListGroup>
		</Section>
	);
}
