import { foldTypedText } from "./text";

/** @import { Exercise } from "../../services/api/schema" */

const UMLAUT_DIGRAPHS = { ä: "ae", ö: "oe", ü: "ue" };

/**
 * Grades a response: the chosen option, the typed text, or the tiles joined by spaces. There is no
 * edit-distance tolerance, because one letter is often the point of the exercise.
 *
 * @param {Exercise} exercise
 * @param {string} response
 * @returns {{isCorrect: boolean, standardSpelling?: string}} `standardSpelling` is set when a
 *   correct response spells an umlaut or ß in another way.
 */
export function gradeResponse(exercise, response) {
	if (isChoiceExercise(exercise)) return { isCorrect: response === exercise.answer };

	const match = [exercise.answer, ...(exercise.acceptedAnswers ?? [])].find(
		(answer) => normalizeAnswer(answer) === normalizeAnswer(response),
	);
	if (match === undefined) return { isCorrect: false };
	if (extractGermanLetters(match) === extractGermanLetters(response)) return { isCorrect: true };
	return { isCorrect: true, standardSpelling: match };
}

function isChoiceExercise({ format }) {
	return format === "multiple_choice" || format === "listen_and_pick";
}

function normalizeAnswer(text) {
	return foldTypedText(text)
		.replace(/[äöü]/g, (umlaut) => UMLAUT_DIGRAPHS[umlaut])
		.replace(/[ .,!?]+$/, "");
}

function extractGermanLetters(text) {
	return text.toLowerCase().replace(/[^äöüß]/g, "");
}
