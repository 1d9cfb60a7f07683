import { createStore } from "zustand/vanilla";
import { ignoreAppError } from "../domain/appError";
import { getLessonId } from "../domain/contentIds";
import { isLessonDone } from "../domain/courses";
import { listMediaUrls } from "../domain/lessonItems";
import { listAllCourses } from "./catalogStore";
import { createMutex } from "./mutex";

/** @import { Lesson } from "../../services/api/schema" */

const INDEX_KEY = "lessons";

/** Loads the store of the lessons that the device holds. */
export async function openLessonStore({
	storage,
	api,
	media,
	lessonFiles,
	catalog,
	progress,
	requestMedia,
}) {
	const storedIndex = await storage.readValue(INDEX_KEY);
	const runIndexUpdate = createMutex();
	const incompleteLessonsById = new Map();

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

	function fetchLesson(lessonId) {
		return requestWithCurrentSettings(() => api.catalog.getLesson(lessonId));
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

		function indexLesson({ id, version }, { hasMedia }) {
			return updateIndex((index) => {
				index[id] = { version, hasMedia };
			});
		}

		async function fetchMedia(lesson) {
			const { id, version } = lesson;
			incompleteLessonsById.set(id, lesson);
			await media.fetchAll(listMediaUrls(lesson));
			incompleteLessonsById.delete(id);
			// The lesson may have been removed or updated meanwhile.
			await updateIndex((index) => {
				if (index[id]?.version === version) index[id] = { version, hasMedia: true };
			});
		}

		function requestMediaRetry(error) {
			ignoreAppError(error);
			requestMedia();
		}

		return {
			/** @type {Record<string, {version: string, hasMedia: boolean}>} By lesson id. */
			index: storedIndex ?? {},

			readLesson: lessonFiles.readLesson,

			/**
			 * Resolves to the device's copy, or else after one request. Missing media follows in the
			 * background, so a lesson that was played online is complete offline.
			 *
			 * @returns {Promise<Lesson>}
			 */
			async openLesson(lessonId) {
				let lesson = await lessonFiles.readLesson(lessonId);
				if (!lesson) {
					lesson = await fetchLesson(lessonId);
					await lessonFiles.writeLesson(lesson);
				}
				if (!get().index[lessonId]) await indexLesson(lesson, { hasMedia: false });
				if (!get().index[lessonId]?.hasMedia) fetchMedia(lesson).catch(requestMediaRetry);
				return lesson;
			},

			/** Fetches the media that the lessons opened since the app's start still lack. */
			async fetchMissingMedia() {
				for (const lesson of incompleteLessonsById.values()) await fetchMedia(lesson);
			},

			/** Installs the lesson's pack. An update fetches only the body and the changed media. */
			async installLesson(lessonId) {
				let lesson;
				if (get().index[lessonId]?.hasMedia) {
					lesson = await fetchLesson(lessonId);
					await media.fetchAll(listMediaUrls(lesson));
					await lessonFiles.writeLesson(lesson);
				} else {
					lesson = await requestWithCurrentSettings(() => lessonFiles.installPack(lessonId));
				}
				await indexLesson(lesson, { hasMedia: true });
			},

			/** Frees the lessons' media. A lesson keeps its text if it is finished or has a favourite. */
			async removeLessons(lessonIds) {
				lessonIds.forEach((id) => incompleteLessonsById.delete(id));
				const { lessons: lessonProgress, favoriteIds } = progress.getState().progress;
				const favoriteLessonIds = [...favoriteIds].map(getLessonId);
				const discardedIds = lessonIds.filter(
					(id) => !isLessonDone(lessonProgress, id) && !favoriteLessonIds.includes(id),
				);
				await updateIndex((index) => {
					for (const id of lessonIds) index[id] = { ...index[id], hasMedia: false };
					for (const id of discardedIds) delete index[id];
				});
				await Promise.all(discardedIds.map(lessonFiles.removeLesson));

				const { index } = get();
				await lessonFiles.removeUnusedMedia({
					keptLessonIds: Object.keys(index).filter((id) => index[id].hasMedia),
					keptUrls: listAllCourses(catalog.getState().catalogs).map(({ imageUrl }) => imageUrl),
				});
			},
		};
	});
}
