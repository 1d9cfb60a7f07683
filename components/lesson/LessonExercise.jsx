import { useState } from "react";
import { useLocale } from "../../hooks/app/useLocale";
import Pill from "../ui/Pill";
import ExerciseStep from "./ExerciseStep";
import GrammarButton from "./GrammarButton";

const GRAMMAR_FORMATS = ["word_order", "fill_in"];

/** The current exercise of a `player` from `useLessonPlayer`. */
export default function LessonExercise({ lesson, player }) {
	const { t } = useLocale();
	const { step, run, saveAnswer, showNextStep } = player;
	const { isRetry } = step;
	const [item] = step.items;
	// The count includes this exercise, also while its feedback shows.
	const [retryCount] = useState(run.retryItemIds.length);
	const testsGrammar = GRAMMAR_FORMATS.includes(item.exercise.format);

	return (
		<ExerciseStep
			item={item}
			isScored={!isRetry}
			badge={isRetry && <Pill icon="refresh" label={t("lesson.retry", { count: retryCount })} />}
			renderFeedback={({ grade }) =>
				!grade.isCorrect && testsGrammar && <GrammarButton lesson={lesson} />
			}
			onAnswer={saveAnswer}
			onContinue={showNextStep}
		/>
	);
}
