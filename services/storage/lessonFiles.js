import { strFromU8, unzipSync } from "fflate";
import { AppError } from "../../src/domain/appError";
import { listMediaUrls } from "../../src/domain/lessonItems";
import { getMediaPath } from "./mediaCache";

/** @import { Lesson } from "../api/schema" */
/** @import { Api } from "../api/createApi" */
/** @import { MediaCache } from "./mediaCache" */
/** @import { Services } from "../createServices" */
/** @import { UserStorage } from "./userStorage" */
/** @typedef {ReturnType<typeof createLessonFiles>} LessonFiles */

const LESSON_DIRECTORY = "lessons";

/**
 * Creates the device's copy of lesson bodies, and the extractor of lesson packs.
 *
 * @param {{storage: UserStorage, media: MediaCache, api: Api, crypto: Services["crypto"]}} dependencies
 */
export function createLessonFiles({ storage, media, api, crypto }) {
	const getPath = (lessonId) => `${LESSON_DIRECTORY}/${lessonId}.json`;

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

		/** Builds the lesson index from the stored files. */
		async scanLessons() {
			const index = {};
			for (const name of await storage.listFileNames(LESSON_DIRECTORY)) {
				const lesson = await readLesson(name.replace(/\.json$/, ""));
				if (!lesson) continue;
				const hasMedia = listMediaUrls(lesson).every(media.findUri);
				index[lesson.id] = { version: lesson.version, hasMedia };
			}
			return index;
		},

		/**
		 * Downloads and verifies a pack, and stores its media.
		 *
		 * @returns {Promise<Lesson>} The pack's lesson body, which is not stored yet.
		 */
		async extractPack(lessonId, signal) {
			const { bytes, sha256: expectedSha256 } = await api.catalog.downloadPack(lessonId, signal);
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
			return lesson;
		},

		/**
		 * Resolves to the URLs that `listUrls` finds in the stored lessons of `lessonIds`.
		 *
		 * @param {string[]} lessonIds
		 * @param {(lesson: Lesson) => string[]} [listUrls]
		 */
		async collectMediaUrls(lessonIds, listUrls = listMediaUrls) {
			const urls = [];
			for (const lessonId of lessonIds) {
				const lesson = await readLesson(lessonId);
				if (lesson) urls.push(...listUrls(lesson));
			}
			return urls;
		},
	};
}
