import { toPhraseEntry } from "./phraseSearch";

/** @import { ReviewCard } from "../../services/api/schema" */
/** @typedef {ReviewCard & {textTarget: string, explanationTr: string, explanationEn: string, isOwn?: boolean}} CardEntry */

/**
 * Returns the cards that can be asked: each with its text, which an own phrase stores elsewhere.
 *
 * @param {Pick<import("./progressState").Progress, "cards" | "phrases">} progress
 * @returns {CardEntry[]}
 */
export function listCardEntries({ cards, phrases }) {
	return [...cards.values()]
		.map((card) => {
			const phrase = !card.textTarget && phrases.get(card.itemId);
			return phrase ? { ...card, ...toPhraseEntry(phrase) } : card;
		})
		.filter(({ textTarget }) => textTarget);
}
