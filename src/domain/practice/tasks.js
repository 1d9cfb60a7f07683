import { maskWords } from "../hints";
import { sampleValues } from "../sample";
import { getTranslatedField } from "../text";
import { filterByLesson, isLine, isVerb, listSynonyms, selectDistractors } from "./cardPool";
import { ARTICLES, hasSingleArticle, parseNoun } from "./germanNouns";

/** @import { CardEntry } from "../cardEntries" */

/**
 * @typedef {object} TaskContext
 * @property {import("./cardPool").CardPool} pool
 * @property {"tr" | "en"} explainLang
 * @property {(card: CardEntry) => boolean} hasSound Whether the card can be heard without a connection.
 * @property {() => number} random
 */

const MIN_DISTRACTOR_COUNT = 2;
const MIN_TILE_COUNT = 4;
const MAX_TILE_COUNT = 12;
const MIN_GAP_LENGTH = 4;
const WORD = /[\p{L}\d'’-]+/gu;

/**
 * The ways to ask a card. Each returns the fields of an exercise item, or null if it does not suit
 * the card.
 *
 * @type {Record<string, (card: CardEntry, context: TaskContext) => object | null>}
 */
export const TASK_BUILDERS = {
	pickText: buildTextChoice,
	pickMeaning: buildMeaningChoice,
	listen: buildListeningChoice,
	article: buildArticleChoice,
	order: buildWordOrder,
	plural: buildPluralGap,
	gap: buildLineGap,
	type: buildTypedText,
};

function buildTextChoice(card, context) {
	const exercise = buildChoice(card, context, ({ textTarget }) => textTarget);
	return (
		exercise && {
			textTarget: getMeaning(card, context),
			imageUrl: card.imageUrl,
			exercise: { ...exercise, promptLanguage: context.explainLang },
		}
	);
}

function buildMeaningChoice(card, context) {
	const exercise = buildChoice(card, context, (option) => getMeaning(option, context));
	return (
		exercise && {
			textTarget: card.textTarget,
			exercise: { ...exercise, optionLanguage: context.explainLang },
		}
	);
}

function buildListeningChoice(card, context) {
	const item = context.hasSound(card) ? buildMeaningChoice(card, context) : null;
	return (
		item && {
			silentFields: { ...item, task: "pickMeaning" },
			textTarget: "",
			audioUrl: card.audioUrl,
			isRecording: card.isRecording,
			exercise: { ...item.exercise, format: "listen_and_pick", audioText: card.textTarget },
		}
	);
}

function buildChoice(card, { pool, random }, getOptionText) {
	const distractors = selectDistractors(card, pool, random);
	if (distractors.length < MIN_DISTRACTOR_COUNT) return null;
	const options = [card, ...distractors].map(getOptionText);
	return { format: "multiple_choice", options, answer: options[0] };
}

/** The meaning tells "der See" from "die See". */
function buildArticleChoice(card) {
	if (!hasSingleArticle(card)) return null;
	const { article, noun } = parseNoun(card);
	return {
		textTarget: `___ ${noun}`,
		imageUrl: card.imageUrl,
		exercise: {
			format: "multiple_choice",
			options: ARTICLES,
			answer: article,
			instruction: describeMeaning(card),
		},
	};
}

/** Tiles keep their capitals and punctuation, which rules out most other valid orders. */
function buildWordOrder(card) {
	const tiles = card.textTarget.split(" ");
	if (!isLine(card) || tiles.length < MIN_TILE_COUNT || tiles.length > MAX_TILE_COUNT) return null;
	const answer = card.textTarget;
	return {
		textTarget: "",
		explanationTr: card.explanationTr,
		explanationEn: card.explanationEn,
		canOverrule: true,
		exercise: { format: "word_order", options: tiles, answer, sentence: answer },
	};
}

/** Some nouns have a second plural that no lesson teaches, so the learner may overrule. */
function buildPluralGap(card) {
	if (!parseNoun(card) || !card.plural?.startsWith("die ")) return null;
	return {
		textTarget: `${card.textTarget} → die ___`,
		canOverrule: true,
		exercise: buildFillIn([card.plural.slice("die ".length), card.plural], describeMeaning(card)),
	};
}

/** Leaves out a word that the line's lesson teaches, or else its longest word that is no name. */
function buildLineGap(card, context) {
	if (!isLine(card)) return null;
	const { pool, random } = context;
	const lessonWords = filterByLesson(pool.words, card);
	const gaps = listGaps(card.textTarget, getMeaning(card, context)).map((gap) => ({
		...gap,
		wordCard: lessonWords.find((wordCard) => getBareWord(wordCard) === gap.word),
	}));
	const [taughtGap] = sampleValues(
		gaps.filter(({ wordCard }) => wordCard),
		random,
	);
	const gap = taughtGap ?? gaps.find(({ word }) => word === word.toLowerCase());
	if (!gap) return null;

	const synonyms = gap.wordCard ? listSynonyms(gap.wordCard, pool).map(getBareWord) : [];
	return {
		textTarget: gap.prompt,
		canOverrule: true,
		exercise: buildFillIn([gap.word, ...synonyms], describeMeaning(card)),
	};
}

/** Returns a gap for each word that neither the rest of `line` nor `cue` shows, longest first. */
function listGaps(line, cue) {
	const words = `${line} ${cue}`.toLowerCase().match(WORD);
	const isUnique = (word) => words.indexOf(word) === words.lastIndexOf(word);
	return [...line.matchAll(WORD)]
		.filter(([word]) => /^\p{L}+$/u.test(word) && word.length >= MIN_GAP_LENGTH)
		.filter(([word]) => isUnique(word.toLowerCase()))
		.map(({ 0: word, index }) => ({
			word,
			prompt: line.slice(0, index) + maskWords(word) + line.slice(index + word.length),
		}))
		.sort((first, second) => second.word.length - first.word.length);
}

function buildTypedText(card, context) {
	const answers = [card, ...listSynonyms(card, context.pool)].flatMap(listTypedForms);
	const hint = maskWords(card.textTarget);
	return {
		textTarget: getMeaning(card, context),
		canOverrule: true,
		exercise: {
			...buildFillIn(answers, { tr: hint, en: hint }),
			promptLanguage: context.explainLang,
		},
	};
}

/** A German noun is also right without its article, and an English verb with "to". */
function listTypedForms(card) {
	const isEnglishVerb = card.studyLang === "en" && isVerb(card);
	return [card.textTarget, isEnglishVerb ? `to ${card.textTarget}` : getBareWord(card)];
}

function buildFillIn(answers, instruction) {
	const [answer, ...acceptedAnswers] = new Set(answers);
	return { format: "fill_in", options: [], answer, acceptedAnswers, instruction };
}

function getBareWord(card) {
	return parseNoun(card)?.noun ?? card.textTarget;
}

function getMeaning(card, { explainLang }) {
	return getTranslatedField(card, "explanation", explainLang);
}

function describeMeaning({ explanationTr, explanationEn }) {
	return { tr: explanationTr, en: explanationEn };
}
