import { compareTimestamps } from "../dates";
import { computeLessonPoints } from "../points";
import { addCards } from "./cardEvents";
import { addPoints, addStudyDate } from "./userEvents";

/** @import { EventReducer } from "../progressReducer" */

const NO_RUN = { stepIndex: 0, correctItemIds: [], retryItemIds: [] };

/** @type {EventReducer} */
export function applyLessonStep({ lessons }, event) {
	const { lessonId, stepIndex, correctItemIds, retryItemIds, occurredAt } = event;
	const run = { stepIndex, correctItemIds, retryItemIds, updatedAt: occurredAt };
	return { lessons: lessons.set(lessonId, { ...getRow(lessons, lessonId), ...run }) };
}

/** @type {EventReducer} */
export function applyLessonFinished(progress, event) {
	const { lessonId, occurredAt, cardItemIds, correctItemIds = [], missedItemIds = [] } = event;
	const { completedAt, mistakeItemIds = [] } = getRow(progress.lessons, lessonId);
	const score = event.score ?? correctItemIds.length;
	const answeredIds = [...correctItemIds, ...missedItemIds];
	const isFirstCompletion = !completedAt || compareTimestamps(occurredAt, completedAt) < 0;
	const row = {
		lessonId,
		status: "done",
		completedAt: isFirstCompletion ? occurredAt : completedAt,
		...NO_RUN,
		updatedAt: occurredAt,
		score,
		scoredAt: occurredAt,
		mistakeItemIds: [...mistakeItemIds.filter((id) => !answeredIds.includes(id)), ...missedItemIds],
	};
	return {
		user: addPoints(progress.user, computeLessonPoints(score)),
		lessons: progress.lessons.set(lessonId, row),
		cards: addCards(progress.cards, cardItemIds, event),
		...addStudyDate(progress, event),
	};
}

function getRow(lessons, lessonId) {
	return lessons.get(lessonId, { lessonId, status: "in_progress", score: 0, completedAt: null });
}
