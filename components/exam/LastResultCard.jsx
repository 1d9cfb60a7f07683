import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import { getShortName } from "../../src/locales/examNames";
import LinkCard from "../ui/LinkCard";

export default function LastResultCard({ attempt }) {
	const navigation = useNavigation();
	const { t, formatDateTime } = useLocale();
	const { id, passed, scorePct, submittedAt } = attempt;
	return (
		<LinkCard
			tone={passed ? "correct" : undefined}
			title={
				passed
					? t("exam.outcomes.passed", { name: getShortName(t, attempt) })
					: t("exam.lastResult", { scorePct })
			}
			subtitle={formatDateTime(submittedAt)}
			onPress={() => navigation.navigate("ExamResult", { attemptId: id })}
		/>
	);
}
