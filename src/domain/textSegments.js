/** @typedef {{text: string, isHighlighted: boolean}} TextSegment */
/** @typedef {{text: string, start: number, end: number}} Token */

const LETTER = "[A-Za-zÀ-ÖØ-öø-ž]";
// A word with its inner apostrophes, or an affix such as "-ing".
const WORD = new RegExp(`-?${LETTER}+(?:['’]${LETTER}+)*`, "g");

/**
 * Returns the words of `text` with their offsets.
 *
 * @param {string} text
 * @returns {Token[]}
 */
export function listTokens(text) {
	return [...text.matchAll(WORD)].map(({ 0: word, index }) => ({
		text: word,
		start: index,
		end: index + word.length,
	}));
}

/**
 * Splits `text` at `ranges`. Ranges with only a space between them become one segment.
 *
 * @param {string} text
 * @param {{start: number, end: number}[]} ranges In ascending order, without overlaps.
 * @returns {TextSegment[]}
 */
export function highlightRanges(text, ranges) {
	const segments = [];
	let offset = 0;
	for (const { start, end } of ranges) {
		const gap = text.slice(offset, start);
		if (offset > 0 && gap.trim() === "") {
			segments.at(-1).text += text.slice(offset, end);
		} else {
			segments.push({ text: gap, isHighlighted: false });
			segments.push({ text: text.slice(start, end), isHighlighted: true });
		}
		offset = end;
	}
	segments.push({ text: text.slice(offset), isHighlighted: false });
	return segments.filter((segment) => segment.text !== "");
}
