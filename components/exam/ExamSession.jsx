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
import ScreenHeader from "../ui/ScreenHeader";
import StatusView from "../ui/StatusView";
import StepHeader from "../ui/StepHeader";
import QuestionOverview from "./QuestionOverview";
import QuestionView from "./QuestionView";

const WARNING_SECONDS = 5 * 60;

export default function ExamSession({ store }) {
	const { t } = useLocale();
	const isOnline = useAppStore("connection", selectIsOnline);
	const overview = useSheet();
	const exam = useExamSession(store);
	const { questions, answers, questionIndex, setQuestionIndex, remainingSeconds } = exam;

	if (exam.isClosed) return <Screen />;
	if (exam.isTimeUp) {
		return (
			<Screen header={<ScreenHeader isClosable />}>
				<StatusView
					picture="exam"
					title={t("exam.timeUp")}
					message={t(isOnline ? "exam.scoring" : "errors.offline")}
				/>
			</Screen>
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
			<Screen header={header} footer={footer} scrollKey={questionIndex}>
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
					onSubmit={exam.submitExam}
					onClose={overview.close}
				/>
			)}
			<LeaveGuard title={t("exam.leaveTitle")} message={t("exam.leaveMessage")} />
		</>
	);
}
