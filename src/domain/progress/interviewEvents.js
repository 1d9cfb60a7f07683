/** @import { EventReducer } from "../progressReducer" */

/** The InterviewAnswer of a question that the learner has not worked on. */
export const EMPTY_ANSWER = { text: "", blankValues: {}, rehearsalLevel: 0, passedChecks: [] };

/** @type {EventReducer} */
export function applyAnswerSaved(progress, { lessonId, answerText, blankValues, occurredAt }) {
	return updateAnswer(progress, { lessonId, text: answerText, blankValues, savedAt: occurredAt });
}

/** @type {EventReducer} */
export function applyAnswerRehearsed(progress, event) {
	const { lessonId, occurredAt } = event;
	const previous = progress.interviewAnswers.get(lessonId, EMPTY_ANSWER);
	const rehearsalLevel = Math.max(previous.rehearsalLevel, event.rehearsalLevel);
	return updateAnswer(progress, { lessonId, rehearsalLevel, rehearsedAt: occurredAt });
}

/** @type {EventReducer} */
export function applyAnswerChecked(progress, { lessonId, passedChecks, occurredAt }) {
	return updateAnswer(progress, { lessonId, passedChecks, checkedAt: occurredAt });
}

function updateAnswer({ interviewAnswers }, fields) {
	const answer = { ...interviewAnswers.get(fields.lessonId, EMPTY_ANSWER), ...fields };
	return { interviewAnswers: interviewAnswers.set(answer.lessonId, answer) };
}
