import { gradeResponse } from "../grading";
import { ROUND_SIZE } from "../practiceQueue";
import { sampleValues, takeMatches } from "../sample";

/** @import { PracticeQuestion } from "./cardQuestions" */
/** @typedef {{topic: string, text: string, answer: string, acceptedAnswers?: string[], clip: number}} DictationSentence */

export const DICTATION_TOPICS = ["cabin", "price", "time", "name"];

/** Each reads a typed value as a number, or as NaN. */
const PARSERS_BY_TOPIC = { cabin: parseCabinNumber, price: parseCents, time: parseDayMinutes };

/**
 * Draws a round on `topic`, or with a similar share of every topic when it is undefined.
 *
 * @param {DictationSentence[]} sentences
 * @param {{topic?: string, random: () => number}} options
 * @returns {PracticeQuestion[]}
 */
export function buildDictationRound(sentences, { topic, random }) {
	const topics = topic ? [topic] : DICTATION_TOPICS;
	const topicLimit = Math.ceil(ROUND_SIZE / topics.length);
	const hasRoom = (sentence, drawn) =>
		topics.includes(sentence.topic) &&
		drawn.filter((other) => other.topic === sentence.topic).length < topicLimit;
	return takeMatches(sampleValues(sentences, random), ROUND_SIZE, hasRoom).map(toQuestion);
}

/**
 * Grades a dictation by its value, in whatever notation it is typed.
 *
 * @param {import("../../../services/api/schema").Exercise & {topic: string}} exercise
 * @param {string} response
 */
export function gradeDictation(exercise, response) {
	if (exercise.topic === "name") {
		return { isCorrect: gradeResponse(exercise, response.replace(/[\s.,-]/g, "")).isCorrect };
	}
	const parseValue = PARSERS_BY_TOPIC[exercise.topic];
	const answers = [exercise.answer, ...exercise.acceptedAnswers];
	return { isCorrect: answers.some((answer) => parseValue(answer) === parseValue(response)) };
}

function toQuestion({ topic, text, answer, acceptedAnswers = [], clip }) {
	return {
		task: topic,
		clip,
		textTarget: "",
		explanationTr: text,
		explanationEn: text,
		exercise: { format: "fill_in", options: [], topic, answer, acceptedAnswers },
	};
}

function listDigitGroups(text) {
	return text.match(/\d+/g) ?? [];
}

function parseCabinNumber(text) {
	return parseInt(listDigitGroups(text).join(""), 10);
}

/** Reads 12,50, 12.5, €12.50, 12 euro 50, 30,- and, below one unit, .85 or 85 cents. */
function parseCents(text) {
	const groups = listDigitGroups(text);
	if (groups.length === 1 && /\d\s*[c¢]/i.test(text)) return Number(groups[0]);

	const [units, cents = "0", ...rest] = /^\D*[.,]\d/.test(text) ? ["0", ...groups] : groups;
	if (cents.length > 2 || rest.length > 0) return NaN;
	const isDecimal = /[.,]\d/.test(text);
	return Number(units) * 100 + Number(isDecimal ? cents.padEnd(2, "0") : cents);
}

/** Reads 7:30, 7.30, 7,30, 0730, 7 and 7:30 pm. */
function parseDayMinutes(text) {
	const match = /^(\d{1,2}?) ?([0-5]\d)?$/.exec(listDigitGroups(text).join(" "));
	if (!match) return NaN;
	const [hours, minutes] = [Number(match[1]), Number(match[2] ?? 0)];
	const [, period] = /([ap])\.?m\b/.exec(text.toLowerCase()) ?? [];
	const dayHours = period ? (hours % 12) + { a: 0, p: 12 }[period] : hours;
	return dayHours * 60 + minutes;
}
