import { isChosenCard } from "./cardGroups";

/** @import { ReviewCard } from "../../services/api/schema" */
/** @import { GroupedCard } from "./cardGroups" */

const RANKS_PER_GROUP = 3;

/**
 * Yields `grouped` in the order in which cards are asked. It sorts a rank only when the caller
 * reads that far, so a backlog of thousands costs one pass.
 *
 * @param {GroupedCard[]} grouped
 * @returns {Generator<GroupedCard>}
 */
export function* orderByPriority(grouped) {
	const entriesByRank = [];
	for (const entry of grouped) (entriesByRank[getRank(entry)] ??= []).push(entry);
	for (const entries of entriesByRank.filter(Boolean)) yield* entries.sort(compareWithinRank);
}

/**
 * Reports whether `card` is back at the shortest interval after a "forgot".
 *
 * @param {ReviewCard} card
 */
export function isForgotten(card) {
	return card.lapses > 0 && card.intervalDays === 1;
}

/** @param {ReviewCard} card */
export function isNew(card) {
	return card.reviewCount === 0;
}

/** Forgotten cards rank first. Each group then ranks its started, its chosen and its other cards. */
function getRank({ card, group }) {
	if (isForgotten(card)) return 0;
	const startedRank = 1 + group * RANKS_PER_GROUP;
	if (!isNew(card)) return startedRank;
	return startedRank + (isChosenCard(card) ? 1 : 2);
}

/** Started cards go longest overdue first. New and forgotten ones go latest first. */
function compareWithinRank({ card: first }, { card: second }) {
	const direction = isNew(first) || isForgotten(first) ? -1 : 1;
	return (
		direction * compareText(first.dueDate, second.dueDate) ||
		// A lesson's words, which have no speaker, go before its lines.
		compareText(first.speaker ?? "", second.speaker ?? "") ||
		compareText(first.itemId, second.itemId)
	);
}

function compareText(first, second) {
	if (first === second) return 0;
	return first < second ? -1 : 1;
}
