/** @import { Item, Lesson } from "../../../services/api/schema" */

const WORDS_PER_SECOND = 2;
const DURATION_STEP_SECONDS = 5;

/**
 * @param {Lesson} lesson An interview question.
 * @returns {{question: Item, modelAnswer: Item, followUp: Item}}
 */
export function getQuestionItems({ items }) {
	const findItem = (itemType) => items.find(({ type }) => type === itemType);
	return {
		question: findItem("interview_question"),
		modelAnswer: findItem("model_answer"),
		followUp: findItem("follow_up"),
	};
}

/**
 * Estimates the time that saying `text` takes at a learner's pace, rounded up.
 *
 * @param {string} text
 */
export function estimateSpeakingSeconds(text) {
	const seconds = text.split(/\s+/).length / WORDS_PER_SECOND;
	return Math.ceil(seconds / DURATION_STEP_SECONDS) * DURATION_STEP_SECONDS;
}
