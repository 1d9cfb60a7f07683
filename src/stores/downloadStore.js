import { createStore } from "zustand/vanilla";
import { sumPackBytes } from "../domain/courses";
import { listAllCourses } from "./catalogStore";
import { createMutex } from "./mutex";

const QUEUE_KEY = "downloads";
const AUTOMATIC_UPDATE_LIMIT_BYTES = 1_000_000;
// A retry cannot fix these, so the lesson leaves the queue.
const SKIPPED_ERROR_CODES = ["plan_required", "not_found"];
// These pass without the learner's help, so background sync retries them.
const TRANSIENT_ERROR_CODES = ["offline", "unavailable", "rate_limited"];

/** Returns the catalog's lessons of which an older version is downloaded. */
export function listOutdatedLessons(catalogs, index) {
	return listAllCourses(catalogs)
		.flatMap((course) => course.lessons)
		.filter(({ id, version }) => index[id]?.hasMedia && index[id].version !== version);
}

/** Loads the store of the download queue, which survives a restart. */
export async function openDownloadStore({ storage, lessons, catalog, requestDownload }) {
	const storedQueue = await storage.readValue(QUEUE_KEY);
	const runWorker = createMutex();
	const skippedIds = new Set();

	return createStore((set, get) => {
		async function writeQueue(queuedIds) {
			set({ queuedIds, error: null });
			await storage.writeValue(QUEUE_KEY, queuedIds);
		}

		// An update needs single media files, which some networks block, so it must not delay packs.
		function orderUpdatesLast(lessonIds) {
			const isUpdate = (id) => lessons.getState().index[id]?.hasMedia;
			return [...lessonIds.filter((id) => !isUpdate(id)), ...lessonIds.filter(isUpdate)];
		}

		async function downloadLesson(lessonId) {
			try {
				await lessons.getState().installLesson(lessonId);
			} catch (error) {
				if (!SKIPPED_ERROR_CODES.includes(error.code)) throw error;
				skippedIds.add(lessonId);
			}
			await get().dequeue([lessonId]);
		}

		return {
			/** @type {string[]} The first lesson is the one in progress. */
			queuedIds: storedQueue ?? [],
			/** A failure that pauses the queue until the learner retries or cancels. */
			error: null,

			async enqueue(lessonIds) {
				await writeQueue(orderUpdatesLast([...new Set([...get().queuedIds, ...lessonIds])]));
				requestDownload();
			},

			dequeue: (lessonIds) => writeQueue(get().queuedIds.filter((id) => !lessonIds.includes(id))),

			retry: () => get().enqueue([]),

			/** Queues changed lessons if they are small. Larger updates wait on the Downloads screen. */
			async enqueueSmallUpdates() {
				const outdated = listOutdatedLessons(
					catalog.getState().catalogs,
					lessons.getState().index,
				).filter(({ id }) => !skippedIds.has(id));
				if (outdated.length > 0 && sumPackBytes(outdated) <= AUTOMATIC_UPDATE_LIMIT_BYTES) {
					await get().enqueue(outdated.map(({ id }) => id));
				}
			},

			/** Downloads the queue one lesson at a time, so that a dropped connection costs one lesson. */
			processQueue: () =>
				runWorker(async () => {
					try {
						while (get().queuedIds.length > 0 && !get().error) {
							await downloadLesson(get().queuedIds[0]);
						}
					} catch (error) {
						if (TRANSIENT_ERROR_CODES.includes(error.code)) throw error;
						set({ error });
					}
				}),
		};
	});
}
