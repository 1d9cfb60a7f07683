import { useAppStore } from "../../hooks/app/useAppContext";
import { useExamSession } from "../../hooks/exam/useExamSession";
import { useLocale } from "../../hooks/app/useLocale";
import { useSheet } from "../../hooks/ui/useSheet";
import { formatCountdown } from "../../src/locales/formatters";
import { selectIsOnline } from "../../src/stores/connectionStore";
import LeaveGuard from "../modals/LeaveGuard";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import Notice from "../ui/Notice";
import Pill from "../ui/Pill";
import Row from "../ui/Row";
import Screen from "../ui/Screen";
import StepHeader from "../ui/StepHeader";
import PendingResult from "./PendingResult";
import QuestionOverview from "./QuestionOverview";
import QuestionView from "./QuestionView";

const WARNING_SECONDS = 5 * 60;

export default function ExamSession({ attempt, questions }) {
	const { t } = useLocale();
	const isOnline = useAppStore("connection", selectIsOnline);
	const overview = useSheet();
	const exam = useExamSession(attempt);
	const { answers, questionIndex, setQuestionIndex, remainingSeconds } = exam;

	if (remainingSeconds === 0 || attempt.isSubmitRequested) {
		return (
			<PendingResult
				remainingSeconds={remainingSeconds}
				unsentCount={exam.unsentCount}
				isOnline={isOnline}
			/>
		);
	}

	const header = (
		<StepHeader stepNumber={questionIndex + 1} stepCount={questions.length}>
			<Pill
				icon="time-outline"
				tone={remainingSeconds <= WARNING_SECONDS ? "wrong" : "accent"}
				label={formatCountdown(remainingSeconds)}
			/>
		</StepHeader>
	);
	const footer = (
		<Row gap="sm">
			<IconButton
				isFilled
				icon="chevron-back"
				label={t("exam.previous")}
				disabled={questionIndex === 0}
				onPress={() => setQuestionIndex(questionIndex - 1)}
			/>
			<IconButton isFilled icon="grid-outline" label={t("exam.overview")} onPress={overview.open} />
			{questionIndex === questions.length - 1 ? (
				<Button fill label={t("exam.finish")} onPress={overview.open} />
			) : (
				<Button fill label={t("exam.next")} onPress={() => setQuestionIndex(questionIndex + 1)} />
			)}
		</Row>
	);
	return (
		<>
			<Screen showsOverflow header={header} footer={footer} scrollKey={questionIndex}>
				{!isOnline && <Notice icon="cloud-offline" message={t("exam.offline")} />}
				<QuestionView
					question={questions[questionIndex]}
					selectedIndex={answers[questionIndex]}
					onSelect={exam.chooseOption}
				/>
			</Screen>
			{overview.isOpen && (
				<QuestionOverview
					answers={answers}
					onSelect={setQuestionIndex}
					onSubmit={exam.submitAttempt}
					onClose={overview.close}
				/>
			)}
			<LeaveGuard title={t("exam.leaveTitle")} message={t("exam.leaveMessage")} />
		</>
	);
}
