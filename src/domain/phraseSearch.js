import { mergeDuplicates } from "./phraseEntries";
import { createRanking } from "./search/ranking";
import { createSearchIndex } from "./search/searchIndex";
import { foldTypedText } from "./text";

/** @import { PhraseEntry } from "./phraseEntries" */
/** @typedef {ReturnType<typeof indexEntry>} IndexedEntry */

export const MAX_QUERY_LENGTH = 100;

const searchIndexCache = new WeakMap();

/**
 * @param {import("../../services/api/schema").Phrase} phrase One of the learner's own phrases.
 * @returns {PhraseEntry}
 */
export function toPhraseEntry({ id, textTarget, explanation }) {
	return { id, textTarget, explanationTr: explanation, explanationEn: explanation, isOwn: true };
}

/** Removes case, diacritics and punctuation, except the hyphens and apostrophes. "ue" equals "ü". */
function foldSearchText(text) {
	return foldTypedText(text)
		.normalize("NFD")
		.replace(/[\u0300-\u036f]/g, "")
		.replace(/([aou])e+/g, "$1")
		.replace(/[^\w\u00c0-\u1fff'-]+/g, " ")
		.trim();
}

const removeJoiners = (text) => text.replace(/['-]/g, "");

/** Returns the words of `text`. "Wi-Fi" gives "wifi", "wi" and "fi". */
function foldField(text = "") {
	return foldSearchText(text).replace(
		/\b\w+['-]\S+/g,
		(word) => `${removeJoiners(word)} ${word.replace(/'.*/, "").replace(/-/g, " ")}`,
	);
}

function foldFields({ textTarget, explanationTr, explanationEn }) {
	return {
		target: foldField(textTarget),
		tr: foldField(explanationTr),
		en: foldField(explanationEn),
	};
}

/**
 * Adds the folded text to `entry`, so that it is computed once however often the list changes.
 *
 * @param {PhraseEntry} entry
 */
export function indexEntry(entry) {
	const { situation } = entry;
	return {
		...entry,
		searchFields: foldFields(entry),
		topicFields: situation && foldFields(situation),
	};
}

function buildSearchIndex(entries, explainLang) {
	const documents = entries.map(({ searchFields, topicFields }) => ({
		words: `${searchFields.target} ${searchFields[explainLang]}`,
		topicWords: topicFields?.[explainLang] ?? "",
		unspacedText: `${searchFields.target}|${searchFields[explainLang]}`.replace(
			/([aou]) e| /g,
			"$1",
		),
	}));
	return { ...createSearchIndex(documents), rankMatches: createRanking(entries), explainLang };
}

/**
 * Builds the index of `entries` unless it is cached. A call ahead of the first `searchEntries`
 * keeps that work out of the first keystroke.
 *
 * @param {IndexedEntry[]} entries It must not change afterwards.
 * @param {"tr" | "en"} [explainLang]
 */
export function prepareSearch(entries, explainLang = "tr") {
	if (searchIndexCache.get(entries)?.explainLang !== explainLang) {
		searchIndexCache.set(entries, buildSearchIndex(entries, explainLang));
	}
	return searchIndexCache.get(entries);
}

/**
 * Returns the entries that match `query` best, in the study language or in `explainLang`. It
 * tolerates Turkish suffixes, a typing mistake, and missing diacritics, spaces, hyphens and
 * apostrophes. An entry need not have every word. Shift phrases rank first, and a partner's lines last.
 *
 * @param {IndexedEntry[]} entries
 * @param {string} query
 * @param {"tr" | "en"} [explainLang]
 * @returns {IndexedEntry[]} All of `entries` for a blank `query`.
 */
export function searchEntries(entries, query, explainLang) {
	if (query.trim() === "") return entries;

	const { findTerms, rankMatches } = prepareSearch(entries, explainLang);
	const words = removeJoiners(foldSearchText(query.slice(0, MAX_QUERY_LENGTH))).split(" ");
	// The first letter of a further word would only reorder the results at random.
	const isIncomplete = words.length === 1 || words.at(-1).length > 1;
	const terms = findTerms(words.filter(Boolean), { isIncomplete });
	return mergeDuplicates(rankMatches(terms));
}
