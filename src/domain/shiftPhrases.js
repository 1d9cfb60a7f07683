/** @import { Item, Lesson } from "../../services/api/schema" */
/** @typedef {Item & {phrases: Item[]}} Situation */

/**
 * Groups the sentences of a phrasebook under their situations. Any other lesson has none.
 *
 * @param {Lesson} lesson
 * @returns {Situation[]}
 */
export function listSituations(lesson) {
	const situations = [];
	for (const item of lesson.items) {
		if (item.type === "situation") situations.push({ ...item, phrases: [] });
		if (item.type === "sentence") situations.at(-1)?.phrases.push(item);
	}
	return situations;
}

/** @param {Lesson} lesson */
export function listSituationImageUrls(lesson) {
	return listSituations(lesson).flatMap(({ imageUrl }) => imageUrl ?? []);
}
