import { getStudyLang } from "./contentIds";
import { fillGap } from "./gaps";
import { listDialogueLines, listExercises } from "./lessonItems";
import { highlightRanges, listTokens } from "./textSegments";
import { formatSentence } from "./wordOrder";

/** @import { Item, Lesson } from "../../services/api/schema" */

// Words of a dictionary form that change or vanish in a sentence.
const VARIABLE_WORDS = {
	en: /^(a|an|the|be|someone|something|someone's|one's|your|yourself|oneself)$/,
	de: /^(der|die|das|den|dem|ein|eine|einen|sich|sein|etwas|jemande[mn])$/,
};
const ENDINGS = {
	en: /^(e?s|e?d|ing|e?r|e?st|ly|'s)?$/,
	de: /^(e?(r|s?t)?(e[mnrs]?)?|n|s|e?test|e?tet|nen)$/,
};
const SEPARABLE_VERB =
	/^(ab|an|auf|aus|bei|ein|fest|her|hin|los|mit|nach|um|vor|weg|weiter|zurück|zusammen|zu)(.{4,}n)$/;

/**
 * Finds a sentence of `lesson` that uses `word`. It prefers the dialogue, which has audio, then
 * the grammar examples, and last the exercises.
 *
 * @param {Lesson} lesson
 * @param {Item} word
 * @returns {{sentence: Partial<Item>, segments: import("./textSegments").TextSegment[]} | undefined}
 */
export function findWordExample(lesson, word) {
	const studyLang = getStudyLang(lesson.id);
	const forms = listWordForms(word, studyLang);
	for (const sentence of listSentences(lesson, studyLang)) {
		const tokens = listTokens(sentence.textTarget);
		for (const parts of forms) {
			const matches = findFormTokens(tokens, parts, studyLang);
			if (matches.length > 0)
				return { sentence, segments: highlightRanges(sentence.textTarget, matches) };
		}
	}
	return undefined;
}

function listSentences(lesson, studyLang) {
	const examples = lesson.items
		.flatMap(({ grammar }) => grammar?.examples ?? [])
		.map(({ text, tr, en }) => ({ textTarget: text, explanationTr: tr, explanationEn: en }));
	const exerciseSentences = listExercises(lesson).map((item) => {
		const { audioUrl, isRecording, exercise } = item;
		if (exercise.audioText) return { textTarget: exercise.audioText, audioUrl, isRecording };
		const isWordOrder = exercise.format === "word_order";
		return { textTarget: isWordOrder ? formatSentence(item, studyLang) : fillGap(item) };
	});
	return [...listDialogueLines(lesson), ...examples, ...exerciseSentences].filter(
		({ textTarget }) => textTarget,
	);
}

/** Returns each form of `word` as the list of the words that a sentence must contain. */
function listWordForms({ textTarget, plural, forms }, studyLang) {
	const texts = [textTarget, plural, ...(forms?.split(",") ?? [])].filter(Boolean);
	if (studyLang === "de" && SEPARABLE_VERB.test(textTarget))
		texts.push(textTarget.replace(SEPARABLE_VERB, "$2 $1"));

	return texts.map((text) => {
		const parts = listTokens(text.replace(/^ (hat|ist) /, "")).map((token) => token.text);
		const fixedParts = parts.filter((part) => !VARIABLE_WORDS[studyLang].test(part));
		return fixedParts.length > 0 ? fixedParts : parts;
	});
}

/** Returns the tokens of all `parts`, as near as possible to the longest part, or else none. */
function findFormTokens(tokens, parts, studyLang) {
	const candidates = [...parts]
		.sort((first, second) => second.length - first.length)
		.map((part) => tokens.filter((token) => isInflection(token, part, studyLang)));
	if (candidates.some(({ length }) => length === 0)) return [];

	const getDistance = (token) => Math.abs(tokens.indexOf(token) - tokens.indexOf(candidates[0][0]));
	const matches = candidates.map((partTokens) =>
		partTokens.reduce((nearest, token) =>
			getDistance(token) < getDistance(nearest) ? token : nearest,
		),
	);
	const isMatch = (index) => matches.includes(tokens[index]);
	const isInnerWord = (token, index) =>
		VARIABLE_WORDS[studyLang].test(token.text) && isMatch(index - 1) && isMatch(index + 1);
	return tokens.filter((token, index) => isMatch(index) || isInnerWord(token, index));
}

function isInflection(token, baseForm, studyLang) {
	const [text, base] = [token.text.toLowerCase(), baseForm.toLowerCase()];
	if (text === base) return true;
	// With an ending, a short word is more often another word: "on", "only".
	if (base.length < 3) return false;
	return listStems(baseForm, studyLang).some(
		(stem) => text.startsWith(stem) && ENDINGS[studyLang].test(text.slice(stem.length)),
	);
}

function listStems(baseForm, studyLang) {
	const base = baseForm.toLowerCase();
	if (studyLang === "en")
		return [base, base.replace(/e$/, "ing"), base.replace(/y$/, "i"), base + base.at(-1)];
	const isNoun = base !== baseForm;
	const verbStem = base.replace(/e?n$/, "");
	return isNoun ? [base] : [base, verbStem, `ge${verbStem}`];
}
