import { addDays, compareTimestamps } from "../dates";
import { MOCK_QUESTION_COUNT, passesSelfCheck } from "./mockInterview";
import { REHEARSAL_STAGES } from "./rehearsal";

/** @import { InterviewAnswer, LessonSummary } from "../../../services/api/schema" */
/** @typedef {{lesson: LessonSummary, answer: InterviewAnswer, isLocked: boolean}} InterviewQuestion */
/** @typedef {{today: string, getLocalDate: (instant: Date) => string}} Calendar */
/** @typedef {{kind: "prepare" | "rehearse" | "mock", question?: InterviewQuestion}} InterviewTask */

const MOCK_INTERVAL_DAYS = 3;

/**
 * @param {InterviewAnswer} answer
 * @returns {"new" | "draft" | "prepared" | "weak" | "rehearsed" | "memorized"} An answer is weak
 *   from a failed self-check until its next rehearsal.
 */
export function getAnswerStatus(answer) {
	const { text, blankValues, rehearsalLevel, rehearsedAt, checkedAt, passedChecks } = answer;
	if (!text) return Object.keys(blankValues).length > 0 ? "draft" : "new";
	if (rehearsalLevel === 0) return "prepared";
	const isCheckCurrent = checkedAt && compareTimestamps(checkedAt, rehearsedAt) > 0;
	if (isCheckCurrent && !passesSelfCheck(passedChecks)) return "weak";
	return rehearsalLevel < REHEARSAL_STAGES.length ? "rehearsed" : "memorized";
}

/**
 * @param {InterviewQuestion[]} questions
 * @param {Calendar} calendar
 * @returns {InterviewTask | null} Null when nothing that the learner may open is left for today.
 */
export function findNextTask(questions, calendar) {
	const openQuestions = questions.filter(({ isLocked }) => !isLocked);
	const listByStatus = (...statuses) =>
		openQuestions.filter(({ answer }) => statuses.includes(getAnswerStatus(answer)));

	const [unrehearsed] = listByStatus("prepared", "weak");
	if (unrehearsed) return { kind: "rehearse", question: unrehearsed };
	if (isMockDue(openQuestions, calendar)) return { kind: "mock" };

	const [unprepared] = listByStatus("new", "draft");
	if (unprepared) return { kind: "prepare", question: unprepared };

	const [leastRehearsed] = listByStatus("rehearsed")
		.filter(({ answer }) => !isWithinDays(answer.rehearsedAt, 1, calendar))
		.sort((first, second) => first.answer.rehearsalLevel - second.answer.rehearsalLevel);
	return leastRehearsed ? { kind: "rehearse", question: leastRehearsed } : null;
}

/**
 * @param {InterviewQuestion[]} questions
 * @param {Calendar} calendar
 * @returns `doneTodayCount` counts each answer prepared or rehearsed today, and a mock interview once.
 */
export function countInterviewProgress(questions, calendar) {
	const answers = questions.map(({ answer }) => answer);
	const prepared = answers.filter(({ text }) => text);
	const isToday = (timestamp) => isWithinDays(timestamp, 1, calendar);
	const doneToday = prepared.filter(({ savedAt, rehearsedAt }) =>
		[savedAt, rehearsedAt].some(isToday),
	);
	const hasMockToday = answers.some(({ checkedAt }) => isToday(checkedAt));
	return {
		questionCount: questions.length,
		preparedCount: prepared.length,
		rehearsedCount: prepared.filter(({ rehearsalLevel }) => rehearsalLevel > 0).length,
		doneTodayCount: doneToday.length + Number(hasMockToday),
	};
}

function isMockDue(questions, calendar) {
	const answers = questions.map(({ answer }) => answer);
	return (
		answers.filter(({ text }) => text).length >= MOCK_QUESTION_COUNT &&
		!answers.some(({ checkedAt }) => isWithinDays(checkedAt, MOCK_INTERVAL_DAYS, calendar))
	);
}

/** Reports whether `timestamp` is on one of the last `dayCount` local dates, today included. */
function isWithinDays(timestamp, dayCount, { today, getLocalDate }) {
	return Boolean(timestamp) && getLocalDate(new Date(timestamp)) > addDays(today, -dayCount);
}
