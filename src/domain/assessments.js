export const NO_ANSWER = -1;
export const PASS_MARK_PCT = 70;

/** A timed test's requests do not back off, since they must arrive before its deadline. */
export const TEST_RETRY_OPTIONS = { maxDelayMs: 5_000 };

/** What each introduction announces. The server draws the questions and owns the deadline. */
export const TEST_FORMATS = {
	level: { questionCount: 30, durationMinutes: 40 },
	screening: { questionCount: 50, durationMinutes: 30 },
};

/** Reports whether `attempt` earns a certificate, which a screening test never does. */
export function isPassedLevelExam(attempt) {
	return attempt?.kind === "level" && attempt.passed;
}

/** @param {{audioUrl?: string}[]} questions */
export function listClipUrls(questions) {
	return questions.map(({ audioUrl }) => audioUrl).filter(Boolean);
}

/** @typedef {{wallMs: number, monotonicMs: number}} ClockReading */

/**
 * Counts down from the server's `remainingSeconds`. It takes the larger of the two elapsed times,
 * since the wall clock can be set back and the monotonic clock can pause while the device sleeps.
 *
 * @param {ClockReading & {remainingSeconds: number}} anchor The server's value, and when it was requested.
 * @param {ClockReading} now
 */
export function computeRemainingSeconds(anchor, now) {
	const elapsedMs = Math.max(now.wallMs - anchor.wallMs, now.monotonicMs - anchor.monotonicMs, 0);
	return Math.max(anchor.remainingSeconds - Math.floor(elapsedMs / 1000), 0);
}
