import { CARD_GROUPS, groupCards, isChosenCard } from "./cardGroups";
import { getLessonId } from "./contentIds";
import { addDays } from "./dates";
import { isDue } from "./reviewSchedule";

/** @import { ReviewCard, User } from "../../services/api/schema" */
/** @import { GroupedCard } from "./cardGroups" */
/** @typedef {{studyLang: string, today: string, user: User}} CardFilter */

const DAILY_CARD_LIMIT = 20;
// The new cards that the latest lesson gets ahead of the backlog. A job word that is asked the next
// day is rarely forgotten, so it costs fewer reviews than one that waits; see bench/recall.js.
const JOB_LESSON_QUOTA = 8;
const MIN_LESSON_QUOTA = 2;

/**
 * Returns the cards left to review on `today`. The daily limit counts every language.
 *
 * @param {ReviewCard[]} cards
 * @param {CardFilter} filter
 */
export function selectDueCards(cards, filter) {
	return partitionCards(cards, filter).review.map(({ card }) => card);
}

/**
 * Splits the cards of `studyLang` into what is left of today's `review`, the due cards that it
 * cannot hold (`overflow`, in the same order), and the cards that are `notDue`.
 *
 * @param {ReviewCard[]} cards
 * @param {CardFilter} filter
 * @returns {{review: GroupedCard[], overflow: GroupedCard[], notDue: GroupedCard[]}}
 */
export function partitionCards(cards, filter) {
	const { today } = filter;
	const grouped = groupCards(cards, filter);
	const due = sortByPriority(grouped.filter(({ card }) => isDue(card, today)));
	const remainingCount = countRemainingReviews(cards, filter);

	const reserved = selectLatestLessonCards(grouped, due, today);
	const forgottenLimit = remainingCount - Math.min(reserved.length, MIN_LESSON_QUOTA);
	const forgotten = due.filter(({ card }, index) => index < forgottenLimit && isForgotten(card));
	const review = [...new Set([...forgotten, ...reserved, ...due.slice(0, remainingCount)])].slice(
		0,
		remainingCount,
	);
	return {
		review,
		overflow: due.filter((entry) => !review.includes(entry)),
		notDue: grouped.filter(({ card }) => !isDue(card, today)),
	};
}

/**
 * Returns the first date after `today` that has cards to review, or null without cards.
 *
 * @param {ReviewCard[]} cards
 * @param {CardFilter} filter
 */
export function findNextReviewDate(cards, filter) {
	const dueDates = groupCards(cards, filter).map(({ card }) => card.dueDate);
	if (dueDates.length === 0) return null;
	const earliestDate = dueDates.reduce((earliest, date) => (date < earliest ? date : earliest));
	return earliestDate > filter.today ? earliestDate : addDays(filter.today, 1);
}

/**
 * Reports whether `card` is back at the shortest interval after a "forgot".
 *
 * @param {ReviewCard} card
 */
export function isForgotten(card) {
	return card.lapses > 0 && card.intervalDays === 1;
}

function isNew(card) {
	return card.reviewCount === 0;
}

/** `user.dailyReview` also counts the answers that another phone had already given. */
function countRemainingReviews(cards, { today, user }) {
	const answeredCount = Math.max(
		cards.filter((card) => card.lastReviewDate === today).length,
		user.dailyReview?.date === today ? user.dailyReview.answeredCount : 0,
	);
	return Math.max(DAILY_CARD_LIMIT - answeredCount, 0);
}

/** Returns the most valuable new cards of the latest lesson, up to what is left of today's quota. */
function selectLatestLessonCards(grouped, due, today) {
	const prefix = `${findLatestLessonId(grouped, today)}.`;
	const candidates = due.filter(({ card }) => isNew(card) && card.itemId.startsWith(prefix));
	const startedTodayCount = grouped.filter(
		({ card }) =>
			card.lastReviewDate === today && card.reviewCount === 1 && card.itemId.startsWith(prefix),
	).length;

	const bestGroup = candidates[0]?.group;
	const quota = bestGroup === CARD_GROUPS.job ? JOB_LESSON_QUOTA : MIN_LESSON_QUOTA;
	return candidates
		.filter(({ group }) => group === bestGroup)
		.slice(0, Math.max(quota - startedTodayCount, 0));
}

/** A lesson that was finished today does not count, since its cards are not due yet. */
function findLatestLessonId(grouped, today) {
	let latest = { itemId: "", addedAtMs: -Infinity };
	for (const { card } of grouped) {
		if (isChosenCard(card) || (isNew(card) && !isDue(card, today))) continue;
		const addedAtMs = Date.parse(card.addedAt);
		if (addedAtMs > latest.addedAtMs) latest = { itemId: card.itemId, addedAtMs };
	}
	return getLessonId(latest.itemId);
}

function sortByPriority(grouped) {
	return grouped
		.map(({ card, group }) => ({ card, group, rank: getRank(card, group) }))
		.sort(comparePriorities);
}

/** Within a rank, started cards go longest overdue first, and the others newest first. */
function comparePriorities(first, second) {
	const direction = isNew(first.card) || isForgotten(first.card) ? -1 : 1;
	return (
		first.rank - second.rank ||
		direction * compareText(first.card.dueDate, second.card.dueDate) ||
		// A lesson's words, which have no speaker, go before its lines.
		compareText(first.card.speaker ?? "", second.card.speaker ?? "") ||
		compareText(first.card.itemId, second.card.itemId)
	);
}

/** Forgotten cards rank first. Each group then has three ranks: started, chosen and other new cards. */
function getRank(card, group) {
	if (isForgotten(card)) return -1;
	if (!isNew(card)) return group * 3;
	return group * 3 + (isChosenCard(card) ? 1 : 2);
}

function compareText(first, second) {
	if (first === second) return 0;
	return first < second ? -1 : 1;
}
