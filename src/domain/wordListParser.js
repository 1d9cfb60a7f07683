import Papa from "papaparse";

/** @typedef {{number: number, cells: string[]}} WordListRow `number` counts from 1, empty rows included. */

// Least likely to be part of a phrase first, because the first of equally good ones is chosen.
const SAFE_DELIMITERS = ["\t", "|", "->", "=>", "→", " - ", " – ", " — ", "=", "- ", " -"];
const PUNCTUATION_DELIMITERS = ["   ", ": ", "; ", ";", ", ", ",", ":", " / ", "–", "-"];
const SAMPLE_LINE_COUNT = 50;
// U+F0B7 is the bullet that Word copies.
const LIST_MARKER = /^(\d+ ?[.)\t-]+|[-–•\uf0b7]|\* )\s*(?=\D)/;
const BOLD_MARKS = /^\*{1,2}|\*{1,2}$/g;
const HAS_CONTENT = /[^\s|:-]/;

/** @param {string} cell */
export const hasLetter = (cell) => /[a-z\u00c0-\u1fff]/i.test(cell);

/** Returns the rows of `text`, or null when its quotes are not those of CSV. */
function parseStrictly(text, delimiter) {
	const { data, errors } = Papa.parse(text, { delimiter, newline: "\n" });
	return errors.length === 0 ? data : null;
}

function splitsIntoTexts(line, delimiter) {
	const cells = line.includes(delimiter) ? parseStrictly(line, delimiter)?.[0] : null;
	return (cells ?? []).filter(hasLetter).length > 1;
}

/** Papa Parse's own guess prefers the most columns, which would split meanings at their commas. */
function chooseDelimiter(lines) {
	const sample = lines.filter(hasLetter).slice(0, SAMPLE_LINE_COUNT);
	const countSplitLines = (delimiters) =>
		sample.filter((line) => delimiters.some((delimiter) => splitsIntoTexts(line, delimiter)))
			.length;

	const candidates =
		countSplitLines(SAFE_DELIMITERS) > sample.length / 2
			? SAFE_DELIMITERS
			: [...SAFE_DELIMITERS, ...PUNCTUATION_DELIMITERS];
	const splitCounts = candidates.map((delimiter) => countSplitLines([delimiter]));
	return candidates[splitCounts.indexOf(Math.max(...splitCounts))];
}

function parseLine(line, delimiter) {
	return parseStrictly(line, delimiter)?.[0] ?? line.split(delimiter);
}

/** Splits a row that was typed with another delimiter than the rest of the list. */
function splitSingleCell(cells) {
	const delimiter = cells.length === 1 && SAFE_DELIMITERS.find((text) => cells[0].includes(text));
	return delimiter ? parseLine(cells[0], delimiter) : cells;
}

/** Removes the "1." or "•" before each row. In a single row it is text, as in "1. Stock". */
function removeListMarkers(rows) {
	const markedCount = rows.filter(({ cells }) => LIST_MARKER.test(cells[0])).length;
	if (markedCount <= rows.length / 2) return rows;
	return rows.map(({ number, cells: [first, ...others] }) => ({
		number,
		cells: [first.replace(LIST_MARKER, "").trim(), ...others],
	}));
}

/** Removes the empty cells that aligning two columns with tabs or spaces leaves. */
function removePadding(rows) {
	const trimmedRows = rows.map((row) => ({ ...row, cells: row.cells.filter(Boolean) }));
	return trimmedRows.every(({ cells }) => cells.length <= 2) ? trimmedRows : rows;
}

function removeBoldMarks(row) {
	return { ...row, cells: row.cells.map((cell) => cell.replace(BOLD_MARKS, "")) };
}

/**
 * Splits pasted text into its non-empty rows.
 *
 * @param {string} text
 * @param {{maxLineCount: number}} options
 * @returns {WordListRow[] | null} Null when `text` has more than `maxLineCount` non-empty lines.
 */
export function parseWordList(text, { maxLineCount }) {
	const lines = text.replace(/\u00a0/g, " ").split(/\r\n|[\r\n\u2028\u2029]/);
	if (lines.filter((line) => /[^\s,;]/.test(line)).length > maxLineCount) return null;

	const delimiter = chooseDelimiter(lines);
	// Line by line, a stray quote cannot turn the rest of the list into one cell.
	const records =
		parseStrictly(lines.join("\n"), delimiter) ?? lines.map((line) => parseLine(line, delimiter));
	const rows = records.map((cells, index) => ({
		number: index + 1,
		cells: splitSingleCell(cells).map((cell) => cell.trim()),
	}));
	const filledRows = rows.filter(({ cells }) => cells.some((cell) => HAS_CONTENT.test(cell)));
	return removePadding(removeListMarkers(filledRows)).map(removeBoldMarks);
}
