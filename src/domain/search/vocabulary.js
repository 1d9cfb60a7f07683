import { listStemPrefixes, listStems } from "./turkishStems";
import { isFunctionWord, listSynonyms } from "./turkishWords";

// How well a word matches a typed one, from the least similar spelling to an equal one.
const SIMILARITY_RANGES = { inflection: [0.65, 0.95], completion: [0.3, 0.85], typo: [0.6, 0.7] };
const SYNONYM_SIMILARITY = 0.68;
// Bounds the work for a first letter. The words of the highest-ranking entries come first.
const MAX_COMPLETION_COUNT = 30;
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

function rateWords(words, typedWord, [min, max]) {
	return words.map((word) => {
		const commonShare =
			countCommonPrefix(word, typedWord) / Math.max(word.length, typedWord.length);
		return { word, similarity: word === typedWord ? 1 : min + (max - min) * commonShare };
	});
}

/**
 * Creates the lookup of the words that a typed word can stand for.
 *
 * @param {string[]} words Distinct, and folded by `foldSearchText`.
 */
export function createVocabulary(words) {
	const wordLines = `\n${words.join("\n")}\n`;
	const stemsByWord = new Map();

	function listWordsStartingWith(prefix, maxCount = Infinity) {
		const foundWords = [];
		let start = wordLines.indexOf(`\n${prefix}`);
		while (start >= 0 && foundWords.length < maxCount) {
			const end = wordLines.indexOf("\n", start + 1);
			foundWords.push(wordLines.slice(start + 1, end));
			start = wordLines.indexOf(`\n${prefix}`, end);
		}
		return foundWords;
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
			const completions = isIncomplete
				? listWordsStartingWith(typedWord, MAX_COMPLETION_COUNT)
				: [];
			const synonyms = listSynonyms(stems).flatMap(listInflections);
			return [
				...listWordsStartingWith(`${typedWord}\n`).map((word) => ({ word, similarity: 1 })),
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
