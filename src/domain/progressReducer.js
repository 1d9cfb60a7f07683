import { getStudyLang } from "./contentIds";
import { compareTimestamps } from "./dates";
import { NEW_RUN } from "./lessonRun";
import { computeLessonPoints, REVIEW_POINTS } from "./points";
import { applyFavorite } from "./progressState";
import { createCard, scheduleCard } from "./reviewSchedule";

/** @import { Progress } from "./progressState" */

/**
 * `cardItemIds` stays on the device. It lets `lesson_finished` add review cards before a sync.
 *
 * @typedef {import("../../services/api/schema").SyncEvent & {cardItemIds?: string[]}} QueuedEvent
 */

const REDUCERS = {
	lesson_step: applyLessonStep,
	lesson_finished: applyLessonFinished,
	card_reviewed: applyCardReviewed,
	review_finished: applyReviewFinished,
	settings_changed: applySettingsChanged,
	phrase_saved: applyPhraseSaved,
	phrase_deleted: applyPhraseDeleted,
	favorite_changed: applyFavoriteChanged,
};

/**
 * Predicts what the server will make of `event`.
 *
 * @param {Progress} progress
 * @param {QueuedEvent} event
 * @returns {Progress}
 */
export function applyEvent(progress, event) {
	return { ...progress, ...REDUCERS[event.type](progress, event) };
}

function applyLessonStep({ lessons }, event) {
	const { lessonId, stepIndex, correctItemIds, retryItemIds } = event;
	const run = { stepIndex, correctItemIds, retryItemIds };
	return { lessons: lessons.set(lessonId, writeRun(lessons.get(lessonId), run, event)) };
}

function applyLessonFinished({ user, lessons, cards, studyDates }, event) {
	const { lessonId, correctItemIds, cardItemIds, occurredAt, localDate } = event;
	const row = { ...writeRun(lessons.get(lessonId), NEW_RUN, event), status: "done" };
	row.completedAt ??= occurredAt;
	if (isLastWrite(occurredAt, row.scoredAt)) {
		row.score = correctItemIds.length;
		row.scoredAt = occurredAt;
	}
	return {
		user: addPoints(user, computeLessonPoints(correctItemIds.length)),
		lessons: lessons.set(lessonId, row),
		cards: addMissingCards(cards, cardItemIds, { ...event, studyLang: getStudyLang(lessonId) }),
		studyDates: studyDates.add(localDate),
	};
}

function applyCardReviewed({ cards }, event) {
	const card = cards.get(event.itemId);
	return card ? { cards: cards.set(event.itemId, scheduleCard(card, event)) } : {};
}

function applyReviewFinished({ user, studyDates }, { answeredCount, localDate }) {
	if (answeredCount === 0) return {};
	return { user: addPoints(user, REVIEW_POINTS), studyDates: studyDates.add(localDate) };
}

function applySettingsChanged({ user }, { settings }) {
	const changedUser = { ...user, ...settings };
	return { user: { ...changedUser, currentLevel: changedUser.levels[changedUser.studyLang] } };
}

function applyPhraseSaved({ phrases, cards }, event) {
	const { phraseId: id, studyLang, textTarget, explanation, occurredAt } = event;
	const known = phrases.get(id);
	if (known?.isDeleted || !isLastWrite(occurredAt, known?.updatedAt)) return {};

	const phrase = {
		id,
		studyLang,
		textTarget,
		explanation,
		isDeleted: false,
		updatedAt: occurredAt,
	};
	return { phrases: phrases.set(id, phrase), cards: addMissingCards(cards, [id], event) };
}

function applyPhraseDeleted({ phrases, cards }, { phraseId: id, occurredAt }) {
	return {
		phrases: phrases.set(id, { id, isDeleted: true, updatedAt: occurredAt }),
		cards: cards.delete(id),
	};
}

function applyFavoriteChanged({ favoriteIds }, event) {
	return { favoriteIds: applyFavorite(favoriteIds, event) };
}

function writeRun(row, run, { lessonId, occurredAt }) {
	if (!isLastWrite(occurredAt, row?.updatedAt)) return row;
	const newRow = { lessonId, status: "in_progress", score: 0, completedAt: null };
	return { ...(row ?? newRow), ...run, updatedAt: occurredAt };
}

function isLastWrite(occurredAt, previousWriteAt) {
	return !previousWriteAt || compareTimestamps(occurredAt, previousWriteAt) >= 0;
}

function addPoints(user, points) {
	return { ...user, points: user.points + points };
}

function addMissingCards(cards, itemIds, { studyLang, occurredAt, localDate }) {
	const newEntries = itemIds
		.filter((itemId) => !cards.has(itemId))
		.map((itemId) => [itemId, createCard({ itemId, studyLang, occurredAt, localDate })]);
	return cards.merge(newEntries);
}
