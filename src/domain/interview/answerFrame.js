import { AppError } from "../appError";

/** @import { AnswerBlank, AnswerFrame, BlankValues, InterviewAnswer } from "../../../services/api/schema" */

/** The server's limit for an answer, in code points. */
export const MAX_ANSWER_LENGTH = 1500;
/** The limit for the learner's own words in one blank. */
export const MAX_BLANK_LENGTH = 150;

const BLANK_MARKER = "____";
const BLANK_PATTERN = /\{([^{}]+)\}/g;
// The translation of a choice can end in a remark such as "(woman)".
const TRAILING_REMARK_PATTERN = /\s*\([^)]*\)$/;

/**
 * @param {AnswerFrame} frame
 * @param {BlankValues} blankValues
 * @returns {AnswerBlank[]} In the order of the text.
 */
export function listOpenBlanks(frame, blankValues) {
	return [...frame.template.text.matchAll(BLANK_PATTERN)]
		.map(([, blankId]) => findBlank(frame, blankId))
		.filter(({ id }) => !blankValues[id]);
}

/**
 * Returns the text of the filled frame, or "" while a blank is open.
 *
 * @param {AnswerFrame} frame
 * @param {BlankValues} blankValues
 */
export function fillFrame(frame, blankValues) {
	if (listOpenBlanks(frame, blankValues).length > 0) return "";
	return replaceBlanks(frame, frame.template.text, ({ id }) => blankValues[id]);
}

/**
 * Returns the fields of the event that fills one blank, or opens it if `value` is empty.
 *
 * @param {AnswerFrame} frame
 * @param {BlankValues} previousValues
 * @param {{blankId: string, value: string}} change
 * @throws {AppError} `answer_too_long` if the text would exceed MAX_ANSWER_LENGTH.
 */
export function fillBlank(frame, previousValues, { blankId, value }) {
	const entries = Object.entries({ ...previousValues, [blankId]: value });
	const blankValues = Object.fromEntries(entries.filter(([, text]) => text));
	const answerText = fillFrame(frame, blankValues);
	if ([...answerText].length > MAX_ANSWER_LENGTH) {
		throw new AppError("answer_too_long", `answerText exceeds ${MAX_ANSWER_LENGTH} code points`);
	}
	return { answerText, blankValues };
}

/**
 * Returns the frame's text with each open blank as its label in square brackets.
 *
 * @param {AnswerFrame} frame
 * @param {BlankValues} blankValues
 * @param {"tr" | "en"} explainLang
 */
export function formatDraft(frame, blankValues, explainLang) {
	const getText = ({ id, label }) => blankValues[id] ?? `[${label[explainLang]}]`;
	return replaceBlanks(frame, frame.template.text, getText);
}

/**
 * Returns the meaning of the filled frame. The learner's own words stay as typed.
 *
 * @param {AnswerFrame} frame
 * @param {BlankValues} blankValues
 * @param {"tr" | "en"} explainLang
 * @returns {string} Empty when `explainLang` is the study language.
 */
export function translateFrame(frame, blankValues, explainLang) {
	return replaceBlanks(frame, frame.template[explainLang] ?? "", ({ id, choices }) => {
		const choice = choices.find(({ text }) => text === blankValues[id]);
		return choice?.[explainLang].replace(TRAILING_REMARK_PATTERN, "") ?? blankValues[id];
	});
}

/**
 * Reports whether `frame` no longer gives the answer's text, because the learner edited the text
 * or an editor the frame.
 *
 * @param {AnswerFrame} frame
 * @param {InterviewAnswer} answer
 */
export function hasCustomText(frame, { text, blankValues }) {
	return text !== "" && text !== fillFrame(frame, blankValues);
}

/**
 * Splits the frame at its spaces. A word holds a blank together with the punctuation around it.
 *
 * @param {AnswerFrame} frame
 * @returns {({text: string} | {blank: AnswerBlank})[][]}
 */
export function splitFrame(frame) {
	return frame.template.text.split(" ").map((word) =>
		word
			.split(BLANK_PATTERN)
			.map((text, index) => (index % 2 === 0 ? { text } : { blank: findBlank(frame, text) }))
			.filter(({ text }) => text !== ""),
	);
}

/**
 * Returns the sentence around a blank, with a line in the blank's position.
 *
 * @param {AnswerFrame} frame
 * @param {BlankValues} blankValues
 * @param {string} blankId
 * @returns {string} Empty for a blank that is a whole sentence.
 */
export function getBlankContext(frame, blankValues, blankId) {
	const text = replaceBlanks(frame, frame.template.text, ({ id, choices: [choice] }) => {
		const endMark = choice?.text.match(/[.!?]$/)?.[0] ?? "";
		return id === blankId ? BLANK_MARKER + endMark : (blankValues[id] ?? `…${endMark}`);
	});
	const sentence = text
		.match(/\S.*?(?:[.!?]\S*(?= )|$)/g)
		.find((part) => part.includes(BLANK_MARKER));
	return /\p{L}/u.test(sentence) ? sentence.replace("….", "…") : "";
}

function findBlank({ blanks }, blankId) {
	return blanks.find(({ id }) => id === blankId);
}

function replaceBlanks(frame, template, getText) {
	return template.replace(BLANK_PATTERN, (_, blankId) => getText(findBlank(frame, blankId)));
}
