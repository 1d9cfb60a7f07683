import { sumPackBytes } from "../../src/domain/courses";
import { listUpdateJobs } from "../../src/domain/downloadJobs";
import { sumBytes } from "../../src/domain/downloadQueue";
import { useAppStore } from "../app/useAppContext";
import { useAction } from "../ui/useAction";
import { useDownloadContext } from "./useDownloadContext";

/**
 * @typedef {object} Download What the device holds of a course or, without one, of review cards.
 * @property {import("../../services/api/schema").Course} [course]
 * @property {number} [lessonCount]
 * @property {number} byteCount
 * @property {string[]} lessonIds The argument of `removeLessons` that frees it.
 */

/**
 * Returns what the device holds, in both languages, and the actions that change it.
 *
 * @param {import("../../src/stores/contentRetention").CardMedia[]} cardMedia
 */
export function useDownloads(cardMedia) {
	const context = useDownloadContext();
	const { queue, enqueueJobs, removeLessons } = useAppStore("downloads");
	const { courses, index } = context;
	const queuedIds = queue.jobs.map(({ lessonId }) => lessonId);

	const courseDownloads = courses.map((course) => {
		const lessons = course.lessons.filter(({ id }) => index[id]?.hasMedia);
		const lessonIds = course.lessons.map(({ id }) => id);
		return { course, lessonCount: lessons.length, byteCount: sumPackBytes(lessons), lessonIds };
	});
	const cardDownload = {
		byteCount: cardMedia.reduce((sum, { storedBytes }) => sum + storedBytes, 0),
		lessonIds: cardMedia.map(({ lessonId }) => lessonId),
	};
	const downloads = [...courseDownloads, cardDownload].filter(({ byteCount }) => byteCount > 0);

	const updateJobs = listUpdateJobs(context).filter(
		({ lessonId }) => !queuedIds.includes(lessonId),
	);
	const [updateLessons] = useAction(() => enqueueJobs(updateJobs));

	return {
		/** @type {Download[]} */
		downloads,
		/** @type {Download} It includes retired lessons, which the catalog no longer lists. */
		total: {
			byteCount: sumBytes(downloads),
			lessonIds: [...new Set([...Object.keys(index), ...cardDownload.lessonIds, ...queuedIds])],
		},
		outdatedCount: updateJobs.length,
		outdatedBytes: sumBytes(updateJobs),
		updateLessons,
		removeLessons,
	};
}
