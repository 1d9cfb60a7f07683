import { createStore } from "zustand/vanilla";
import { getStudyLang } from "../domain/contentIds";
import { listCardItems } from "../domain/lessonItems";
import { indexEntry } from "../domain/phraseSearch";
import { createMutex } from "./mutex";

/** Creates the store of the search index over the words and lines of the lessons on the device. */
export function createPhraseStore({ lessonFiles }) {
	const entriesByLessonVersion = new Map();
	const runIndexing = createMutex();

	async function readEntries(lessonId, version) {
		const cacheKey = `${lessonId}@${version}`;
		if (!entriesByLessonVersion.has(cacheKey)) {
			const lesson = await lessonFiles.readLesson(lessonId);
			if (!lesson) return [];
			entriesByLessonVersion.set(cacheKey, listCardItems(lesson).map(indexEntry));
		}
		return entriesByLessonVersion.get(cacheKey);
	}

	return createStore((set, get) => ({
		/** The indexed entries by study language; absent until `buildIndex` has run for it. */
		entriesByLang: {},

		/** Indexes the lessons of `lessonIndex` in `studyLang`. It reads each version of a lesson once. */
		buildIndex: (studyLang, lessonIndex) =>
			runIndexing(async () => {
				const entries = [];
				for (const [lessonId, { version }] of Object.entries(lessonIndex)) {
					if (getStudyLang(lessonId) !== studyLang) continue;
					entries.push(...(await readEntries(lessonId, version)));
				}
				set({ entriesByLang: { ...get().entriesByLang, [studyLang]: entries } });
			}),
	}));
}
