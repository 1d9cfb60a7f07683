import { getLessonId } from "../contentIds";
import { isLessonDone } from "../courses";

/** @import { Progress } from "../progressState" */

/**
 * Returns the events that give a server, restored from a backup, what only the device still holds.
 * They have no `id` yet.
 *
 * @param {Progress} held The server's state before the restore.
 * @param {Progress} restored
 * @param {(instant: Date) => string} getLocalDate
 */
export function listLostEvents(held, restored, getLocalDate) {
	const events = [
		...listLostLessons(held, restored),
		...listLostRequestedCards(held, restored),
		...listLostPhrases(held, restored),
		...listLostFavorites(held, restored),
		...listLostInterviewAnswers(held, restored),
	].map((event) => ({ ...event, localDate: getLocalDate(new Date(event.occurredAt)) }));

	const lessonDates = events
		.filter(({ type }) => type === "lesson_finished")
		.map(({ localDate }) => localDate);
	const reviewDates = held.studyDates.subtract(restored.studyDates, lessonDates);
	const reviewEvents = [...reviewDates].map((localDate) => ({
		type: "review_finished",
		answeredCount: 1,
		occurredAt: held.studyTimes.get(localDate, `${localDate}T00:00:00Z`),
		localDate,
	}));
	return [...events, ...reviewEvents];
}

function listLostLessons(held, restored) {
	const itemIdsByLessonId = held.cards.keySeq().groupBy(getLessonId);
	return [...held.lessons.values()]
		.filter((row) => row.status === "done" && !isLessonDone(restored.lessons, row.lessonId))
		.map(({ lessonId, score, mistakeItemIds, completedAt }) => ({
			type: "lesson_finished",
			lessonId,
			score,
			missedItemIds: mistakeItemIds,
			cardItemIds: [...itemIdsByLessonId.get(lessonId, [])].sort(),
			occurredAt: completedAt,
		}));
}

/** The other cards return with their finished lesson or their own phrase. */
function listLostRequestedCards(held, restored) {
	return [...held.cards.values()]
		.filter(({ itemId }) => !restored.cards.has(itemId) && !held.phrases.has(itemId))
		.filter(({ itemId }) => !isLessonDone(held.lessons, getLessonId(itemId)))
		.map(({ itemId, addedAt }) => ({ type: "card_added", itemId, occurredAt: addedAt }));
}

/** The server's conflict rule keeps a version that was written after the restore. */
function listLostPhrases(held, restored) {
	return [...held.phrases.values()]
		.filter(({ id, updatedAt }) => restored.phrases.get(id)?.updatedAt !== updatedAt)
		.map(({ id, isDeleted, updatedAt, studyLang, textTarget, explanation }) => ({
			type: isDeleted ? "phrase_deleted" : "phrase_saved",
			phraseId: id,
			studyLang,
			textTarget,
			explanation,
			occurredAt: updatedAt,
		}));
}

/** Their time is unknown, so they get the earliest one and lose to any removal since the restore. */
function listLostFavorites(held, restored) {
	return [...held.favoriteIds.subtract(restored.favoriteIds)].map((itemId) => ({
		type: "favorite_changed",
		itemId,
		isFavorite: true,
		occurredAt: held.user.createdAt,
	}));
}

function listLostInterviewAnswers(held, restored) {
	return [...held.interviewAnswers.values()].flatMap((answer) => {
		const { lessonId, text: answerText, blankValues, rehearsalLevel, passedChecks } = answer;
		const restoredAnswer = restored.interviewAnswers.get(lessonId, {});
		const eventsByTimeField = {
			savedAt: { type: "interview_answer_saved", answerText, blankValues },
			rehearsedAt: { type: "interview_answer_rehearsed", rehearsalLevel },
			checkedAt: { type: "interview_answer_checked", passedChecks },
		};
		return Object.entries(eventsByTimeField)
			.filter(([field]) => answer[field] && answer[field] !== restoredAnswer[field])
			.map(([field, event]) => ({ ...event, lessonId, occurredAt: answer[field] }));
	});
}
