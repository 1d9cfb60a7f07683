import { getWordWeight, isFunctionWord, splitQuestionParticle } from "./turkishWords";
import { createVocabulary } from "./vocabulary";

/**
 * @typedef {object} Term One word of a query.
 * @property {Map<number, number>} similarities From 0 to 1, by the index of each matching document.
 * @property {number} weight Higher for a word that fewer documents have.
 */

const TOPIC_WEIGHT = 0.5;
const MIN_FRAGMENT_LENGTH = 4;
// A fragment of this length scores as a whole word. A shorter one may be a coincidence.
const CERTAIN_FRAGMENT_LENGTH = 10;
const MIN_PART_LENGTH = 2;
const MAX_CACHED_WORD_COUNT = 100;

/** Returns, by word, the indexes of the `texts` that have it. */
function buildPostings(texts) {
	const postings = new Map();
	texts.forEach((text, index) => {
		for (const word of text.split(" ")) {
			if (postings.has(word)) postings.get(word).push(index);
			else if (word !== "") postings.set(word, [index]);
		}
	});
	return postings;
}

/** Creates the function that returns the indexes of the `texts` that contain a fragment. */
function createFragmentFinder(texts) {
	// One native search through all the texts is several times faster than one for each.
	const lines = `${texts.join("\n")}\n`;
	const indexesByLineEnd = new Map();
	let lineEnd = -1;
	texts.forEach((text, index) => {
		lineEnd += text.length + 1;
		indexesByLineEnd.set(lineEnd, index);
	});

	return function findFragment(fragment) {
		const indexes = [];
		let offset = lines.indexOf(fragment);
		while (offset >= 0) {
			const end = lines.indexOf("\n", offset);
			indexes.push(indexesByLineEnd.get(end));
			offset = lines.indexOf(fragment, end);
		}
		return indexes;
	};
}

/**
 * Creates an inverted index.
 *
 * @param {{words: string, topicWords: string, unspacedText: string}[]} documents
 */
export function createSearchIndex(documents) {
	const postings = buildPostings(documents.map(({ words }) => words));
	const topicPostings = buildPostings(documents.map(({ topicWords }) => topicWords));
	const vocabulary = createVocabulary([...new Set([...postings.keys(), ...topicPostings.keys()])]);
	const findFragment = createFragmentFinder(documents.map(({ unspacedText }) => unspacedText));
	// A keystroke changes only the last word of a query.
	const termsByWord = new Map();

	function matchWords(matches) {
		const similarities = new Map();
		function addDocuments(indexes = [], similarity) {
			for (const index of indexes) {
				if (!(similarities.get(index) >= similarity)) similarities.set(index, similarity);
			}
		}
		for (const { word, similarity } of matches) {
			addDocuments(postings.get(word), similarity);
			addDocuments(topicPostings.get(word), similarity * TOPIC_WEIGHT);
		}
		return similarities;
	}

	/** Adds the documents that have `fragment` inside a compound, or across a space. */
	function addFragmentMatches(similarities, fragment) {
		if (fragment.length < MIN_FRAGMENT_LENGTH || isFunctionWord(fragment)) return;
		const similarity = Math.min(fragment.length / CERTAIN_FRAGMENT_LENGTH, 1);
		for (const index of findFragment(fragment)) {
			if (!similarities.has(index)) similarities.set(index, similarity);
		}
	}

	function createTerm(word, similarities) {
		const rarity = Math.log(1 + documents.length / similarities.size);
		return { similarities, weight: rarity * getWordWeight(word) };
	}

	/** Splits `word` after its longest prefix that is a word of the documents. */
	function splitUnknownWord(word) {
		for (let length = word.length - 1; length >= MIN_PART_LENGTH; length -= 1) {
			if (postings.has(word.slice(0, length))) return [word.slice(0, length), word.slice(length)];
		}
		return [];
	}

	function resolveWord(word, isIncomplete) {
		const [host, particle] = (!postings.has(word) && splitQuestionParticle(word)) || [];
		if (postings.has(host)) return findTerms([host, particle], { isIncomplete: false });

		const similarities = matchWords(vocabulary.findMatches(word, { isIncomplete }));
		addFragmentMatches(similarities, word);
		if (similarities.size > 0) return [createTerm(word, similarities)];
		if (host) return findTerms([host, particle], { isIncomplete: false });

		const corrections = vocabulary.findCorrections(word);
		if (corrections.length > 0) return [createTerm(word, matchWords(corrections))];

		const parts = splitUnknownWord(word);
		const terms = findTerms(parts, { isIncomplete });
		// A short prefix alone is no evidence that a space was left out.
		return terms.length > 1 || parts[0]?.length >= MIN_FRAGMENT_LENGTH ? terms : [];
	}

	/**
	 * Returns the terms of `words`. A word that matches nothing has none, and one that lacks a space
	 * has several. `isIncomplete` means that the last word may still be being typed.
	 *
	 * @returns {Term[]}
	 */
	function findTerms(words, { isIncomplete }) {
		if (termsByWord.size > MAX_CACHED_WORD_COUNT) termsByWord.clear();
		return words.flatMap((word, index) => {
			if (isIncomplete && index === words.length - 1) return resolveWord(word, true);
			if (!termsByWord.has(word)) termsByWord.set(word, resolveWord(word, false));
			return termsByWord.get(word);
		});
	}

	return { findTerms };
}
