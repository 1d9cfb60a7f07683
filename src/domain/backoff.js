const INITIAL_DELAY_MS = 5_000;
const DEFAULT_MAX_DELAY_MS = 5 * 60_000;

/**
 * Returns the delay before the next try after `failureCount` consecutive failures. The jitter
 * keeps all the phones behind one connection from retrying together.
 *
 * @param {number} failureCount
 * @param {number} [maxDelayMs]
 */
export function computeRetryDelayMs(failureCount, maxDelayMs = DEFAULT_MAX_DELAY_MS) {
	const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
	return delayMs * (0.5 + Math.random() / 2);
}
