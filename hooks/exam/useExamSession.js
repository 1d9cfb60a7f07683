import { useState } from "react";
import { NO_ANSWER } from "../../src/domain/assessments";
import { applyQueue, getDeadlineCountdown } from "../../src/domain/attempts";
import { useAppStore } from "../app/useAppContext";
import { useCountdown } from "../ui/useCountdown";
import { useToast } from "../ui/useToast";

/**
 * Returns the answers, the shown question, the remaining time and the actions of an open attempt.
 *
 * @param {import("../../src/domain/attempts").Attempt} attempt
 */
export function useExamSession(attempt) {
	const { showError } = useToast();
	const { queue, chooseOption, submitAttempt } = useAppStore("exams");
	const { answers } = applyQueue(attempt, queue);
	const [questionIndex, setQuestionIndex] = useState(Math.max(answers.indexOf(NO_ANSWER), 0));

	return {
		answers,
		unsentCount: queue.filter(({ attemptId }) => attemptId === attempt.id).length,
		questionIndex,
		setQuestionIndex,
		remainingSeconds: useCountdown(getDeadlineCountdown(attempt)),
		chooseOption: (optionIndex) =>
			chooseOption(attempt.id, questionIndex, optionIndex).catch(showError),
		submitAttempt: () => submitAttempt(attempt.id).catch(showError),
	};
}
