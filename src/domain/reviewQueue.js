import { addDays, compareTimestamps } from "./dates";
import { isDue } from "./reviewSchedule";

/** @import { ReviewCard } from "../../services/api/schema" */

const DAILY_CARD_LIMIT = 20;
const DAILY_NEW_CARD_QUOTA = 10;

/**
 * Returns the cards left to review on `today`. The daily limit counts every language. Cards never
 * reviewed get a quota, newest first, so that a backlog cannot displace yesterday's lesson.
 *
 * @param {ReviewCard[]} cards
 * @param {{studyLang: string, today: string}} filter
 */
export function selectDueCards(cards, { studyLang, today }) {
	const answeredToday = cards.filter((card) => card.lastReviewDate === today);
	const newAnsweredCount = answeredToday.filter((card) => card.reviewCount === 1).length;
	const dueCards = cards.filter((card) => card.studyLang === studyLang && isDue(card, today));

	const newestCards = dueCards
		.filter((card) => card.reviewCount === 0)
		.sort((first, second) => compareTimestamps(second.addedAt, first.addedAt))
		.slice(0, Math.max(DAILY_NEW_CARD_QUOTA - newAnsweredCount, 0));
	const oldestCards = dueCards.filter((card) => !newestCards.includes(card)).sort(compareDueDates);

	const remainingCount = Math.max(DAILY_CARD_LIMIT - answeredToday.length, 0);
	return [...newestCards, ...oldestCards].slice(0, remainingCount);
}

/**
 * Returns the first date after `today` that has cards to review, or null without cards.
 *
 * @param {ReviewCard[]} cards
 * @param {{studyLang: string, today: string}} filter
 */
export function findNextReviewDate(cards, { studyLang, today }) {
	const [earliest] = cards.filter((card) => card.studyLang === studyLang).sort(compareDueDates);
	if (!earliest) return null;
	return isDue(earliest, today) ? addDays(today, 1) : earliest.dueDate;
}

function compareDueDates(first, second) {
	if (first.dueDate === second.dueDate) return 0;
	return first.dueDate < second.dueDate ? -1 : 1;
}
