import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import { passesSelfCheck, SELF_CHECKS } from "../../src/domain/interview/mockInterview";
import EndScreen from "../ui/EndScreen";
import LinkCard from "../ui/LinkCard";
import Section from "../ui/Section";

/** Ends a mock interview with a next step for each of its `turns` that failed the self-check. */
export default function MockSummary({ turns }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const weakTurns = turns.filter(({ passedChecks }) => !passesSelfCheck(passedChecks));
	const counts = { passedCount: turns.length - weakTurns.length, questionCount: turns.length };

	return (
		<EndScreen
			picture="applause"
			title={t("interview.mock.finished")}
			message={t("interview.mock.summary", counts)}
		>
			<Section title={t("interview.mock.workOn")}>
				{weakTurns.map(({ lessonId, question, passedChecks }) => {
					const failedCheck = SELF_CHECKS.find((check) => !passedChecks.includes(check));
					return (
						<LinkCard
							key={lessonId}
							title={question.textTarget}
							subtitle={t(`interview.mock.advice.${failedCheck}`)}
							onPress={() => navigation.navigate("InterviewQuestion", { lessonId })}
						/>
					);
				})}
			</Section>
		</EndScreen>
	);
}
