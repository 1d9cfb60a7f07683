import { createRetryingTask } from "./retryingTask";

/**
 * Refreshes everything once, then keeps the learner's stores in step with the server until the
 * returned function is called. It runs while the app is in the foreground and has a link.
 */
export function startBackgroundSync({ api, stores }, connection) {
	const { progress, entitlement, certificates, catalog, downloads } = stores;
	const tasks = {
		progress: createRetryingTask(progress.getState().sync),
		entitlement: createRetryingTask(entitlement.getState().refresh),
		certificates: createRetryingTask(certificates.getState().refresh),
		downloads: createRetryingTask(downloads.getState().processQueue),
		catalog: createRetryingTask(async () => {
			await catalog.getState().refresh();
			await downloads.getState().enqueueSmallUpdates();
		}),
	};

	const subscriptions = [
		api.liveUpdates.subscribe((topic) => tasks[topic]?.trigger()),
		progress.subscribe((state, previous) => {
			if (state.syncRequestCount !== previous.syncRequestCount) tasks.progress.trigger();
		}),
		downloads.subscribe((state, previous) => {
			if (state.requestCount !== previous.requestCount) tasks.downloads.trigger();
		}),
		// The smallest request probes an unreachable API, so that the offline state ends by itself.
		connection.subscribe(({ isReachable }) => {
			if (!isReachable) tasks.entitlement.scheduleRetry();
		}),
	];

	Object.values(tasks).forEach((task) => task.trigger());
	return function stopBackgroundSync() {
		subscriptions.forEach((unsubscribe) => unsubscribe());
		Object.values(tasks).forEach((task) => task.stop());
	};
}
