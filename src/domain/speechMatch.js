import { diffArrays } from "diff";
import { listSpokenWords } from "./spokenWords";

/**
 * @typedef {object} SpeechMatch
 * @property {{text: string, isHeard: boolean}[]} words The line as it is written, split at spaces.
 * @property {number} heardCount
 * @property {string[]} missedWords Without their punctuation.
 * @property {boolean} isComplete Every word was heard.
 * @property {boolean} isPassed Enough words were heard for the line not to come again.
 */

const MIN_PASSING_SHARE = 0.7;
const MAX_COMPOUND_PARTS = 4;
// What the rest of "it's", "let's", "geht's" or "I'd" can stand for.
const CONTRACTED_WORDS = new Map([
	["s", ["is", "has", "us", "es"]],
	["d", ["would", "had"]],
]);

/**
 * Finds the words of `line` that a recogniser's `transcript` holds in the same order. Extra words
 * cost nothing, and nor do digits, contractions or compounds that are written another way.
 *
 * @param {string} line
 * @param {string} transcript
 * @param {"en" | "de"} studyLang
 * @returns {SpeechMatch}
 */
export function matchSpeech(line, transcript, studyLang) {
	const texts = line.split(" ");
	const expected = texts.flatMap((text, textIndex) =>
		listSpokenWords(text, studyLang).map((word) => ({ word, textIndex })),
	);
	const heardWords = respellCompounds(
		listSpokenWords(transcript, studyLang, { listsAllReadings: true }),
		expected.map(({ word }) => word),
	);
	const comparator = ({ word }, heardWord) => isSameWord(word, heardWord);
	const missedIndexes = diffArrays(expected, heardWords, { comparator })
		.filter(({ removed }) => removed)
		.flatMap(({ value }) => value.map(({ textIndex }) => textIndex));

	const words = texts.map((text, index) => ({ text, isHeard: !missedIndexes.includes(index) }));
	const missedWords = words
		.filter(({ isHeard }) => !isHeard)
		.map(({ text }) => text.replace(/^["„]|[.,;:?!"“]+$/g, ""));
	const heardCount = words.length - missedWords.length;
	return {
		words,
		heardCount,
		missedWords,
		isComplete: heardCount === words.length,
		isPassed: heardCount / words.length >= MIN_PASSING_SHARE,
	};
}

function isSameWord(first, second) {
	const isContraction = (rest, word) => CONTRACTED_WORDS.get(rest)?.includes(word) ?? false;
	return first === second || isContraction(first, second) || isContraction(second, first);
}

/** Joins and splits `heardWords` where `expectedWords` has the same letters with other spaces. */
function respellCompounds(heardWords, expectedWords) {
	const expectedRuns = new Map(
		expectedWords
			.flatMap((_, index) => listRuns(expectedWords, index))
			.map((run) => [run.join(""), run]),
	);
	// German joins some compounds with an "s": Frühstück, Buffet, Frühstücksbuffet.
	const findExpectedRun = (run) => expectedRuns.get(run.join("")) ?? findLinkedCompound(run);
	const findLinkedCompound = (run) =>
		expectedWords.includes(run.join("s")) ? [run.join("s")] : undefined;

	const words = [];
	for (let index = 0; index < heardWords.length;) {
		const run = listRuns(heardWords, index).findLast(findExpectedRun) ?? [heardWords[index]];
		words.push(...(findExpectedRun(run) ?? run));
		index += run.length;
	}
	return words;
}

/** Returns the runs of consecutive `words` that begin at `start`, shortest first. */
function listRuns(words, start) {
	const length = Math.min(MAX_COMPOUND_PARTS, words.length - start);
	return Array.from({ length }, (_, index) => words.slice(start, start + index + 1));
}
