import { createStore } from "zustand/vanilla";
import { ignoreAppError } from "../domain/appError";
import {
	addJobs,
	completeJob,
	createLessonJob,
	EMPTY_QUEUE,
	findNextJob,
	removeJobs,
	resetFailedJobs,
	restoreQueue,
	updateJob,
} from "../domain/downloadQueue";
import { findLessonSummary } from "./catalogStore";
import { createMutex } from "./mutex";

/** @import { DownloadJob, DownloadQueue } from "../domain/downloadQueue" */
/** @import { StoreDependencies } from "./dependencies" */

const QUEUE_KEY = "downloads";
// These end without the learner's action, so background sync retries them.
const TRANSIENT_ERROR_CODES = ["offline", "unavailable", "rate_limited"];

/**
 * Loads the store of the download queue. Its jobs and removals continue after a restart.
 *
 * @param {Pick<StoreDependencies, "storage" | "lessons" | "catalog" | "requestDownload">} dependencies
 */
export async function openDownloadStore({ storage, lessons, catalog, requestDownload }) {
	const findSummary = (lessonId) => findLessonSummary(catalog.getState().catalogs, lessonId);
	const toLessonJob = (id) => createLessonJob(findSummary(id) ?? { id });

	async function readQueue() {
		const stored = (await storage.readValue(QUEUE_KEY)) ?? EMPTY_QUEUE;
		// Version 1.0 stored a list of lesson ids.
		return Array.isArray(stored) ? addJobs(EMPTY_QUEUE, stored.map(toLessonJob)) : stored;
	}

	async function executeJob({ kind, lessonId }, signal) {
		const { index, installLesson, installCardMedia, installMedia, installText } =
			lessons.getState();
		const installers = {
			lesson: installLesson,
			cards: installCardMedia,
			media: installMedia,
			text: installText,
		};
		// Another job may have completed the lesson since this one was queued.
		const { hasMedia, version } = index[lessonId] ?? {};
		const isUpdate = kind === "lesson" && version !== findSummary(lessonId)?.version;
		if (!hasMedia || isUpdate) await installers[kind](lessonId, signal);
	}

	const initialQueue = restoreQueue(await readQueue());
	// A job and a removal never overlap, so a removal cannot delete files that a job relies on.
	const runExclusively = createMutex();
	const automaticJobKeys = new Set();
	let lastRun = null;

	const store = createStore((set, get) => {
		function changeQueue(change) {
			set({ queue: change(get().queue) });
			return storage.writeValue(QUEUE_KEY, get().queue);
		}

		async function resumeQueue(change) {
			set({ error: null });
			try {
				await changeQueue(change);
			} finally {
				requestDownload();
			}
		}

		async function recordFailure(job, error) {
			if (TRANSIENT_ERROR_CODES.includes(error.code)) {
				set({ isWaiting: true });
				const attemptCount = (job.attemptCount ?? 0) + 1;
				await changeQueue((queue) => updateJob(queue, job, { attemptCount }));
				throw error;
			}
			if (error.code === "storage_failed") set({ error });
			else
				await changeQueue((queue) => updateJob(queue, job, { errorCode: error.code ?? "unknown" }));
		}

		/** Resolves to false when there is nothing to run. */
		async function runNextJob(onJobCompleted) {
			set({ isWaiting: false });
			const job = findNextJob(get().queue);
			if (!job || get().error) return false;

			lastRun = { lessonId: job.lessonId, controller: new AbortController() };
			const { signal } = lastRun.controller;
			try {
				await executeJob(job, signal);
				await changeQueue((queue) => completeJob(queue, job));
				onJobCompleted?.();
			} catch (error) {
				if (!signal.aborted) await recordFailure(job, error);
			}
			return true;
		}

		return {
			/** @type {DownloadQueue} */
			queue: initialQueue,
			/** True from a transient failure until the next attempt. */
			isWaiting: false,
			/** A storage failure. It pauses the queue, since every job would waste its download. */
			error: null,

			/** @param {DownloadJob[]} jobs */
			enqueueJobs: (jobs) => resumeQueue((queue) => addJobs(queue, jobs)),

			/** Queues whole lessons, or their updates. */
			enqueue: (lessonIds) => get().enqueueJobs(lessonIds.map(toLessonJob)),

			/**
			 * Queues each job at most once for a version of its lesson until the app restarts, so that
			 * background work brings back no job that has failed or was canceled.
			 *
			 * @param {DownloadJob[]} jobs
			 */
			async enqueueOnce(jobs) {
				const getKey = ({ kind, lessonId }) =>
					[kind, lessonId, findSummary(lessonId).version].join();
				const newJobs = jobs.filter((job) => !automaticJobKeys.has(getKey(job)));
				newJobs.forEach((job) => automaticJobKeys.add(getKey(job)));
				if (newJobs.length > 0) await get().enqueueJobs(newJobs);
			},

			retry: () => resumeQueue(resetFailedJobs),

			/** Drops the lessons' jobs, and aborts the running one if it is among them. */
			cancel(lessonIds) {
				if (lessonIds.includes(lastRun?.lessonId)) lastRun.controller.abort();
				return resumeQueue((queue) => removeJobs(queue, lessonIds));
			},

			/** Cancels the lessons' jobs and frees their media, that of their review cards included. */
			async removeLessons(lessonIds) {
				// An aborted job that stays queued starts again after the removal.
				lastRun?.controller.abort();
				const queueWrite = changeQueue((queue) => ({
					...removeJobs(queue, lessonIds),
					removedIds: [...queue.removedIds, ...lessonIds],
				}));
				// A full disk, which fails the write, must not prevent freeing space.
				await Promise.all([queueWrite.catch(ignoreAppError), get().finishRemoval()]);
			},

			finishRemoval: () =>
				runExclusively(async () => {
					const { removedIds, jobs } = get().queue;
					if (removedIds.length === 0) return;
					const queuedIds = jobs.map(({ lessonId }) => lessonId);
					await lessons.getState().evictLessons(removedIds, { queuedIds });
					await resumeQueue((queue) => ({
						...queue,
						removedIds: queue.removedIds.filter((id) => !removedIds.includes(id)),
					}));
				}),

			/**
			 * Runs the jobs one at a time, so that a dropped connection costs one lesson. It rejects
			 * after a transient failure.
			 *
			 * @param {() => void} [onJobCompleted]
			 */
			async processQueue(onJobCompleted) {
				let hasRunJob;
				do hasRunJob = await runExclusively(() => runNextJob(onJobCompleted));
				while (hasRunJob);
			},
		};
	});

	// Not awaited: a removal that a restart interrupted must not delay the first screen.
	store.getState().finishRemoval().catch(ignoreAppError);
	return store;
}
