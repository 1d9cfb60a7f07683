import { parseGapChoices } from "../../src/domain/gaps";
import { gradeResponse } from "../../src/domain/grading";
import { formatGrammarText } from "../../src/domain/grammarText";
import { listExercises } from "../../src/domain/lessonItems";
import {
	findStudyStepIndex,
	listSpeakingTurns,
	listStudySteps,
} from "../../src/domain/lessonSteps";
import { EXPLAIN_LANGS, STUDY_LANGS } from "../../src/domain/options";
import { matchSpeech } from "../../src/domain/speechMatch";
import { getTranslatedField } from "../../src/domain/text";
import { findWordExample } from "../../src/domain/wordExamples";
import { formatSentence } from "../../src/domain/wordOrder";
import { readLessons } from "./seedLessons";

const joinSegments = (segments) => segments.map(({ text }) => text).join("");
const listIds = (records) => records.map(({ id }) => id);

describe.each(STUDY_LANGS)("%s lessons", (studyLang) => {
	const lessons = readLessons(studyLang);
	const exercises = lessons.flatMap(listExercises);

	/** Returns the ids of the items of `type` for which `isFaulty(item, lesson)` holds. */
	function listFaultyIds(type, isFaulty) {
		return lessons.flatMap((lesson) =>
			listIds(lesson.items.filter((item) => item.type === type && isFaulty(item, lesson))),
		);
	}

	describe("steps", () => {
		it("are never more than four passive ones in a row", () => {
			const hasFivePassiveSteps = (lesson) =>
				listStudySteps(lesson)
					.map(({ kind }) => (kind === "warmUp" ? "A" : "P"))
					.join("")
					.includes("PPPPP");
			expect(listIds(lessons.filter(hasFivePassiveSteps))).toEqual([]);
		});

		it("number at most 25, the most items that a lesson has, with warm-ups and speaking", () => {
			const isLonger = (lesson) =>
				[listStudySteps, listExercises, listSpeakingTurns].flatMap((list) => list(lesson)).length >
				25;
			expect(listIds(lessons.filter(isLonger))).toEqual([]);
		});

		it("include at least two speaking turns", () => {
			expect(listIds(lessons.filter((lesson) => listSpeakingTurns(lesson).length < 2))).toEqual([]);
		});

		it.each(["word", "sentence", "grammar"])("resume with the %s at the saved index", (type) => {
			const isSkipped = (item, lesson) => {
				const steps = listStudySteps(lesson);
				const step = steps[findStudyStepIndex(lesson, steps, lesson.items.indexOf(item))];
				return !step.items.includes(item);
			};
			expect(listFaultyIds(type, isSkipped)).toEqual([]);
		});
	});

	it("have a sentence for 97% of the words without a picture", () => {
		const wordIds = listFaultyIds("word", (word) => !word.imageUrl);
		const idsWithoutSentence = listFaultyIds(
			"word",
			(word, lesson) => !word.imageUrl && !findWordExample(lesson, word),
		);
		expect(idsWithoutSentence.length / wordIds.length).toBeLessThan(0.03);
	});

	it("have lines that are fully heard in a transcript without case and punctuation", () => {
		const isMissed = ({ textTarget }) => {
			const transcript = textTarget.toLowerCase().replace(/[.,;:?!"„“-]/g, " ");
			return !matchSpeech(textTarget, transcript, studyLang).isComplete;
		};
		expect(listFaultyIds("sentence", isMissed)).toEqual([]);
	});

	describe("gaps", () => {
		it("offer chips whenever the prompt lists the answer among its choices", () => {
			const listsAnswer = ({ textTarget, exercise }) =>
				exercise.format === "fill_in" &&
				textTarget.includes("/") &&
				textTarget
					.toLowerCase()
					.split(/ ?[(/)] ?/)
					.includes(exercise.answer.toLowerCase());
			const gaps = exercises.filter(listsAnswer);
			expect(gaps.length).toBeGreaterThan(100);
			expect(listIds(gaps.filter((gap) => !parseGapChoices(gap)))).toEqual([]);
		});

		it("offer a right and a wrong chip", () => {
			const isFaulty = (gap) => {
				const grades = parseGapChoices(gap).choices.map(
					(choice) => gradeResponse(gap.exercise, choice, gap.textTarget).isCorrect,
				);
				return !grades.includes(true) || !grades.includes(false);
			};
			expect(listIds(exercises.filter(parseGapChoices).filter(isFaulty))).toEqual([]);
		});
	});

	describe("written word orders", () => {
		const wordOrders = exercises.filter(({ exercise }) => exercise.format === "word_order");
		const sentences = wordOrders.map((item) => formatSentence(item, studyLang));

		it("keep the words of the answer", () => {
			expect(sentences.map((sentence) => sentence.replace(/[,.?!]/g, "").toLowerCase())).toEqual(
				wordOrders.map(({ exercise }) => exercise.answer.toLowerCase()),
			);
		});

		it("start with a capital and end with one mark", () => {
			expect(sentences.filter((sentence) => !/^\p{Lu}.*\p{L}[.?!]$/u.test(sentence))).toEqual([]);
		});

		it("end a question with a question mark", () => {
			const question = /^(Where|How many|Would you|Do you|Can I|Wo|Wann|Warum|Wie viele) /;
			expect(sentences.filter((text) => question.test(text) && !text.endsWith("?"))).toEqual([]);
		});

		it("have a comma when they join two clauses", () => {
			const conjunction = /^Wenn | (dass|weil|wenn|ob|obwohl|falls|sondern) |n't it\?$/;
			expect(sentences.filter((text) => conjunction.test(text) && !text.includes(","))).toEqual([]);
		});
	});

	describe.each(EXPLAIN_LANGS)("explained in %s", (explainLang) => {
		const getExplanation = (item) => getTranslatedField(item, "explanation", explainLang);

		/** Returns the ids of the grammar cards for which `isFaulty(paragraphs, card)` holds. */
		function listFaultyCardIds(isFaulty) {
			return listFaultyIds("grammar", (card, { items }) =>
				isFaulty(formatGrammarText(card, items, explainLang), card),
			);
		}

		it("have no warm-up with two equal tiles", () => {
			const warmUps = lessons.flatMap(listStudySteps).filter(({ kind }) => kind === "warmUp");
			const hasEqualTiles = ({ items }) =>
				[getExplanation, ({ textTarget }) => textTarget].some(
					(getText) => new Set(items.map(getText)).size < items.length,
				);
			expect(warmUps.filter(hasEqualTiles).map(({ items }) => listIds(items))).toEqual([]);
		});

		it("lose no grammar text to the formatting", () => {
			const isChanged = (paragraphs, card) =>
				paragraphs.map(joinSegments).join(" ") !== getExplanation(card);
			expect(listFaultyCardIds(isChanged)).toEqual([]);
		});

		it("have grammar paragraphs of at most 300 characters", () => {
			const isLong = (paragraphs) =>
				paragraphs.some((segments) => joinSegments(segments).length > 300);
			expect(listFaultyCardIds(isLong)).toEqual([]);
		});

		it("highlight forms on 98% of the grammar cards", () => {
			const isPlain = (paragraphs) => !paragraphs.flat().some(({ isHighlighted }) => isHighlighted);
			expect(listFaultyCardIds(isPlain).length / lessons.length).toBeLessThan(0.02);
		});

		it("highlight no word of the grammar explanation itself", () => {
			const explanationWord =
				/(^| )(ve|ile|bir|fiil|isim|mastar|olur|gelir|denir|verb|noun|infinitive|participle)( |$)|[ğış]/;
			const isOverdone = (paragraphs) =>
				paragraphs
					.flat()
					.some(({ text, isHighlighted }) => isHighlighted && explanationWord.test(text));
			expect(listFaultyCardIds(isOverdone)).toEqual([]);
		});
	});
});
