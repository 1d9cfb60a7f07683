import { CARD_GROUPS, groupCards, isChosenCard } from "./cardGroups";
import { isForgotten, isNew, orderByPriority } from "./cardPriority";
import { getLessonId } from "./contentIds";
import { addDays } from "./dates";
import { isDue } from "./reviewSchedule";
import { takeMatches } from "./sample";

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
 * Splits the cards of `studyLang` into what is left of today's `review`, in its order, the due
 * cards that it cannot hold (`overflow`), and the cards that are `notDue`.
 *
 * @param {ReviewCard[]} cards
 * @param {CardFilter} filter
 * @returns {{review: GroupedCard[], overflow: GroupedCard[], notDue: GroupedCard[]}}
 */
export function partitionCards(cards, filter) {
	const grouped = groupCards(cards, filter);
	const [due, notDue] = [[], []];
	for (const entry of grouped) (isDue(entry.card, filter.today) ? due : notDue).push(entry);

	const remainingCount = countRemainingReviews(cards, filter);
	if (remainingCount === 0) return { review: [], overflow: due, notDue };

	const urgent = takeMatches(orderByPriority(due), remainingCount);
	const reserved = selectLatestLessonCards(grouped, filter.today);
	const forgotten = urgent
		.slice(0, Math.max(remainingCount - Math.min(reserved.length, MIN_LESSON_QUOTA), 0))
		.filter(({ card }) => isForgotten(card));
	const review = [...new Set([...forgotten, ...reserved, ...urgent])].slice(0, remainingCount);
	return { review, overflow: due.filter((entry) => !review.includes(entry)), notDue };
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

/** `user.dailyReview` also counts the answers that another phone had already given. */
function countRemainingReviews(cards, { today, user }) {
	const answeredCount = Math.max(
		cards.filter((card) => card.lastReviewDate === today).length,
		user.dailyReview?.date === today ? user.dailyReview.answeredCount : 0,
	);
	return Math.max(DAILY_CARD_LIMIT - answeredCount, 0);
}

/** Returns the most valuable new cards of the latest lesson, up to what is left of today's quota. */
function selectLatestLessonCards(grouped, today) {
	const prefix = `${findLatestLessonId(grouped, today)}.`;
	const lessonCards = grouped.filter(({ card }) => card.itemId.startsWith(prefix));
	const candidates = [
		...orderByPriority(lessonCards.filter(({ card }) => isNew(card) && isDue(card, today))),
	];
	const startedTodayCount = lessonCards.filter(
		({ card }) => card.lastReviewDate === today && card.reviewCount === 1,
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
