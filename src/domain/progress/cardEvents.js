import { getLessonId, getStudyLang } from "../contentIds";
import { EXERCISE_POINTS, REVIEW_POINTS } from "../points";
import { createCard, scheduleCard } from "../reviewSchedule";
import { addPoints, addStudyDate } from "./userEvents";

/** @import { EventReducer, QueuedEvent } from "../progressReducer" */
/** @import { Progress } from "../progressState" */

/**
 * Adds the cards of `itemIds` as of `event`. An existing card stays, unless it is unanswered and
 * `event` makes it due sooner.
 *
 * @param {Progress["cards"]} cards
 * @param {string[]} itemIds
 * @param {QueuedEvent} event
 */
export function addCards(cards, itemIds, event) {
	const { occurredAt, localDate, cardContents } = event;
	return itemIds.reduce((result, itemId) => {
		const studyLang = event.studyLang ?? getStudyLang(itemId);
		const added = createCard({ itemId, studyLang, occurredAt, localDate });
		const known = result.get(itemId);
		if (known && (known.reviewCount > 0 || known.dueDate <= added.dueDate)) return result;
		return result.set(itemId, { ...cardContents?.[itemId], ...known, ...added });
	}, cards);
}

/** @type {EventReducer} */
export function applyCardAdded({ cards }, event) {
	return { cards: addCards(cards, [event.itemId], event) };
}

/** @type {EventReducer} */
export function applyCardReviewed({ user, cards }, { itemId, rating, localDate }) {
	if (!cards.has(itemId)) return {};
	return {
		user: addToDailyReview(user, localDate, 1),
		cards: cards.update(itemId, (card) => scheduleCard(card, { rating, localDate })),
	};
}

/** @type {EventReducer} */
export function applyCardReviewUndone({ user, cards }, { itemId, previousCard }) {
	if (!cards.has(itemId)) return {};
	const { lastReviewDate, lastPracticeDate, ...card } = cards.get(itemId);
	const wasReviewed = lastReviewDate && lastReviewDate !== previousCard.lastReviewDate;
	return {
		user: wasReviewed ? addToDailyReview(user, lastReviewDate, -1) : user,
		cards: cards.set(itemId, { ...card, ...previousCard }),
	};
}

/** @type {EventReducer} */
export function applyReviewFinished(progress, event) {
	if (event.answeredCount === 0) return {};
	return { user: addPoints(progress.user, REVIEW_POINTS), ...addStudyDate(progress, event) };
}

/** @type {EventReducer} */
export function applyPracticeAnswered(progress, { itemId, isCorrect, localDate }) {
	const { cards, lessons } = progress;
	const user = isCorrect ? addPoints(progress.user, EXERCISE_POINTS) : progress.user;
	if (cards.has(itemId)) {
		const answer = { rating: isCorrect ? "knew" : "forgot", localDate, isPractice: true };
		return { user, cards: cards.update(itemId, (card) => scheduleCard(card, answer)) };
	}
	return { user, lessons: itemId && isCorrect ? removeMistake(lessons, itemId) : lessons };
}

function removeMistake(lessons, itemId) {
	const row = lessons.get(getLessonId(itemId));
	if (!row?.mistakeItemIds) return lessons;
	const mistakeItemIds = row.mistakeItemIds.filter((id) => id !== itemId);
	return lessons.set(row.lessonId, { ...row, mistakeItemIds });
}

function addToDailyReview(user, date, answerCount) {
	const { dailyReview } = user;
	if (dailyReview && date < dailyReview.date) return user;
	const previousCount = dailyReview?.date === date ? dailyReview.answeredCount : 0;
	return { ...user, dailyReview: { date, answeredCount: previousCount + answerCount } };
}
