import { useState } from "react";
import { advanceRound, describeRound, startRound } from "../../src/domain/roundRun";
import { useLocale } from "../app/useLocale";
import { useAnswerRecorder } from "../review/useAnswerRecorder";
import { useAction } from "../ui/useAction";
import { useToast } from "../ui/useToast";

/**
 * Steps through `questions`. Only a first answer is recorded; a wrong one returns at the end.
 *
 * @param {import("../../src/domain/practice/cardQuestions").PracticeQuestion[]} questions
 */
export function usePracticeSession(questions) {
	const { t } = useLocale();
	const { showToast } = useToast();
	const recordAnswer = useAnswerRecorder();
	const [{ run, answer }, setState] = useState(() => ({ run: startRound(questions) }));
	const round = describeRound(run);

	function recordFirstAnswer(isCorrect) {
		if (round.isRetry) return undefined;
		return recordAnswer("practice_answered", { itemId: round.step.id, isCorrect });
	}

	async function saveAnswer({ isCorrect }) {
		setState({ run, answer: { isCorrect, undoAnswer: await recordFirstAnswer(isCorrect) } });
	}

	const [overruleGrade] = useAction(async () => {
		await answer.undoAnswer?.();
		await recordFirstAnswer(true);
		showToast("correct", t("practice.overruled"));
		setState({ run: advanceRound(run, true) });
	});

	return {
		...round,
		saveAnswer,
		overruleGrade,
		showNextQuestion: () => setState({ run: advanceRound(run, answer.isCorrect) }),
	};
}
