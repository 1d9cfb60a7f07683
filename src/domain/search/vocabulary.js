import { listStemPrefixes, listStems } from "./turkishStems";
import { isFunctionWord, listSynonyms } from "./turkishWords";

// How well a word matches a typed one, from the least similar spelling to an equal one.
const SIMILARITY_RANGES = { inflection: [0.65, 0.95], completion: [0.3, 0.85], typo: [0.6, 0.7] };
const SYNONYM_SIMILARITY = 0.68;
// Bounds the work for a first letter. The words of the highest-ranking entries come first.
const COMPLETION_COUNT_PER_LETTER = 5;
const MIN_TYPO_WORD_LENGTH = 5;

function countCommonPrefix(first, second) {
	let length = 0;
	while (length < first.length && first[length] === second[length]) length += 1;
	return length;
}

/** Reports whether one inserted, deleted, replaced or transposed letter separates two words. */
function isOneEditApart(first, second) {
	const index = countCommonPrefix(first, second);
	const [firstRest, secondRest] = [first.slice(index), second.slice(index)];
	return (
		firstRest.slice(1) === secondRest.slice(1) ||
		firstRest.slice(1) === secondRest ||
		firstRest === secondRest.slice(1) ||
		firstRest === secondRest[1] + secondRest[0] + secondRest.slice(2)
	);
}

function findInsertionIndex(sortedWords, word) {
	let [low, high] = [0, sortedWords.length];
	while (low < high) {
		const middle = Math.floor((low + high) / 2);
		if (sortedWords[middle] < word) low = middle + 1;
		else high = middle;
	}
	return low;
}

function rateWords(words, typedWord, [min, max]) {
	const otherWords = [...new Set(words)].filter((word) => word !== typedWord);
	return otherWords.map((word) => {
		const commonShare =
			countCommonPrefix(word, typedWord) / Math.max(word.length, typedWord.length);
		return { word, similarity: min + (max - min) * commonShare };
	});
}

/**
 * Creates the lookup of the words that a typed word can stand for.
 *
 * @param {string[]} words Distinct, and folded by `foldSearchText`.
 */
export function createVocabulary(words) {
	const indexesByWord = new Map(words.map((word, index) => [word, index]));
	const sortedWords = [...words].sort();
	const stemsByWord = new Map();

	function listWordsStartingWith(prefix) {
		const start = findInsertionIndex(sortedWords, prefix);
		return sortedWords.slice(start, findInsertionIndex(sortedWords, `${prefix}\uffff`));
	}

	function listCompletions(prefix) {
		const indexes = listWordsStartingWith(prefix).map((word) => indexesByWord.get(word));
		const maxCount = prefix.length * COMPLETION_COUNT_PER_LETTER;
		return Array.from(new Uint32Array(indexes).sort().slice(0, maxCount), (index) => words[index]);
	}

	function getStems(word) {
		if (!stemsByWord.has(word)) stemsByWord.set(word, listStems(word));
		return stemsByWord.get(word);
	}

	function listInflections(stem) {
		return listStemPrefixes(stem)
			.flatMap((prefix) => listWordsStartingWith(prefix))
			.filter((word) => getStems(word).includes(stem));
	}

	return {
		/**
		 * Returns `typedWord`, its other inflections and its synonyms. When `isIncomplete`, the words
		 * that start with it count too.
		 *
		 * @returns {{word: string, similarity: number}[]}
		 */
		findMatches(typedWord, { isIncomplete }) {
			const stems = isFunctionWord(typedWord) ? [] : getStems(typedWord);
			const completions = isIncomplete ? listCompletions(typedWord) : [];
			const synonyms = listSynonyms(stems).flatMap(listInflections);
			return [
				{ word: typedWord, similarity: 1 },
				...rateWords(stems.flatMap(listInflections), typedWord, SIMILARITY_RANGES.inflection),
				...rateWords(completions, typedWord, SIMILARITY_RANGES.completion),
				...synonyms.map((word) => ({ word, similarity: SYNONYM_SIMILARITY })),
			];
		},

		/** Returns the words that differ from `typedWord` by one mistake after its second letter. */
		findCorrections(typedWord) {
			if (typedWord.length < MIN_TYPO_WORD_LENGTH) return [];
			const corrections = listWordsStartingWith(typedWord.slice(0, 2)).filter((word) =>
				isOneEditApart(word, typedWord),
			);
			return rateWords(corrections, typedWord, SIMILARITY_RANGES.typo);
		},
	};
}
