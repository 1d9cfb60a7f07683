import { getStudyLang } from "./contentIds";
import { splitParagraphs } from "./paragraphs";
import { getTranslatedField } from "./text";
import { highlightRanges, listTokens } from "./textSegments";

/** @import { Item } from "../../services/api/schema" */

// A quotation, or what follows a colon or an arrow up to the end of its clause.
const EXAMPLE = /"[^"]+"|„[^“]+“|[:→] [^"„:;()→]+?(?=[.?!;]| ["„(→]|$)/g;
const GLOSS_PREFIX = /\bmeans? $/;
const FORM_SEPARATOR = /[+(".:;]| (ve|veya|ile|ama|ya|or|but|and) /;
const TURKISH_LETTER = /[çğışâîÇĞİŞ]/;
const GRAMMAR_TERM =
	/^(artikel|form|modal|normal|umlaut|partizip|perfekt|präsens|präteritum|ii|(akkusa|da|geni|infini|konjunk|nomina)tiv)$/;
// The words of a study language that an explanation language has too.
const HOMOGRAPHS = {
	tr: { en: /^(a|an|at|e|film|her|i|in|not|o|on|say|son)$/, de: /^(an|da|her|i)$/ },
	en: { de: /^(a|also|am|an|her|i|in|man|so|was|will)$/ },
};

/**
 * Splits the explanation of a grammar card into short paragraphs, and highlights the forms of the
 * study language in them. The text has no markup, so a word counts as a form when the lesson's
 * study text has it, or when both translations of the explanation do.
 *
 * @param {Item} card
 * @param {Item[]} lessonItems The items of the card's lesson, if the device has them.
 * @param {"tr" | "en"} explainLang
 * @returns {import("./textSegments").TextSegment[][]}
 */
export function formatGrammarText(card, lessonItems, explainLang) {
	const findForms =
		explainLang === getStudyLang(card.id)
			? createEnglishFormFinder(card)
			: createForeignFormFinder(card, lessonItems, explainLang);
	return splitParagraphs(getTranslatedField(card, "explanation", explainLang)).map((paragraph) =>
		highlightRanges(paragraph, findForms(paragraph)),
	);
}

function createForeignFormFinder(card, lessonItems, explainLang) {
	const otherExplanation = explainLang === "tr" ? card.explanationEn : card.explanationTr;
	const isInStudyText = createWordTest([otherExplanation, ...lessonItems.flatMap(listStudyTexts)]);
	const isInTranslations = createWordTest(
		lessonItems
			.filter(({ type }) => type === "word" || type === "sentence")
			.map((item) => getTranslatedField(item, "explanation", explainLang)),
	);
	const patterns = [HOMOGRAPHS[explainLang][getStudyLang(card.id)], GRAMMAR_TERM, TURKISH_LETTER];
	const isStudyWord = (token) => isInStudyText(token) && !TURKISH_LETTER.test(token.text);
	const isExplanationWord = (token) =>
		isInTranslations(token) || patterns.some((pattern) => pattern.test(token.text.toLowerCase()));

	return (text) => {
		const tokens = listTokens(text).map((token) =>
			isStudyWord(token) ? token : removeSuffix(token),
		);
		const exampleTokens = listExamples(text, tokens)
			.filter(({ words }) => words.every((word) => isStudyWord(word) || !isExplanationWord(word)))
			.filter(({ words }) => isMajority(words, isStudyWord))
			.flatMap(({ words }) => words);
		const isForm = (token) =>
			token !== undefined &&
			isStudyWord(token) &&
			(!isExplanationWord(token) || exampleTokens.includes(token));
		const isBetweenForms = (token, index) =>
			(isStudyWord(token) || exampleTokens.includes(token)) &&
			isForm(tokens[index - 1]) &&
			isForm(tokens[index + 1]) &&
			!FORM_SEPARATOR.test(text.slice(tokens[index - 1].end, tokens[index + 1].start));
		return tokens.filter((token, index) => isForm(token) || isBetweenForms(token, index));
	};
}

/** In English about English, only quotations, affixes and the Turkish text's phrases are forms. */
function createEnglishFormFinder({ explanationTr }) {
	const isInTurkishText = createWordTest([explanationTr]);
	return (text) => {
		const tokens = listTokens(text);
		const exampleTokens = listExamples(text, tokens)
			.filter(({ isQuotation, words }) => isQuotation || isMajority(words, isInTurkishText))
			.flatMap(({ words }) => words);
		const isAffix = ({ start }) => text.startsWith(" -", start - 1);
		const isSharedPair = (first, second) =>
			Boolean(first && second) &&
			[first, second].every(isInTurkishText) &&
			second.start === first.end + 1 &&
			explanationTr.includes(text.slice(first.start, second.end));
		return tokens.filter(
			(token, index) =>
				exampleTokens.includes(token) ||
				isAffix(token) ||
				isSharedPair(tokens[index - 1], token) ||
				isSharedPair(token, tokens[index + 1]),
		);
	};
}

function listExamples(text, tokens) {
	return [...text.matchAll(EXAMPLE)]
		.filter(({ index }) => !GLOSS_PREFIX.test(text.slice(0, index)))
		.map(({ 0: example, index }) => ({
			isQuotation: example.startsWith('"'),
			words: tokens.filter(({ start }) => start >= index && start < index + example.length),
		}));
}

function listStudyTexts({ textTarget, plural, forms, grammar, exercise }) {
	if (grammar) return grammar.examples.map(({ text }) => text);
	if (exercise) return [exercise.answer, exercise.audioText].concat(exercise.options);
	return [textTarget, plural, forms];
}

/** Returns a function that reports whether one of `texts` contains a token, in any letter case. */
function createWordTest(texts) {
	const tokens = listTokens(texts.join(" "));
	const words = new Set(
		[...tokens, ...tokens.map(removeSuffix)].map(({ text }) => text.toLowerCase()),
	);
	return ({ text }) => words.has(text.toLowerCase());
}

function isMajority(values, predicate) {
	return values.filter(predicate).length > values.length / 2;
}

/** Turkish joins its endings to a foreign word with an apostrophe: "weil'dan". */
function removeSuffix({ text, start }) {
	const stem = text.replace(/['’][^'’]*$/, "");
	return { text: stem, start, end: start + stem.length };
}
