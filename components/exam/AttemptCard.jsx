import { useNavigation } from "@react-navigation/native";
import { PICTURES } from "../../constants/pictures";
import { useLocale } from "../../hooks/app/useLocale";
import { useCountdown } from "../../hooks/ui/useCountdown";
import { getBankKey } from "../../src/domain/assessments";
import { getDeadlineCountdown, isOpen } from "../../src/domain/attempts";
import { getExamTitle } from "../../src/locales/examNames";
import { formatCountdown } from "../../src/locales/formatters";
import LinkCard from "../ui/LinkCard";
import PictureTile from "../ui/PictureTile";

/** Leads back to an attempt that is in progress, or on to its result. */
export default function AttemptCard({ attempt }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const remainingSeconds = useCountdown(getDeadlineCountdown(attempt));
	const status = getStatus(attempt, remainingSeconds);

	function openAttempt() {
		if (status === "inProgress") navigation.navigate("ExamIntro", getBankKey(attempt));
		else navigation.navigate("Exam", { attemptId: attempt.id });
	}

	return (
		<LinkCard
			tone="accent"
			leading={<PictureTile source={PICTURES.exam} />}
			title={getExamTitle(t, attempt)}
			subtitle={t(`exam.statuses.${status}`, { time: formatCountdown(remainingSeconds) })}
			onPress={openAttempt}
		/>
	);
}

function getStatus(attempt, remainingSeconds) {
	if (!isOpen(attempt) && !attempt.isTimedOut) return "scored";
	if (remainingSeconds === 0) return "timedOut";
	return attempt.isSubmitRequested ? "unsent" : "inProgress";
}
