import { TEST_RETRY_OPTIONS } from "../domain/assessments";
import { createRetryingTask } from "./retryingTask";

// A request that always fails while the probe succeeds would otherwise retry without backoff.
const MIN_RECOVERY_INTERVAL_MS = 30_000;

/**
 * Refreshes everything once, then keeps the learner's stores in step with the server until the
 * returned function is called. It runs while the app is in the foreground and has a link.
 */
export function startBackgroundSync({ learner: { api, stores }, connection, clock }) {
	const { progress, examAnswers, entitlement, certificates, catalog, lessons, downloads } = stores;
	const tasks = {
		progress: createRetryingTask(progress.getState().sync),
		examAnswers: createRetryingTask(examAnswers.getState().sendAnswers, TEST_RETRY_OPTIONS),
		entitlement: createRetryingTask(entitlement.getState().refresh),
		certificates: createRetryingTask(certificates.getState().refresh),
		lessons: createRetryingTask(lessons.getState().fetchMissingMedia),
		downloads: createRetryingTask(downloads.getState().processQueue),
		catalog: createRetryingTask(async () => {
			await catalog.getState().refresh();
			await downloads.getState().enqueueSmallUpdates();
		}),
	};
	let lastRecoveryMs = -Infinity;

	function triggerOnRequest(storeName) {
		return stores[storeName].subscribe((state, previous) => {
			if (state.requestCount !== previous.requestCount) tasks[storeName].trigger();
		});
	}

	function handleReachability({ isReachable }, previous) {
		// The smallest request probes an unreachable API, so that the offline state ends by itself.
		if (!isReachable) return tasks.entitlement.scheduleRetry();

		const { monotonicMs } = clock.takeReading();
		if (previous.isReachable || monotonicMs - lastRecoveryMs < MIN_RECOVERY_INTERVAL_MS) return;
		lastRecoveryMs = monotonicMs;
		Object.values(tasks).forEach((task) => task.skipRetryDelay());
	}

	const subscriptions = [
		api.liveUpdates.subscribe((topic) => tasks[topic]?.trigger()),
		connection.subscribe(handleReachability),
		...["progress", "examAnswers", "lessons", "downloads"].map(triggerOnRequest),
	];

	Object.values(tasks).forEach((task) => task.trigger());
	return function stopBackgroundSync() {
		subscriptions.forEach((unsubscribe) => unsubscribe());
		Object.values(tasks).forEach((task) => task.stop());
	};
}
