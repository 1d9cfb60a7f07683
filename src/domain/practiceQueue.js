import { CARD_GROUPS } from "./cardGroups";
import { isForgotten, orderByPriority } from "./cardPriority";
import { countDaysBetween } from "./dates";
import { partitionCards } from "./reviewQueue";
import { sampleValues, takeMatches } from "./sample";

/** @import { ReviewCard } from "../../services/api/schema" */
/** @import { CardFilter } from "./reviewQueue" */

export const ROUND_SIZE = 10;

/**
 * Returns the first ten of the due cards that today's review cannot hold, in the review's order.
 *
 * @param {ReviewCard[]} cards
 * @param {CardFilter} filter
 */
export function selectPracticeCards(cards, filter) {
	return takeRound(orderByPriority(partitionCards(cards, filter).overflow));
}

/**
 * Returns the cards of a round: those of `selectPracticeCards`, with two additions that are not due.
 * One fading job card goes ahead of general language, and random cards fill a short round.
 *
 * @param {ReviewCard[]} cards
 * @param {CardFilter} filter
 * @param {{random: () => number, canAsk?: (card: ReviewCard) => boolean}} options
 */
export function selectRoundCards(cards, filter, { random, canAsk = () => true }) {
	const { overflow, notDue } = partitionCards(cards, filter);
	const takeAskable = (grouped, count) => takeMatches(grouped, count, ({ card }) => canAsk(card));
	const due = takeAskable(orderByPriority(overflow), ROUND_SIZE);
	const fading = notDue.filter((entry) => isFadingJobCard(entry, filter.today));

	return takeRound([
		...due.filter(({ card, group }) => isForgotten(card) || group === CARD_GROUPS.job),
		...takeAskable(sampleValues(fading, random), 1),
		...due,
		...takeAskable(sampleValues(notDue, random), ROUND_SIZE),
	]);
}

/**
 * Counts what Strengthen can ask: the due cards beyond today's review, the job cards among them,
 * and the questions of the next round.
 *
 * @param {ReviewCard[]} cards
 * @param {CardFilter} filter
 */
export function countPracticeCards(cards, filter) {
	const { review, overflow, notDue } = partitionCards(cards, filter);
	return {
		reviewCount: review.length,
		overflowCount: overflow.length,
		jobOverflowCount: overflow.filter(({ group }) => group === CARD_GROUPS.job).length,
		questionCount: Math.min(overflow.length + notDue.length, ROUND_SIZE),
	};
}

/** The intervals of a card that was once forgotten grow faster than the memory of it. */
function isFadingJobCard({ card, group }, today) {
	if (group !== CARD_GROUPS.job || card.lapses === 0) return false;
	return countDaysBetween(today, card.dueDate) < card.intervalDays / 2;
}

function takeRound(grouped) {
	const isUnused = (entry, taken) => !taken.includes(entry);
	return takeMatches(grouped, ROUND_SIZE, isUnused).map(({ card }) => card);
}
