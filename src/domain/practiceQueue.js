import { CARD_GROUPS } from "./cardGroups";
import { orderByPriority } from "./cardPriority";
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
	return takeCards(orderByPriority(partitionCards(cards, filter).overflow), ROUND_SIZE);
}

/**
 * Returns the cards of a round: those of `selectPracticeCards` that `canAsk` accepts. When fewer
 * than ten are due, random cards that are not due fill the round.
 *
 * @param {ReviewCard[]} cards
 * @param {CardFilter} filter
 * @param {{random: () => number, canAsk?: (card: ReviewCard) => boolean}} options
 */
export function selectRoundCards(cards, filter, { random, canAsk }) {
	const { overflow, notDue } = partitionCards(cards, filter);
	const dueCards = takeCards(orderByPriority(overflow), ROUND_SIZE, canAsk);
	const freeCount = ROUND_SIZE - dueCards.length;
	return [...dueCards, ...takeCards(sampleValues(notDue, random), freeCount, canAsk)];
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

function takeCards(grouped, count, canAsk = () => true) {
	return takeMatches(grouped, count, ({ card }) => canAsk(card)).map(({ card }) => card);
}
