import { ignoreAppError } from "../domain/appError";
import { computeRetryDelayMs } from "../domain/backoff";

/**
 * Wraps `work` so that it runs once at a time and retries with backoff after a failure. A trigger
 * during a run causes one more run.
 *
 * @param {(resetBackoff: () => void) => Promise<unknown>} work Work of several steps calls
 *   `resetBackoff` after each step that succeeds.
 * @param {{maxDelayMs?: number}} [options]
 */
export function createRetryingTask(work, { maxDelayMs } = {}) {
	let retryTimer = null;
	let failureCount = 0;
	let isRunning = false;
	let isRerunRequested = false;
	let isStopped = false;

	function cancelRetry() {
		clearTimeout(retryTimer);
		retryTimer = null;
	}

	function resetBackoff() {
		failureCount = 0;
	}

	function scheduleRetry() {
		if (isStopped || retryTimer) return;
		failureCount += 1;
		retryTimer = setTimeout(trigger, computeRetryDelayMs(failureCount, maxDelayMs));
	}

	async function trigger() {
		if (isStopped) return;
		cancelRetry();
		isRerunRequested = isRunning;
		if (isRunning) return;

		isRunning = true;
		try {
			await work(resetBackoff);
			resetBackoff();
		} catch (error) {
			scheduleRetry();
			ignoreAppError(error);
		} finally {
			isRunning = false;
		}
		if (isRerunRequested) await trigger();
	}

	return {
		trigger,
		scheduleRetry,
		skipRetryDelay: () => retryTimer && trigger(),
		stop() {
			isStopped = true;
			cancelRetry();
		},
	};
}
