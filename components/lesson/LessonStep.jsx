import DialogueStep from "./DialogueStep";
import GrammarStep from "./GrammarStep";
import LessonExercise from "./LessonExercise";
import WarmUpStep from "./WarmUpStep";
import WordStep from "./WordStep";

/** The current step of a `player` from `useLessonPlayer`. */
export default function LessonStep({ lesson, player }) {
	const { step, showNextStep, showExercises } = player;
	switch (step.kind) {
		case "word":
			return <WordStep lesson={lesson} word={step.items[0]} onContinue={showNextStep} />;
		case "warmUp":
			return (
				<WarmUpStep words={step.items} onContinue={showNextStep} onShowExercises={showExercises} />
			);
		case "dialogue":
			return <DialogueStep lines={step.items} roles={lesson.roles} onContinue={showNextStep} />;
		case "grammar":
			return <GrammarStep lesson={lesson} card={step.items[0]} onContinue={showNextStep} />;
		default:
			return <LessonExercise lesson={lesson} player={player} />;
	}
}
