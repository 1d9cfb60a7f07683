import { foldTypedText } from "./text";

/**
 * What a flashcard or a phrasebook row shows. An Item has this shape.
 *
 * @typedef {{id: string, textTarget: string, explanationTr: string, explanationEn: string,
 *   imageUrl?: string, audioUrl?: string, isRecording?: boolean, isOwn?: boolean}} PhraseEntry
 */

/**
 * @param {import("../../services/api/schema").Phrase} phrase One of the learner's own phrases.
 * @returns {PhraseEntry}
 */
export function toPhraseEntry({ id, textTarget, explanation }) {
	return { id, textTarget, explanationTr: explanation, explanationEn: explanation, isOwn: true };
}

/**
 * Adds the search key to `entry`, so that a keystroke costs one substring test an entry.
 *
 * @param {PhraseEntry} entry
 */
export function indexEntry(entry) {
	const fields = [entry.textTarget, entry.explanationTr, entry.explanationEn];
	return { ...entry, searchKey: `\n${fields.map(foldSearchText).join("\n")}\n` };
}

/**
 * Returns the entries that contain every word of `query`, ignoring case and diacritics. Entries
 * with a field that equals the query come first, then those with a field that starts with it.
 *
 * @param {ReturnType<typeof indexEntry>[]} entries
 * @param {string} query
 */
export function searchEntries(entries, query) {
	const foldedQuery = foldSearchText(query);
	if (foldedQuery === "") return entries;

	const terms = foldedQuery.split(" ");
	const [exactMatches, prefixMatches, otherMatches] = [[], [], []];
	for (const entry of entries) {
		if (!terms.every((term) => entry.searchKey.includes(term))) continue;
		if (entry.searchKey.includes(`\n${foldedQuery}\n`)) exactMatches.push(entry);
		else if (entry.searchKey.includes(`\n${foldedQuery}`)) prefixMatches.push(entry);
		else otherMatches.push(entry);
	}
	return [...exactMatches, ...prefixMatches, ...otherMatches];
}

function foldSearchText(text) {
	return foldTypedText(text)
		.normalize("NFD")
		.replace(/[\u0300-\u036f]/g, "");
}
