import { createStore } from "zustand/vanilla";
import { STUDY_LANGS } from "../domain/options";

/** @import { Course, LessonSummary } from "../../services/api/schema" */
/** @import { StoreDependencies } from "./dependencies" */

/**
 * @param {Record<string, {courses: Course[]} | null>} catalogs
 * @returns {Course[]} The courses of every study language.
 */
export function listAllCourses(catalogs) {
	return STUDY_LANGS.flatMap((studyLang) => catalogs[studyLang]?.courses ?? []);
}

/**
 * @param {Record<string, {courses: Course[]} | null>} catalogs
 * @param {string} lessonId
 * @returns {LessonSummary | undefined}
 */
export function findLessonSummary(catalogs, lessonId) {
	return listAllCourses(catalogs)
		.filter((course) => lessonId.startsWith(course.id))
		.flatMap((course) => course.lessons)
		.find(({ id }) => id === lessonId);
}

/**
 * Loads the store of course lists. It keeps every language, so that switching works offline.
 *
 * @param {Pick<StoreDependencies, "storage" | "api">} dependencies
 */
export async function openCatalogStore({ storage, api }) {
	const getPath = (studyLang) => `catalog-${studyLang}.json`;
	const storedCatalogs = {};
	for (const studyLang of STUDY_LANGS) {
		storedCatalogs[studyLang] = await storage.readJsonFile(getPath(studyLang));
	}

	return createStore((set, get) => {
		async function refreshLanguage(studyLang, isOutline) {
			const etag = get().catalogs[studyLang]?.etag;
			const catalog = await api.catalog.getCatalog({ studyLang, isOutline, etag });
			if (!catalog) return;
			await storage.writeFile(getPath(studyLang), JSON.stringify(catalog));
			set({ catalogs: { ...get().catalogs, [studyLang]: catalog } });
		}

		async function refreshLanguages(studyLangs, isOutline) {
			set({ error: null });
			try {
				await Promise.all(studyLangs.map((studyLang) => refreshLanguage(studyLang, isOutline)));
			} catch (error) {
				set({ error });
				throw error;
			}
		}

		return {
			/** `{courses, etag, isOutline}` by study language; null before the first download. */
			catalogs: storedCatalogs,
			error: null,

			refresh: () => refreshLanguages(STUDY_LANGS, false),

			/** Refreshes one language, as an outline unless the device has its full catalog. */
			refreshOutline(studyLang) {
				const catalog = get().catalogs[studyLang];
				return refreshLanguages([studyLang], !catalog || Boolean(catalog.isOutline));
			},
		};
	});
}
