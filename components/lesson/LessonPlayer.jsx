import { useLessonPlayer } from "../../hooks/lesson/useLessonPlayer";
import { useLocale } from "../../hooks/app/useLocale";
import LeaveGuard from "../modals/LeaveGuard";
import ScreenBody from "../ui/ScreenBody";
import ScreenFrame from "../ui/ScreenFrame";
import StepHeader from "../ui/StepHeader";
import DialogueStep from "./DialogueStep";
import ExerciseStep from "./ExerciseStep";
import GrammarCard from "./GrammarCard";
import LessonFooter from "./LessonFooter";
import LessonSummary from "./LessonSummary";
import WordStep from "./WordStep";

export default function LessonPlayer({ lesson }) {
	const { t } = useLocale();
	const player = useLessonPlayer(lesson);
	const { item, stepKey, stepNumber, correctCount } = player;
	if (!item) return <LessonSummary lesson={lesson} correctCount={correctCount} />;

	const isDialogue = item.type === "sentence";
	return (
		<>
			<ScreenFrame header={<StepHeader stepNumber={stepNumber} stepCount={lesson.items.length} />}>
				{item.type === "exercise" ? (
					<ExerciseStep
						key={stepKey}
						item={item}
						isScored={!player.isRetry}
						onAnswer={player.saveAnswer}
						onContinue={player.showNextStep}
					/>
				) : (
					<ScreenBody
						footer={<LessonFooter player={player} />}
						scrollKey={isDialogue ? "dialogue" : stepKey}
						followsEnd={isDialogue}
					>
						{item.type === "word" && <WordStep item={item} />}
						{isDialogue && <DialogueStep lesson={lesson} item={item} />}
						{item.type === "grammar" && <GrammarCard item={item} />}
					</ScreenBody>
				)}
			</ScreenFrame>
			<LeaveGuard title={t("lesson.leaveTitle")} message={t("lesson.leaveMessage")} />
		</>
	);
}
