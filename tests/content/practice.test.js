import { gradeResponse } from "../../src/domain/grading";
import { listSenses } from "../../src/domain/meanings";
import { EXPLAIN_LANGS, STUDY_LANGS } from "../../src/domain/options";
import { createCardPool } from "../../src/domain/practice/cardPool";
import { buildCardQuestion } from "../../src/domain/practice/cardQuestions";
import { getTranslatedField } from "../../src/domain/text";
import { createSeededRandom } from "../support/seededRandom";
import { readCardsByCourse } from "./seedCards";

const STAGE_INTERVALS = [1, 3, 8, 22];

/** Returns a function that lists the `cards` with the text, or a meaning, of a card. */
function indexEquivalents(cards) {
	const listKeys = (card) => [
		card.textTarget,
		card.explanationEn,
		...(card.speaker ? [card.explanationTr] : listSenses(card.explanationTr)).map(
			(sense) => `tr ${sense}`,
		),
	];
	const cardsByKey = new Map();
	for (const card of cards) {
		for (const key of listKeys(card)) cardsByKey.set(key, [...(cardsByKey.get(key) ?? []), card]);
	}
	return (card) => listKeys(card).flatMap((key) => cardsByKey.get(key));
}

describe.each(STUDY_LANGS)("the exercises generated from every %s item", (studyLang) => {
	const random = createSeededRandom(studyLang);
	// A learner who has only one course gets the most closely related distractors.
	const cases = Object.values(readCardsByCourse(studyLang)).flatMap((lessons) => {
		const cards = lessons.flat();
		const pool = createCardPool(cards, studyLang);
		const listEquivalents = indexEquivalents(cards);
		return cards.flatMap((card) =>
			STAGE_INTERVALS.map((intervalDays) => {
				const explainLang = EXPLAIN_LANGS[Math.floor(random() * EXPLAIN_LANGS.length)];
				const context = { pool, explainLang, hasSound: () => true, random };
				const question = buildCardQuestion(Object.assign(card, { intervalDays }), context);
				return { ...question, card, explainLang, equivalents: listEquivalents(card) };
			}),
		);
	});
	const choiceCases = cases.filter(({ task }) =>
		["pickText", "pickMeaning", "listen"].includes(task),
	);

	function listFaults(selectedCases, isFaulty) {
		return selectedCases.filter(isFaulty).map(({ card, task }) => `${card.itemId}: ${task}`);
	}

	it("exist at every stage", () => {
		expect(listFaults(cases, ({ exercise }) => !exercise)).toEqual([]);
	});

	it("have an answer that the grader accepts", () => {
		const isRejected = ({ exercise }) => !gradeResponse(exercise, exercise.answer).isCorrect;
		expect(listFaults(cases, isRejected)).toEqual([]);
	});

	it("offer four different choices", () => {
		const hasTooFew = ({ exercise }) => new Set(exercise.options).size !== 4;
		expect(listFaults(choiceCases, hasTooFew)).toEqual([]);
	});

	it("offer no distractor that any card of the course makes right", () => {
		function hasSecondAnswer({ task, equivalents, exercise, explainLang }) {
			const getOption = (other) =>
				task === "pickText"
					? other.textTarget
					: getTranslatedField(other, "explanation", explainLang);
			const distractors = exercise.options.filter((option) => option !== exercise.answer);
			return equivalents.some((other) => distractors.includes(getOption(other)));
		}
		expect(listFaults(choiceCases, hasSecondAnswer)).toEqual([]);
	});

	it("never show the word of a gap", () => {
		function showsAnswer({ task, textTarget, exercise, explainLang }) {
			if (task !== "gap") return false;
			const words = `${textTarget} ${exercise.instruction[explainLang]}`.split(/[\s.,!?"]+/);
			return words.includes(exercise.answer);
		}
		expect(listFaults(cases, showsAnswer)).toEqual([]);
	});

	it("can be overruled unless they list their choices", () => {
		const isUnfair = ({ exercise, canOverrule }) =>
			["fill_in", "word_order"].includes(exercise.format) && !canOverrule;
		expect(listFaults(cases, isUnfair)).toEqual([]);
	});

	it("never have the learner produce a partner's line", () => {
		const isProduced = ({ card, task }) => card.speaker === "partner" && task !== "listen";
		expect(listFaults(cases, isProduced)).toEqual([]);
	});
});
