import Papa from "papaparse";

/** @typedef {{number: number, cells: string[]}} WordListRow `number` counts from 1, empty rows included. */

// Least likely to be part of a phrase first, because the first of equally good ones is chosen.
const SAFE_DELIMITERS = ["\t", "|", " - ", " – ", " — ", "="];
const DELIMITERS = [...SAFE_DELIMITERS, "; ", ";", ": ", ", ", ","];
const SAMPLE_LINE_COUNT = 50;
const LIST_MARKER = /^(\d+[.)-]|[-–•*])\s*(?=\D)/;
const HAS_CONTENT = /[^\s|:-]/;

const countFilled = (cells) => cells.filter((cell) => HAS_CONTENT.test(cell)).length;

/** Returns the rows of `text`, or null when its quotes are not those of CSV. */
function parseStrictly(text, delimiter) {
	const { data, errors } = Papa.parse(text, { delimiter, newline: "\n" });
	return errors.length === 0 ? data : null;
}

/** Papa Parse's own guess prefers the most columns, which would split meanings at their commas. */
function chooseDelimiter(lines) {
	const sample = lines.filter((line) => HAS_CONTENT.test(line)).slice(0, SAMPLE_LINE_COUNT);
	const splitCounts = DELIMITERS.map(
		(delimiter) =>
			sample.filter((line) => countFilled(parseStrictly(line, delimiter)?.[0] ?? []) > 1).length,
	);
	return DELIMITERS[splitCounts.indexOf(Math.max(...splitCounts))];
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

/**
 * Splits pasted text into its non-empty rows.
 *
 * @param {string} text
 * @param {{maxLineCount: number}} options
 * @returns {WordListRow[] | null} Null when `text` has more than `maxLineCount` non-empty lines.
 */
export function parseWordList(text, { maxLineCount }) {
	const lines = text.split(/\r\n|[\r\n\u2028\u2029]/);
	if (lines.filter((line) => /[^\s,;]/.test(line)).length > maxLineCount) return null;

	const delimiter = chooseDelimiter(lines);
	// Line by line, a stray quote cannot turn the rest of the list into one cell.
	const records =
		parseStrictly(lines.join("\n"), delimiter) ?? lines.map((line) => parseLine(line, delimiter));
	const rows = records.map((cells, index) => ({
		number: index + 1,
		cells: splitSingleCell(cells).map((cell) => cell.trim()),
	}));
	return removeListMarkers(rows.filter(({ cells }) => countFilled(cells) > 0));
}
