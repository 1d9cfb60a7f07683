import { TEST_RETRY_OPTIONS } from "../domain/assessments";
import { isOnboarded } from "../domain/onboarding";
import { enqueueAutomaticDownloads } from "./automaticDownloads";
import { getCatalogScope, refreshCatalogs } from "./catalogRefresh";
import { createRetryingTask } from "./retryingTask";

/** @import { StoreDependencies } from "./dependencies" */

// A request that always fails while the probe succeeds would otherwise retry without backoff.
const MIN_RECOVERY_INTERVAL_MS = 30_000;

function createTasks(stores, clock) {
	const { progress, exams, entitlement, certificates, downloads } = stores;

	// Right after onboarding, a slow connection is kept free for the first lesson.
	const wasOnboarded = isOnboarded(progress.getState().progress.user);
	const isConnectionFree = () => wasOnboarded || progress.getState().progress.lessons.size > 0;

	// The automatic downloads depend on the learner's settings, the entitlement and the catalog.
	function createRefreshTask(refresh) {
		return createRetryingTask(async () => {
			await refresh();
			if (isConnectionFree()) await enqueueAutomaticDownloads(stores, clock);
		});
	}

	return {
		progress: createRefreshTask(progress.getState().sync),
		examAnswers: createRetryingTask(exams.getState().sendAnswers, TEST_RETRY_OPTIONS),
		examClips: createRetryingTask(exams.getState().fetchClips, TEST_RETRY_OPTIONS),
		exams: createRetryingTask(exams.getState().refresh),
		entitlement: createRefreshTask(entitlement.getState().refresh),
		certificates: createRetryingTask(certificates.getState().refresh),
		downloads: createRetryingTask((resetBackoff) =>
			downloads.getState().processQueue(resetBackoff),
		),
		catalog: createRefreshTask(() => refreshCatalogs(stores)),
	};
}

/**
 * Creates the runner of the tasks that synchronize one learner's stores with the server.
 *
 * @param {Pick<StoreDependencies, "api" | "clock">} dependencies
 */
export function createBackgroundSync({ api, clock }) {
	let tasks = {};

	/**
	 * Runs the task named `taskName` now, with retries. It does nothing while background sync is
	 * stopped, because `start` runs every task.
	 *
	 * @param {keyof ReturnType<typeof createTasks>} taskName
	 */
	function requestRun(taskName) {
		tasks[taskName]?.trigger();
	}

	/** Runs every task once, and then on request, until the returned function is called. */
	function start({ stores, connection }) {
		let lastRecoveryMs = -Infinity;

		function handleReachability({ isReachable }, previous) {
			// The smallest request probes an unreachable API, so that the offline state ends by itself.
			if (!isReachable) return tasks.entitlement.scheduleRetry();

			const { monotonicMs } = clock.takeReading();
			if (previous.isReachable || monotonicMs - lastRecoveryMs < MIN_RECOVERY_INTERVAL_MS) return;
			lastRecoveryMs = monotonicMs;
			Object.values(tasks).forEach((task) => task.skipRetryDelay());
		}

		function handleProgress({ progress }, previous) {
			if (getCatalogScope(progress) !== getCatalogScope(previous.progress)) requestRun("catalog");
		}

		tasks = createTasks(stores, clock);
		const subscriptions = [
			api.liveUpdates.subscribe(requestRun),
			connection.subscribe(handleReachability),
			stores.exams.getState().watchDeadlines(),
			stores.progress.subscribe(handleProgress),
		];
		Object.keys(tasks).forEach(requestRun);

		return function stop() {
			subscriptions.forEach((unsubscribe) => unsubscribe());
			Object.values(tasks).forEach((task) => task.stop());
		};
	}

	return { requestRun, start };
}
