import { HOUR_MS } from "./dates";

/** @import { SpeakingTurn } from "./lessonSteps" */

/**
 * @typedef {object} SpeakingRound
 * @property {(SpeakingTurn & {isRetry?: boolean})[]} turns Those still to say, the current one first.
 * @property {number} passedCount The lines that were said at the first attempt.
 * @property {number} attemptCount
 */

const SPEAKING_PAUSE_MS = HOUR_MS;

/**
 * @param {SpeakingTurn[]} turns
 * @returns {SpeakingRound}
 */
export function createSpeakingRound(turns) {
	return { turns, passedCount: 0, attemptCount: 0 };
}

/**
 * Moves past the current turn. A missed line comes again at the end, but only once, so that a
 * phone which does not understand the learner never holds them up.
 *
 * @param {SpeakingRound} round
 * @param {boolean} isPassed
 * @returns {SpeakingRound}
 */
export function finishTurn({ turns: [turn, ...laterTurns], passedCount, attemptCount }, isPassed) {
	return {
		turns: isPassed || turn.isRetry ? laterTurns : [...laterTurns, { ...turn, isRetry: true }],
		passedCount: passedCount + (isPassed && !turn.isRetry ? 1 : 0),
		attemptCount: attemptCount + 1,
	};
}

/**
 * Reports whether "I can't speak now" still holds. The absolute value keeps a clock that was set
 * far back from extending it.
 *
 * @param {number | null} pausedAtMs
 * @param {number} nowMs
 */
export function isSpeakingPaused(pausedAtMs, nowMs) {
	return pausedAtMs !== null && Math.abs(nowMs - pausedAtMs) < SPEAKING_PAUSE_MS;
}
