import { isShiftPhraseId } from "./contentIds";
import { compareTimestamps } from "./dates";
import { shareSense } from "./meanings";

/**
 * What a flashcard or a row of Phrases shows. An Item has this shape.
 *
 * @typedef {object} PhraseEntry
 * @property {string} id
 * @property {string} textTarget
 * @property {string} explanationTr
 * @property {string} explanationEn
 * @property {string} [audioUrl]
 * @property {"learner" | "partner"} [speaker] Absent on a word and on an own phrase.
 * @property {import("../../services/api/schema").LocalizedText} [role] Who says a partner's line.
 * @property {PhraseEntry} [situation] The heading of a shift phrase.
 * @property {boolean} [isOwn]
 * @property {string[]} [duplicateIds] The entries that were merged into this one.
 */

/** @param {PhraseEntry} entry */
export function isShiftPhrase({ id = "" }) {
	return isShiftPhraseId(id);
}

/**
 * Returns the ids of `entry` and of its duplicates.
 *
 * @param {PhraseEntry} entry
 */
export function listEntryIds({ id, duplicateIds = [] }) {
	return [id, ...duplicateIds];
}

/**
 * Returns the learner's own phrases in `studyLang`, newest first, and those of one list by alphabet.
 *
 * @param {import("./progressState").Progress["phrases"]} phrases
 * @param {string} studyLang
 */
export function listOwnPhrases(phrases, studyLang) {
	return [...phrases.values()]
		.filter((phrase) => !phrase.isDeleted && phrase.studyLang === studyLang)
		.sort(
			(first, second) =>
				compareTimestamps(second.updatedAt, first.updatedAt) ||
				(first.textTarget.toLowerCase() < second.textTarget.toLowerCase() ? -1 : 1),
		);
}

function isDuplicate(first, second) {
	return Boolean(first.speaker && second.speaker) || shareSense(first, second);
}

/**
 * Keeps the first of the equal sentences, and of the equal words with the same meaning. Own phrases
 * are all kept.
 *
 * @param {PhraseEntry[]} entries
 * @returns {PhraseEntry[]}
 */
export function mergeDuplicates(entries) {
	const mergedEntries = [];
	const indexesByText = new Map();
	for (const entry of entries) {
		if (entry.isOwn) {
			mergedEntries.push(entry);
			continue;
		}
		const text = entry.textTarget.replace(/[.!]$/, "");
		const indexes = indexesByText.get(text) ?? [];
		const keptIndex = indexes.find((index) => isDuplicate(mergedEntries[index], entry));
		if (keptIndex === undefined) {
			indexesByText.set(text, [...indexes, mergedEntries.length]);
			mergedEntries.push(entry);
		} else {
			const kept = mergedEntries[keptIndex];
			mergedEntries[keptIndex] = {
				...kept,
				duplicateIds: [...(kept.duplicateIds ?? []), entry.id],
			};
		}
	}
	return mergedEntries;
}
