import { addDays } from "./dates";

/** @import { ReviewCard } from "../../services/api/schema" */

// Ease is computed in integer tenths: in floats, 2.5 - 5 x 0.2 is below 1.5 and rounds down.
const INITIAL_EASE_TENTHS = 25;
const MIN_EASE_TENTHS = 13;
const MAX_EASE_TENTHS = 30;
const KNEW_BONUS_TENTHS = 1;
const FORGOT_PENALTY_TENTHS = 2;

/**
 * Creates a card that is due on the day after `localDate`.
 *
 * @param {{itemId: string, studyLang: string, occurredAt: string, localDate: string}} source
 * @returns {ReviewCard}
 */
export function createCard({ itemId, studyLang, occurredAt, localDate }) {
	return {
		itemId,
		studyLang,
		intervalDays: 1,
		ease: INITIAL_EASE_TENTHS / 10,
		dueDate: addDays(localDate, 1),
		lapses: 0,
		reviewCount: 0,
		addedAt: occurredAt,
	};
}

/** @param {ReviewCard} card */
export function isDue(card, localDate) {
	return card.dueDate <= localDate;
}

/**
 * Applies an answer (simplified SM-2).
 *
 * @param {ReviewCard} card
 * @param {{rating: "knew" | "forgot", localDate: string, isPractice?: boolean}} answer
 * @returns {ReviewCard}
 */
export function scheduleCard(card, { rating, localDate, isPractice }) {
	if (!acceptsAnswer(card, rating, localDate)) return card;

	const easeTenths = Math.round(card.ease * 10);
	const schedule =
		rating === "knew"
			? {
					intervalDays: Math.round((card.intervalDays * easeTenths) / 10),
					ease: Math.min(easeTenths + KNEW_BONUS_TENTHS, MAX_EASE_TENTHS) / 10,
				}
			: {
					intervalDays: 1,
					ease: Math.max(easeTenths - FORGOT_PENALTY_TENTHS, MIN_EASE_TENTHS) / 10,
					lapses: card.lapses + 1,
				};
	return {
		...card,
		...schedule,
		dueDate: addDays(localDate, schedule.intervalDays),
		reviewCount: card.reviewCount + 1,
		[isPractice ? "lastPracticeDate" : "lastReviewDate"]: localDate,
	};
}

/**
 * Holds for a due card. It also holds for a "forgot" dated after the last answer, which comes from
 * a device that had not received that answer.
 */
function acceptsAnswer(card, rating, localDate) {
	if (isDue(card, localDate)) return true;
	const lastAnswerDate = addDays(card.dueDate, -card.intervalDays);
	return rating === "forgot" && card.reviewCount > 0 && localDate > lastAnswerDate;
}
