import { useLessonPlayer } from "../../hooks/lesson/useLessonPlayer";
import { useLocale } from "../../hooks/app/useLocale";
import LeaveGuard from "../modals/LeaveGuard";
import Screen from "../ui/Screen";
import StepHeader from "../ui/StepHeader";
import DialogueStep from "./DialogueStep";
import ExerciseStep from "./ExerciseStep";
import { getGradeTone } from "./gradeTone";
import GrammarStep from "./GrammarStep";
import LessonFooter from "./LessonFooter";
import LessonSummary from "./LessonSummary";
import WordStep from "./WordStep";

export default function LessonPlayer({ lesson }) {
	const { t } = useLocale();
	const player = useLessonPlayer(lesson);
	const { item, stepKey, stepNumber, grade, correctCount } = player;
	if (!item) return <LessonSummary lesson={lesson} correctCount={correctCount} />;

	const isDialogue = item.type === "sentence";
	return (
		<>
			<Screen
				header={<StepHeader stepNumber={stepNumber} stepCount={lesson.items.length} />}
				footer={<LessonFooter player={player} />}
				footerTone={grade && getGradeTone(grade)}
				scrollKey={isDialogue ? "dialogue" : stepKey}
				followsEnd={isDialogue}
			>
				{item.type === "word" && <WordStep item={item} />}
				{isDialogue && <DialogueStep lesson={lesson} item={item} />}
				{item.type === "grammar" && <GrammarStep item={item} />}
				{item.type === "exercise" && <ExerciseStep player={player} />}
			</Screen>
			<LeaveGuard title={t("lesson.leaveTitle")} message={t("lesson.leaveMessage")} />
		</>
	);
}
