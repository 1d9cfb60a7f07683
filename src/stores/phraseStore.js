import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { getStudyLang } from "../domain/contentIds";
import { listCardItems } from "../domain/lessonItems";
import { isShiftPhrase, listOwnPhrases } from "../domain/phraseEntries";
import { indexEntry, toPhraseEntry } from "../domain/phraseSearch";
import { listSituations } from "../domain/shiftPhrases";
import { createMutex } from "./mutex";

/** @import { StoreDependencies } from "./dependencies" */

function indexLesson(lesson) {
	const addRole = (item) =>
		item.speaker === "partner" ? { ...item, role: lesson.roles.partner } : item;
	const situations = listSituations(lesson).map(({ phrases, ...situation }) => ({
		...situation,
		phrases: phrases.map((phrase) => indexEntry({ ...phrase, situation })),
	}));
	const lessonItems = listCardItems(lesson).filter((item) => !isShiftPhrase(item));
	return { situations, entries: lessonItems.map(addRole).map(indexEntry) };
}

/** Returns the items that the server sent with a card or a favourite, whose lesson may be absent. */
function listSyncedItems({ cards, favoriteItems }, studyLang) {
	return [...new Map([...favoriteItems, ...cards])]
		.filter(([id, { textTarget }]) => textTarget && getStudyLang(id) === studyLang)
		.map(([id, item]) => ({ ...item, id }));
}

/**
 * Creates the store of what Phrases lists and searches.
 *
 * @param {Pick<StoreDependencies, "lessonFiles">} dependencies
 */
export function createPhraseStore({ lessonFiles }) {
	const indexedLessons = new Map();
	const indexedEntries = new Map();
	const runRefresh = createMutex();

	async function readLessons(lessonIds, lessonIndex) {
		const lessons = [];
		for (const lessonId of lessonIds) {
			const cacheKey = `${lessonId}@${lessonIndex[lessonId]?.version}`;
			const lesson = !indexedLessons.has(cacheKey) && (await lessonFiles.readLesson(lessonId));
			if (lesson) indexedLessons.set(cacheKey, indexLesson(lesson));
			if (indexedLessons.has(cacheKey)) lessons.push(indexedLessons.get(cacheKey));
		}
		return lessons;
	}

	function indexOnce(entry) {
		const { id, textTarget, explanationTr, explanationEn, audioUrl } = entry;
		const cacheKey = [id, textTarget, explanationTr, explanationEn, audioUrl].join("\n");
		if (!indexedEntries.has(cacheKey)) indexedEntries.set(cacheKey, indexEntry(entry));
		return indexedEntries.get(cacheKey);
	}

	return createStore((set, get) => {
		// An unchanged list keeps its identity, and with it its search index.
		function setList(studyLang, name, list) {
			const lists = get().listsByLang[studyLang];
			if (shallow(lists?.[name], list)) return;
			set({ listsByLang: { ...get().listsByLang, [studyLang]: { ...lists, [name]: list } } });
		}

		return {
			/** `{situations, entries}` by study language. Each is absent until `refresh` has built it. */
			listsByLang: {},

			/**
			 * Builds the lists of `studyLang`. The situations, which are those of `phrasebookIds`, do not
			 * wait for the lessons. Each version of a lesson is read once.
			 */
			refresh: ({ studyLang, phrasebookIds, lessonIndex, phrases, cards, favoriteItems }) =>
				runRefresh(async () => {
					const phrasebooks = await readLessons(phrasebookIds, lessonIndex);
					const situations = phrasebooks.flatMap((phrasebook) => phrasebook.situations);
					setList(studyLang, "situations", situations);

					const lessonIds = Object.keys(lessonIndex).filter((id) => getStudyLang(id) === studyLang);
					const lessons = await readLessons(lessonIds, lessonIndex);
					const entries = [
						...situations.flatMap((situation) => situation.phrases),
						...listOwnPhrases(phrases, studyLang).map(toPhraseEntry).map(indexOnce),
						...lessons.flatMap((lesson) => lesson.entries),
					];
					const listedIds = new Set(entries.map(({ id }) => id));
					const syncedEntries = listSyncedItems({ cards, favoriteItems }, studyLang)
						.filter(({ id }) => !listedIds.has(id))
						.map(indexOnce);
					setList(studyLang, "entries", [...entries, ...syncedEntries]);
				}),
		};
	});
}
