import { strFromU8, unzipSync } from "fflate";
import { AppError } from "../../src/domain/appError";
import { listMediaUrls } from "../../src/domain/lessonItems";
import { getMediaPath } from "./mediaCache";

/** @import { Lesson } from "../api/schema" */

/** Creates the device's copy of lesson bodies, and the installer of lesson packs. */
export function createLessonFiles({ storage, media, api, crypto }) {
	const getPath = (lessonId) => `lessons/${lessonId}.json`;

	/** @returns {Promise<Lesson | null>} */
	function readLesson(lessonId) {
		return storage.readJsonFile(getPath(lessonId));
	}

	/** @param {Lesson} lesson */
	function writeLesson(lesson) {
		return storage.writeFile(getPath(lesson.id), JSON.stringify(lesson));
	}

	return {
		readLesson,
		writeLesson,

		removeLesson: (lessonId) => storage.removeFile(getPath(lessonId)),

		/**
		 * Downloads, verifies and unpacks a pack. The body is written last, so a failure leaves an
		 * earlier version of the lesson whole.
		 *
		 * @returns {Promise<Lesson>}
		 */
		async installPack(lessonId) {
			const { bytes, sha256: expectedSha256 } = await api.catalog.downloadPack(lessonId);
			const actualSha256 = await crypto.computeSha256(bytes);
			if (actualSha256 !== expectedSha256) {
				const message = `pack ${lessonId} has SHA-256 ${actualSha256}, expected ${expectedSha256}`;
				throw new AppError("corrupt_download", message);
			}

			const entries = unzipSync(bytes);
			const lesson = JSON.parse(strFromU8(entries["lesson.json"]));
			for (const url of listMediaUrls(lesson)) {
				if (!media.findUri(url)) await media.writeFile(url, entries[getMediaPath(url)]);
			}
			await writeLesson(lesson);
			return lesson;
		},

		/** Removes the media that is neither in `keptUrls` nor used by a lesson of `keptLessonIds`. */
		async removeUnusedMedia({ keptLessonIds, keptUrls }) {
			const storedUrls = await media.listUrls();
			const usedUrls = new Set(keptUrls);
			for (const lessonId of keptLessonIds) {
				const lesson = await readLesson(lessonId);
				if (lesson) listMediaUrls(lesson).forEach((url) => usedUrls.add(url));
			}
			for (const url of storedUrls) {
				if (!usedUrls.has(url)) await media.removeFile(url);
			}
		},
	};
}
