/** What each rehearsal shows of the answer. An answer's `rehearsalLevel` counts the finished ones. */
export const REHEARSAL_STAGES = ["full", "half", "initials", "none"];

// The groups are a word up to its first letter or digit, the rest of it, and what follows it.
const WORD_PATTERN = /([^\p{L}\p{N}]*[\p{L}\p{N}])([\p{L}\p{N}'’-]*)([^\p{L}\p{N}]*)/gu;
const SENTENCE_END_PATTERN = /[.!?:]\S*\s|\n/;

/**
 * Splits `text` into the parts that a rehearsal shows and hides. A hidden word keeps its first
 * letter, and each sentence its first word, until the last stage hides everything.
 *
 * @param {string} text
 * @param {"full" | "half" | "initials" | "none"} stage
 * @returns {{text: string, isHidden: boolean}[]}
 */
export function maskText(text, stage) {
	const words = [...text.matchAll(WORD_PATTERN)];
	if (stage === "none") return [{ text, isHidden: true }];
	if (stage === "full" || words.length === 0) return [{ text, isHidden: false }];

	let indexInSentence = 0;
	return words.flatMap(([, initial, rest, separator]) => {
		const isHidden = stage === "half" ? indexInSentence % 2 === 1 : indexInSentence > 0;
		indexInSentence = SENTENCE_END_PATTERN.test(separator) ? 0 : indexInSentence + 1;
		return [
			{ text: initial, isHidden: false },
			{ text: rest, isHidden },
			{ text: separator, isHidden: false },
		].filter((part) => part.text);
	});
}
