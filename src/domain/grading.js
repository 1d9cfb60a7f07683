import { foldTypedText } from "./text";

/** @import { Exercise } from "../../services/api/schema" */

const UMLAUT_DIGRAPHS = { ä: "ae", ö: "oe", ü: "ue" };
const SENTENCE_START_GAP = /(^|[.!?:–—])[\s"„“]*___/;

/**
 * Grades a response: the chosen option, the typed text, or the tiles joined by spaces. There is no
 * edit-distance tolerance, because one letter is often the point of the exercise.
 *
 * @param {Exercise} exercise
 * @param {string} response
 * @param {string} [prompt] The text around the gap.
 * @returns {{isCorrect: boolean, standardSpelling?: string}} `standardSpelling` is set when a
 *   correct response spells an umlaut or ß in another way, or lacks a capital in mid-sentence.
 */
export function gradeResponse(exercise, response, prompt = "") {
	if (isChoiceExercise(exercise)) return { isCorrect: response === exercise.answer };

	const match = [exercise.answer, ...(exercise.acceptedAnswers ?? [])].find(
		(answer) => normalizeAnswer(answer) === normalizeAnswer(response),
	);
	if (match === undefined) return { isCorrect: false };

	const isStandard =
		extractGermanLetters(match) === extractGermanLetters(response) &&
		!lacksCapital(match, response, SENTENCE_START_GAP.test(prompt));
	return isStandard ? { isCorrect: true } : { isCorrect: true, standardSpelling: match };
}

function isChoiceExercise({ format }) {
	return format === "multiple_choice" || format === "listen_and_pick";
}

function normalizeAnswer(text) {
	return splitWords(foldTypedText(text))
		.join(" ")
		.replace(/[äöü]/g, (umlaut) => UMLAUT_DIGRAPHS[umlaut]);
}

/** Splits at spaces and sentence punctuation. A separator inside a number, as in 3,50, stays. */
function splitWords(text) {
	return text.split(/[\s!?;]|[.,:](?!\d)/).filter(Boolean);
}

function extractGermanLetters(text) {
	return text.toLowerCase().replace(/[^äöüß]/g, "");
}

function lacksCapital(answer, response, startsSentence) {
	const responseWords = splitWords(response);
	return splitWords(answer).some(
		(word, index) =>
			(index > 0 || !startsSentence) && isCapitalized(word) && !isCapitalized(responseWords[index]),
	);
}

function isCapitalized(word) {
	return /^\p{Lu}/u.test(word);
}
