import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import { isPassedLevelExam } from "../../src/domain/assessments";
import LinkCard from "../ui/LinkCard";

export default function LastResultCard({ attempt }) {
	const navigation = useNavigation();
	const { t, formatDateTime } = useLocale();
	const { id, level, scorePct, submittedAt } = attempt;
	const isPass = isPassedLevelExam(attempt);
	return (
		<LinkCard
			tone={isPass ? "correct" : undefined}
			title={isPass ? t("exam.outcomes.passed", { level }) : t("exam.lastResult", { scorePct })}
			subtitle={formatDateTime(submittedAt)}
			onPress={() => navigation.replace("ExamResult", { attemptId: id })}
		/>
	);
}
