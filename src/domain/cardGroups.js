import { isShiftPhraseId } from "./contentIds";
import { compareTimestamps } from "./dates";
import { listSenseKeys } from "./meanings";

/** @import { ReviewCard, User } from "../../services/api/schema" */
/** @typedef {{card: ReviewCard, group: number}} GroupedCard */

/** The priority of a card, highest first. `job` includes the learner's own phrases. */
export const CARD_GROUPS = { job: 0, general: 1, partner: 2 };

/**
 * Returns the cards of `studyLang` with their groups. Of the cards that teach the same text with
 * the same meaning only one is returned, in the best of their groups.
 *
 * @param {ReviewCard[]} cards
 * @param {{studyLang: string, user: User}} filter
 * @returns {GroupedCard[]}
 */
export function groupCards(cards, { studyLang, user }) {
	const jobCoursePattern = new RegExp(`^..-(${user.position}|life-${user.track}|interview)-`);

	function getGroup(card) {
		if (card.speaker === "partner") return CARD_GROUPS.partner;
		const isJobCard = jobCoursePattern.test(card.itemId) || isChosenCard(card);
		return isJobCard ? CARD_GROUPS.job : CARD_GROUPS.general;
	}

	const groupedByText = new Map();
	for (const card of cards) {
		if (card.studyLang !== studyLang) continue;
		const text = card.textTarget ?? card.itemId;
		const entry = { card, group: getGroup(card) };
		if (groupedByText.has(text)) groupedByText.get(text).push(entry);
		else groupedByText.set(text, [entry]);
	}
	return [...groupedByText.values()].flatMap(mergeDuplicates);
}

/**
 * Reports whether the learner chose `card`: an own phrase, which has no lesson, or a shift phrase.
 *
 * @param {ReviewCard} card
 */
export function isChosenCard({ itemId }) {
	return !itemId.includes(".") || isShiftPhraseId(itemId);
}

function mergeDuplicates(sameTextCards) {
	if (sameTextCards.length === 1) return sameTextCards;

	const keptBySense = new Map();
	sameTextCards.sort((first, second) => compareDuplicates(first.card, second.card));
	for (const entry of sameTextCards) {
		const keys = listSenseKeys(entry.card).map((key) => `${entry.card.speaker} ${key}`);
		const kept = keys.map((key) => keptBySense.get(key)).find(Boolean);
		if (kept) kept.group = Math.min(kept.group, entry.group);
		else for (const key of keys) keptBySense.set(key, entry);
	}
	return [...new Set(keptBySense.values())];
}

/** The most answered duplicate comes first, so the card that is asked stays the one that is asked. */
function compareDuplicates(first, second) {
	return (
		second.reviewCount - first.reviewCount ||
		compareTimestamps(first.addedAt, second.addedAt) ||
		(first.itemId < second.itemId ? -1 : 1)
	);
}
