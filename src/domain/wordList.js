import { phraseSchema } from "./formSchemas";
import { listSenses } from "./meanings";
import { foldTypedText } from "./text";
import { hasLetter, parseWordList } from "./wordListParser";

/** @import { WordListRow } from "./wordListParser" */
/** @typedef {{textTarget: string, explanation: string}} PhraseTexts */
/** @typedef {{textColumn: number, meaningColumn: number, hasHeader: boolean}} WordListLayout */

export const MAX_WORD_LIST_ROW_COUNT = 2_000;
const MAX_COLUMN_COUNT = 8;

const TEXT_HEADER =
	/^(english|ingilizce(si)?|german|deutsch|almanca(si)?|en|de|words?|wort|kelime(ler)?|phrases?|ifade|term|front)( |$)/;
const MEANING_HEADER =
	/^(turkish|t[uü]rk[cç]e(si)?|türkisch|tr|meaning|anlami?|bedeutung|translation|übersetzung|çeviri(si)?|karşiliği|definition|back)( |$)/;
const TURKISH_SPELLING = /[çğışİÇĞŞ]|m[ae]k\b/g;
const FOREIGN_SPELLING = /[qwxäß]|th|ch|ck|sh|ee|oo|ou|ea|ie|ei|^(to|the|der|das) /gim;

const countMatches = (text, pattern) => text.match(pattern)?.length ?? 0;

/** Reports whether a row has several cells, unlike a title. */
function isTableRow({ cells }) {
	return cells.filter(Boolean).length > 1;
}

/** Returns the median number of cells. A longer row has the delimiter inside its text. */
function countColumns(rows) {
	const lengths = rows.filter(isTableRow).map(({ cells }) => cells.length);
	return lengths.sort((first, second) => first - second)[Math.floor((lengths.length - 1) / 2)] ?? 0;
}

function isHeader({ cells }) {
	const hasCell = (pattern) => cells.some((cell) => pattern.test(foldTypedText(cell)));
	return hasCell(TEXT_HEADER) && hasCell(MEANING_HEADER);
}

/** Returns the columns that hold text, and not only row numbers. */
function listTextColumns(rows) {
	return Array.from({ length: Math.min(countColumns(rows), MAX_COLUMN_COUNT) }, (_, index) => {
		const texts = rows.map(({ cells }) => cells[index] ?? "").filter(hasLetter);
		return { index, texts };
	}).filter(({ texts }) => texts.length > 0);
}

/** Takes the columns that `headerCells` name, or else the most Turkish one for the meaning. */
function guessColumns(columns, headerCells) {
	const findNamed = (candidates, pattern) =>
		candidates.find(({ index }) => pattern.test(foldTypedText(headerCells[index] ?? "")));
	const rateTurkish = ({ texts }) =>
		countMatches(texts.join("\n"), TURKISH_SPELLING) -
		countMatches(texts.join("\n"), FOREIGN_SPELLING);

	const meaning =
		findNamed(columns, MEANING_HEADER) ??
		columns.reduce(
			(best, column) => (rateTurkish(column) > rateTurkish(best) ? column : best),
			columns[1],
		);
	const others = columns.filter((column) => column !== meaning);
	const text = findNamed(others, TEXT_HEADER) ?? others[0];
	return { textColumn: text.index, meaningColumn: meaning.index };
}

/**
 * Parses a pasted list and guesses its layout.
 *
 * @param {string} text
 * @returns {{errorCode: "tooLong" | "noPairs"} | {rows: WordListRow[], layout: WordListLayout, columns: {index: number, example: string}[]}}
 */
export function readWordList(text) {
	const rows = parseWordList(text, { maxLineCount: MAX_WORD_LIST_ROW_COUNT + 1 });
	if (!rows) return { errorCode: "tooLong" };
	const firstRow = rows.find(isTableRow);
	if (!firstRow) return { errorCode: "noPairs" };

	const hasHeader = isHeader(firstRow);
	const dataRows = rows.filter((row) => !hasHeader || row !== firstRow);
	if (dataRows.length > MAX_WORD_LIST_ROW_COUNT) return { errorCode: "tooLong" };
	const columns = listTextColumns(dataRows.filter(isTableRow));
	if (columns.length < 2) return { errorCode: "noPairs" };

	return {
		rows,
		layout: { ...guessColumns(columns, hasHeader ? firstRow.cells : []), hasHeader },
		columns: columns.map(({ index, texts }) => ({ index, example: texts[0] })),
	};
}

/** Two phrases are duplicates when they have the same text and a sense in common. */
function listDuplicateKeys({ textTarget, explanation }) {
	const [text, meaning] = [textTarget, explanation].map(foldTypedText);
	return [meaning, ...listSenses(meaning)].map((sense) => `${text}=${sense}`);
}

function removeDuplicates(phrases, existingPhrases) {
	const knownKeys = new Set(existingPhrases.flatMap(listDuplicateKeys));
	const newPhrases = [];
	for (const phrase of phrases) {
		const keys = listDuplicateKeys(phrase);
		if (keys.some((key) => knownKeys.has(key))) continue;
		keys.forEach((key) => knownKeys.add(key));
		newPhrases.push(phrase);
	}
	return newPhrases;
}

/**
 * Sorts the rows of a list into new phrases, duplicates and bad rows.
 *
 * @param {WordListRow[]} rows
 * @param {WordListLayout} layout
 * @param {PhraseTexts[]} existingPhrases
 * @returns {{phrases: PhraseTexts[], duplicateCount: number, badRows: (WordListRow & {reason: "incomplete" | "tooLong" | "ambiguous"})[]}}
 */
export function collectPhrases(rows, { textColumn, meaningColumn, hasHeader }, existingPhrases) {
	const headerRow = hasHeader && rows.find(isTableRow);
	const dataRows = rows.filter((row) => row !== headerRow);
	const columnCount = countColumns(dataRows);
	const validPhrases = [];
	const badRows = [];

	for (const row of dataRows) {
		const texts = {
			textTarget: row.cells[textColumn] ?? "",
			explanation: row.cells[meaningColumn] ?? "",
		};
		const { value: phrase, error } = phraseSchema.validate(texts);
		if (error) {
			const reason = texts.textTarget && texts.explanation ? "tooLong" : "incomplete";
			badRows.push({ ...row, reason });
		} else if (row.cells.slice(columnCount).some(Boolean)) {
			badRows.push({ ...row, reason: "ambiguous" });
		} else {
			validPhrases.push(phrase);
		}
	}
	const phrases = removeDuplicates(validPhrases, existingPhrases);
	return { phrases, duplicateCount: validPhrases.length - phrases.length, badRows };
}
