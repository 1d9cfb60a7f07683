import { useState } from "react";
import { useLocale } from "../../hooks/app/useLocale";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { findGrammarItem } from "../../src/domain/lessonItems";
import Pill from "../ui/Pill";
import ExerciseStep from "./ExerciseStep";
import GrammarButton from "./GrammarButton";
import GrammarCard from "./GrammarCard";

const GRAMMAR_FORMATS = ["word_order", "fill_in"];

/** The current exercise of a `player` from `useLessonPlayer`. */
export default function LessonExercise({ lesson, player }) {
	const { t } = useLocale();
	const { step, run, saveAnswer, showNextStep } = player;
	const { isRetry } = step;
	const [item] = step.items;
	// The count includes this exercise, also while its feedback shows.
	const [retryCount] = useState(run.retryItemIds.length);
	const isCompact = useIsCompact();
	const { format } = item.exercise;
	const grammarItem = GRAMMAR_FORMATS.includes(format) && findGrammarItem(lesson);
	const grammarCard = grammarItem && <GrammarCard item={grammarItem} lessonItems={lesson.items} />;
	// Under large text the tiles and the feedback fill the screen, so the card opens in a sheet.
	const isCardInline = format === "word_order" && !isCompact;

	return (
		<ExerciseStep
			item={item}
			isScored={!isRetry}
			badge={isRetry && <Pill icon="refresh" label={t("lesson.retry", { count: retryCount })} />}
			mistakeHelp={isCardInline && grammarCard}
			renderFeedback={({ grade }) =>
				!grade.isCorrect &&
				!isCardInline &&
				grammarCard && <GrammarButton>{grammarCard}</GrammarButton>
			}
			onAnswer={saveAnswer}
			onContinue={showNextStep}
		/>
	);
}
