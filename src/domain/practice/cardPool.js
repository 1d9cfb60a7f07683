import { isChosenCard } from "../cardGroups";
import { getLessonId } from "../contentIds";
import { listSenses, shareSense } from "../meanings";
import { sampleValues, takeMatches } from "../sample";
import { foldTypedText } from "../text";
import { parseNoun } from "./germanNouns";

/** @import { CardEntry } from "../cardEntries" */
/** @typedef {{words: CardEntry[], lines: CardEntry[]}} CardPool */

const DISTRACTOR_COUNT = 3;
const CANDIDATE_COUNT = 24;
const MIN_OWN_LINE_WORD_COUNT = 4;
// Turkish adds suffixes to a root, so the first letters of a word stand for its meaning.
const STEM_LENGTH = 4;
const MAX_SENTENCE_OVERLAP = 1 / 3;
const FUNCTION_WORDS = new Set(
	"a an the to of der die das sich bir ve etmek olmak yapmak".split(" "),
);

const stemsByCard = new WeakMap();

/**
 * Sorts the learner's cards of one language into the sources of distractors and synonyms.
 *
 * @param {CardEntry[]} cards
 * @param {string} studyLang
 * @returns {CardPool}
 */
export function createCardPool(cards, studyLang) {
	const pool = { words: [], lines: [] };
	for (const card of cards) {
		if (card.studyLang === studyLang) pool[isLine(card) ? "lines" : "words"].push(card);
	}
	return pool;
}

/**
 * Reports whether `card` holds a sentence and not a word or a set phrase.
 *
 * @param {CardEntry} card
 */
export function isLine({ speaker, isOwn, textTarget }) {
	return isOwn ? textTarget.split(" ").length >= MIN_OWN_LINE_WORD_COUNT : Boolean(speaker);
}

/**
 * Reports whether a sense of the word is a Turkish infinitive.
 *
 * @param {CardEntry} card
 */
export function isVerb({ explanationTr }) {
	return /m[ae]k($|[,;]| \()/.test(explanationTr);
}

/**
 * Returns up to three cards that look like `card` and share a meaning with neither it nor each other.
 *
 * @param {CardEntry} card
 * @param {CardPool} pool
 * @param {() => number} random
 */
export function selectDistractors(card, pool, random) {
	const peers = isLine(card) ? pool.lines : pool.words;
	const candidates = [
		...sortByDistance(card, listOtherTurns(card, pool)),
		...sortByDistance(card, takeMatches(sampleValues(peers, random), CANDIDATE_COUNT)),
	];
	return takeMatches(candidates, DISTRACTOR_COUNT, (candidate, chosen) =>
		[card, ...chosen].every((other) => !mayShareMeaning(candidate, other)),
	);
}

/**
 * Returns the learner's other words that have a sense of `card`.
 *
 * @param {CardEntry} card
 * @param {CardPool} pool
 */
export function listSynonyms(card, pool) {
	// The substring search spares `shareSense` nearly all of the words.
	const candidates = listSenses(card.explanationTr).flatMap((sense) =>
		pool.words.filter(
			(other) => other.explanationTr.includes(sense) || other.explanationEn === card.explanationEn,
		),
	);
	return candidates.filter(
		(other) => other.textTarget !== card.textTarget && shareSense(other, card),
	);
}

/**
 * Returns those of `cards` that come from the lesson of `card`.
 *
 * @param {CardEntry[]} cards
 * @param {CardEntry} card
 */
export function filterByLesson(cards, card) {
	const prefix = `${getLessonId(card.itemId)}.`;
	return cards.filter(({ itemId }) => itemId.startsWith(prefix));
}

/** One speaker's turns in a dialogue share their topic, so no key word gives the answer away. */
function listOtherTurns(card, pool) {
	if (!card.speaker || isChosenCard(card)) return [];
	return filterByLesson(pool.lines, card).filter(({ speaker }) => speaker === card.speaker);
}

function sortByDistance(card, others) {
	return others
		.map((other) => ({ other, distance: measureDistance(card, other) }))
		.sort((first, second) => first.distance - second.distance)
		.map(({ other }) => other);
}

/** Another speaker outweighs another word class or sentence type, which outweighs any length. */
function measureDistance(card, other) {
	const speakerDistance = card.speaker === other.speaker ? 0 : 2;
	const classDistance = getTextClass(card) === getTextClass(other) ? 0 : 1;
	const lengths = [card.textTarget.length, other.textTarget.length];
	return speakerDistance + classDistance + 1 - Math.min(...lengths) / Math.max(...lengths);
}

function getTextClass(card) {
	if (isLine(card)) return card.textTarget.endsWith("?") ? "question" : "statement";
	if (parseNoun(card)) return "noun";
	return isVerb(card) ? "verb" : "other";
}

/** Errs towards true: two words must have no stem in common, and two lines only a few. */
function mayShareMeaning(firstCard, secondCard) {
	const [first, second] = [getStems(firstCard), getStems(secondCard)];
	const maxOverlap = isLine(firstCard) ? MAX_SENTENCE_OVERLAP : 0;
	return (
		measureOverlap(first.text, second.text) > maxOverlap ||
		measureOverlap(first.turkish, second.turkish) > maxOverlap ||
		// An English word is explained by a sentence, which may name the other word.
		measureOverlap(first.text, second.english) > maxOverlap ||
		measureOverlap(first.english, second.text) > maxOverlap ||
		measureOverlap(first.english, second.english) > MAX_SENTENCE_OVERLAP ||
		shareSense(firstCard, secondCard)
	);
}

/** Returns the share of the shorter list that the other has too. */
function measureOverlap(firstStems, secondStems) {
	const sharedCount = firstStems.filter((stem) => secondStems.includes(stem)).length;
	return sharedCount / Math.min(firstStems.length, secondStems.length);
}

function getStems(card) {
	if (!stemsByCard.has(card)) {
		stemsByCard.set(card, {
			text: listStems(card.textTarget),
			turkish: listStems(card.explanationTr),
			english: listStems(card.explanationEn),
		});
	}
	return stemsByCard.get(card);
}

function listStems(text) {
	const words = foldTypedText(text)
		.split(/[ .,;:!?()"-]+/)
		.filter(Boolean);
	const contentWords = words.filter((word) => !FUNCTION_WORDS.has(word));
	const stems = (contentWords.length > 0 ? contentWords : words).map((word) =>
		word.slice(0, STEM_LENGTH),
	);
	return [...new Set(stems)];
}
