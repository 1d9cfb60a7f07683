import { computeElapsedMs, filterByBank } from "./assessments";
import { compareTimestamps } from "./dates";

/** @import { ExamAttempt } from "../../services/api/schema" */
/** @import { BankSubject, ClockReading, Countdown } from "./assessments" */

/**
 * An exam or screening attempt as the device keeps it, without its questions and mistakes.
 * `reading` is when the server's copy was requested.
 *
 * @typedef {ExamAttempt & {reading: ClockReading, isSubmitRequested?: boolean, hasUnseenResult?: boolean}} Attempt
 */

/**
 * An answer that the server may lack. One that version 1.0.0 queued has no `timeMs`.
 *
 * @typedef {import("../../services/api/schema").ExamAnswer & {attemptId: string}} QueuedAnswer
 */

/** @param {ExamAttempt} attempt */
export function isOpen(attempt) {
	return attempt.submittedAt === null;
}

/**
 * @param {Attempt} attempt
 * @returns {Countdown} The time until the deadline.
 */
export function getDeadlineCountdown({ reading, remainingSeconds }) {
	return { ...reading, remainingSeconds };
}

/**
 * @param {Attempt} attempt
 * @returns {Countdown} The time until the next attempt may start.
 */
export function getRetryCountdown({ reading, retrySeconds = 0 }) {
	return { ...reading, remainingSeconds: retrySeconds };
}

/**
 * Returns the attempt that decides what the learner can do next: the open one, else the pass, else
 * the newest.
 *
 * @param {Attempt[]} attempts Newest first.
 * @param {BankSubject} subject
 * @returns {Attempt | undefined}
 */
export function findCurrentAttempt(attempts, subject) {
	const candidates = filterByBank(attempts, subject);
	return candidates.find(isOpen) ?? candidates.find(({ passed }) => passed) ?? candidates[0];
}

/**
 * Returns the closed attempts of one bank that count, newest first.
 *
 * @param {Attempt[]} attempts
 * @param {BankSubject} subject
 */
export function listResults(attempts, subject) {
	return filterByBank(attempts, subject).filter((attempt) => !isOpen(attempt) && !attempt.isVoid);
}

/**
 * Returns `attempts`, newest first, with the server's copy of one of them.
 *
 * @param {Attempt[]} attempts
 * @param {ExamAttempt & {reading: ClockReading}} received
 * @returns {Attempt[]}
 */
export function mergeAttempt(attempts, { questions, mistakes, ...received }) {
	const known = attempts.find(({ id }) => id === received.id);
	const merged = { ...received, ...(known && getDeviceFlags(known, received)) };
	return [merged, ...attempts.filter((attempt) => attempt !== known)].sort((first, second) =>
		compareTimestamps(second.startedAt, first.startedAt),
	);
}

function getDeviceFlags(known, received) {
	if (isOpen(received)) return { isSubmitRequested: known.isSubmitRequested };
	if (!isOpen(known)) return { hasUnseenResult: known.hasUnseenResult };
	// Otherwise another phone has submitted it, and has shown the result.
	return { hasUnseenResult: received.isTimedOut || known.isSubmitRequested };
}

/**
 * Returns the chosen option of each question of an open attempt: the later of the server's and the queue's.
 *
 * @param {Attempt} attempt
 * @param {QueuedAnswer[]} queue
 * @returns {{answers: number[], answerTimesMs: number[]}}
 */
export function applyQueue(attempt, queue) {
	const answers = [...attempt.answers];
	const answerTimesMs = [...attempt.answerTimesMs];
	for (const { attemptId, questionIndex, optionIndex, timeMs } of queue) {
		if (attemptId !== attempt.id || timeMs < answerTimesMs[questionIndex]) continue;
		answers[questionIndex] = optionIndex;
		answerTimesMs[questionIndex] = timeMs ?? answerTimesMs[questionIndex];
	}
	return { answers, answerTimesMs };
}

/**
 * Dates a choice on the attempt's own clock, and never before the answer that it replaces.
 *
 * @param {{attempt: Attempt, queue: QueuedAnswer[], questionIndex: number, optionIndex: number, now: ClockReading}} choice
 * @returns {QueuedAnswer}
 */
export function createAnswer({ attempt, queue, questionIndex, optionIndex, now }) {
	const elapsedMs = Math.round(attempt.elapsedMs + computeElapsedMs(attempt.reading, now));
	const timeMs = Math.max(elapsedMs, applyQueue(attempt, queue).answerTimesMs[questionIndex]);
	return { attemptId: attempt.id, questionIndex, optionIndex, timeMs };
}

/**
 * Returns `queue` with `answer` in place of an earlier one to the same question.
 *
 * @param {QueuedAnswer[]} queue
 * @param {QueuedAnswer} answer
 */
export function enqueueAnswer(queue, answer) {
	const isReplaced = ({ attemptId, questionIndex }) =>
		attemptId === answer.attemptId && questionIndex === answer.questionIndex;
	return [...queue.filter((queued) => !isReplaced(queued)), answer];
}
