import { maskKeyWords } from "./hints";

/** @import { CardEntry } from "./cardEntries" */

/**
 * Returns what the front of a flashcard asks. Where the explanation is a paraphrase in the study
 * language, a word is named from its definition and a line is completed from its `hint`.
 *
 * @param {CardEntry & {partnerLine?: CardEntry}} card
 * @param {"tr" | "en"} explainLang
 * @returns {{question: "understand" | "reply" | "translate" | "define" | "complete", hint?: string}}
 */
export function describeFlashcard(card, explainLang) {
	if (card.speaker === "partner") return { question: "understand" };
	if (card.isOwn || card.studyLang !== explainLang) {
		return { question: card.partnerLine ? "reply" : "translate" };
	}
	if (!card.speaker) return { question: "define" };
	return { question: "complete", hint: maskKeyWords(card.textTarget) };
}

/**
 * Returns the partner's line that the learner's line on `card` answers, if there is one.
 *
 * @param {CardEntry} card
 * @param {import("./progressState").Progress["cards"]} cards
 */
export function findPartnerLine(card, cards) {
	const line = card.speaker === "learner" ? cards.get(card.replyToItemId) : undefined;
	return line?.speaker === "partner" ? line : undefined;
}
