import { createStore } from "zustand/vanilla";
import { ignoreAppError } from "../domain/appError";
import { groupCardMediaUrls } from "../domain/cardMedia";
import { listEssentialMediaUrls } from "../domain/collections";
import { listMediaUrls } from "../domain/lessonItems";
import { createMutex } from "./mutex";

/** @import { Lesson } from "../../services/api/schema" */
/** @import { StoreDependencies } from "./dependencies" */

const INDEX_KEY = "lessons";

/**
 * Loads the store of the lessons that the device holds. Only the download queue calls
 * the `install…` functions and `evictLessons`, one at a time.
 *
 * @param {Pick<StoreDependencies, "storage" | "api" | "media" | "lessonFiles" | "retention" | "progress" | "requestMedia">} dependencies
 */
export async function openLessonStore({
	storage,
	api,
	media,
	lessonFiles,
	retention,
	progress,
	requestMedia,
}) {
	// An iPhone that was restored from a backup has the files, but not the key-value store.
	const storedIndex = (await storage.readValue(INDEX_KEY)) ?? (await lessonFiles.scanLessons());
	const runIndexUpdate = createMutex();

	/** The free lessons depend on settings that may still be queued, so a refusal is retried after a sync. */
	async function requestWithCurrentSettings(sendRequest) {
		try {
			return await sendRequest();
		} catch (error) {
			if (error.code !== "plan_required") throw error;
			await progress.getState().sync();
			return sendRequest();
		}
	}

	function fetchLesson(lessonId, signal) {
		return requestWithCurrentSettings(() => api.catalog.getLesson(lessonId, signal));
	}

	return createStore((set, get) => {
		function updateIndex(changeIndex) {
			return runIndexUpdate(async () => {
				const index = { ...get().index };
				changeIndex(index);
				await storage.writeValue(INDEX_KEY, index);
				set({ index });
			});
		}

		async function saveLesson(lesson, { hasMedia }) {
			await lessonFiles.writeLesson(lesson);
			await updateIndex((index) => {
				index[lesson.id] = { version: lesson.version, hasMedia };
			});
		}

		/** Resolves to the stored text, which it fetches first if the device lacks it. */
		async function loadLesson(lessonId, signal) {
			const storedLesson = await lessonFiles.readLesson(lessonId);
			const lesson = storedLesson ?? (await fetchLesson(lessonId, signal));
			if (!storedLesson || !get().index[lessonId]) await saveLesson(lesson, { hasMedia: false });
			return lesson;
		}

		/** The text is saved last, so a failure leaves an earlier version of the lesson whole. */
		async function installFiles(lesson, signal) {
			await media.fetchAll(listMediaUrls(lesson), signal);
			await saveLesson(lesson, { hasMedia: true });
		}

		async function installPack(lessonId, signal) {
			try {
				const extractPack = () => lessonFiles.extractPack(lessonId, signal);
				await saveLesson(await requestWithCurrentSettings(extractPack), { hasMedia: true });
			} catch (error) {
				if (error.code !== "not_found") throw error;
				// The server has no pack while it lacks one of the files. The others are fetched one by one.
				await get().installMedia(lessonId, signal);
			}
		}

		return {
			/** @type {Record<string, {version: string, hasMedia: boolean}>} By lesson id. */
			index: storedIndex,

			readLesson: lessonFiles.readLesson,

			/**
			 * Resolves to the device's copy, or else after one request. Missing media joins the download
			 * queue, so a lesson that was played online is complete offline.
			 *
			 * @returns {Promise<Lesson>}
			 */
			async openLesson(lessonId) {
				const lesson = await loadLesson(lessonId);
				if (!get().index[lessonId]?.hasMedia) await requestMedia(lessonId).catch(ignoreAppError);
				return lesson;
			},

			measureCardMedia: () => retention.measureCardMedia(get().index),

			/** Installs the lesson's pack. An update fetches only the text and the changed media. */
			async installLesson(lessonId, signal) {
				if (!get().index[lessonId]?.hasMedia) await installPack(lessonId, signal);
				else await installFiles(await fetchLesson(lessonId, signal), signal);
			},

			async installMedia(lessonId, signal) {
				await installFiles(await loadLesson(lessonId, signal), signal);
			},

			/** Installs the current text of a collection's lesson and, if it arrives, its essential media. */
			async installText(lessonId, signal) {
				const lesson = await fetchLesson(lessonId, signal);
				await saveLesson(lesson, { hasMedia: false });
				await media.fetchAll(listEssentialMediaUrls(lesson), signal).catch(ignoreAppError);
			},

			installCardMedia(lessonId, signal) {
				const urlsByLessonId = groupCardMediaUrls(progress.getState().progress.cards.values());
				return media.fetchAll(urlsByLessonId.get(lessonId) ?? [], signal);
			},

			/**
			 * Deletes the media of `lessonIds`, and the text that the learner no longer needs. It can be
			 * repeated after an interruption. What has arrived of the lessons of `queuedIds` stays.
			 */
			async evictLessons(lessonIds, { queuedIds }) {
				const discardedIds = retention.listDiscardableTextIds(lessonIds);
				function markEvicted(index) {
					for (const id of lessonIds) if (index[id]) index[id] = { ...index[id], hasMedia: false };
					for (const id of discardedIds) delete index[id];
					return index;
				}

				// On a full disk the index can be written only after the files are gone.
				await updateIndex(markEvicted).catch(ignoreAppError);
				await Promise.all(discardedIds.map(lessonFiles.removeLesson));
				const index = markEvicted({ ...get().index });
				const unusedUrls = await retention.listUnusedUrls({
					index,
					queuedIds,
					removedIds: lessonIds,
				});
				for (const url of unusedUrls) await media.removeFile(url);
				await updateIndex(markEvicted);
			},
		};
	});
}
