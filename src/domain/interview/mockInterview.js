import { shuffleValues } from "../shuffle";

/** @import { InterviewQuestion } from "./interviewTasks" */

export const MOCK_QUESTION_COUNT = 6;
export const MAX_ANSWER_SECONDS = 90;
/** What the learner confirms about each answer after a mock interview. */
export const SELF_CHECKS = ["understood", "complete", "fluent"];

/** @param {string[]} passedChecks */
export function passesSelfCheck(passedChecks) {
	return SELF_CHECKS.every((check) => passedChecks.includes(check));
}

/**
 * Picks the questions of a mock interview, in their published order. The introduction is always
 * asked. Prepared questions are preferred, and among them those not asked for the longest time.
 *
 * @param {InterviewQuestion[]} questions
 * @param {() => number} [random]
 */
export function pickMockQuestions(questions, random) {
	const getCheckedMs = ({ answer }) => (answer.checkedAt ? Date.parse(answer.checkedAt) : 0);
	const isPrepared = ({ answer }) => answer.text !== "";
	const picked = shuffleValues(questions.slice(1), random)
		.sort(
			(first, second) =>
				isPrepared(second) - isPrepared(first) || getCheckedMs(first) - getCheckedMs(second),
		)
		.slice(0, MOCK_QUESTION_COUNT - 1);
	return questions.filter((question, index) => index === 0 || picked.includes(question));
}
