export const NO_ANSWER = -1;
export const PASS_MARK_PCT = 70;
export const PLACEMENT_QUESTION_COUNT = 20;

/** A timed test's requests do not back off, since they must arrive before its deadline. */
export const TEST_RETRY_OPTIONS = { maxDelayMs: 5_000 };

const EXAM_FORMAT = { questionCount: 30, durationMinutes: 40 };

/** What each introduction announces. The server draws the questions and owns the deadline. */
export const TEST_FORMATS = {
	level: EXAM_FORMAT,
	position: EXAM_FORMAT,
	screening: { questionCount: 50, durationMinutes: 30 },
};

/**
 * Anything that belongs to one question bank: a course, an attempt or a certificate. Without a level
 * and a position, the bank is the screening test's.
 *
 * @typedef {{studyLang: string, level?: string | null, position?: string | null}} BankSubject
 */

/** @typedef {{kind: keyof TEST_FORMATS, studyLang: string, level?: string, position?: string}} BankKey */

/**
 * @param {BankSubject} subject
 * @returns {BankKey}
 */
export function getBankKey({ studyLang, level, position }) {
	if (level) return { kind: "level", studyLang, level };
	if (position) return { kind: "position", studyLang, position };
	return { kind: "screening", studyLang };
}

/**
 * Returns the entries that belong to the bank of `subject`.
 *
 * @template {BankSubject} T
 * @param {T[]} entries
 * @param {BankSubject} subject
 * @returns {T[]}
 */
export function filterByBank(entries, subject) {
	const { studyLang, level, position } = getBankKey(subject);
	return entries.filter(
		(entry) =>
			entry.studyLang === studyLang && entry.level === level && entry.position === position,
	);
}

/** @typedef {{wallMs: number, monotonicMs: number}} ClockReading */

/** @typedef {ClockReading & {remainingSeconds: number}} Countdown The server's value, and when it was requested. */

/**
 * Takes the larger of the two elapsed times, since the wall clock can be set back and the monotonic
 * clock can pause while the device sleeps.
 *
 * @param {ClockReading} start
 * @param {ClockReading} now
 */
export function computeElapsedMs(start, now) {
	return Math.max(now.wallMs - start.wallMs, now.monotonicMs - start.monotonicMs, 0);
}

/**
 * @param {Countdown} countdown
 * @param {ClockReading} now
 */
export function computeRemainingSeconds(countdown, now) {
	const elapsedSeconds = Math.floor(computeElapsedMs(countdown, now) / 1000);
	return Math.max(countdown.remainingSeconds - elapsedSeconds, 0);
}
