import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/useLocale";
import LinkCard from "../ui/LinkCard";

export default function LastResultCard({ attempt: { id, scorePct, submittedAt } }) {
	const navigation = useNavigation();
	const { t, formatDateTime } = useLocale();
	return (
		<LinkCard
			title={t("exam.lastResult", { scorePct })}
			subtitle={formatDateTime(submittedAt)}
			onPress={() => navigation.replace("ExamResult", { attemptId: id })}
		/>
	);
}
