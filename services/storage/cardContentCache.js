import { ignoreAppError } from "../../src/domain/appError";
import { getLessonId } from "../../src/domain/contentIds";
import { buildCardContents } from "../../src/domain/progress/cardContent";

/** @import { QueuedEvent } from "../../src/domain/progressReducer" */
/** @import { LessonFiles } from "./lessonFiles" */

/**
 * Gives the cards that queued events add their content, from the lesson files. Months of it would
 * not fit into the queue.
 *
 * @param {LessonFiles} lessonFiles
 */
export function createCardContentCache(lessonFiles) {
	const contentsByLessonId = new Map();

	async function loadLesson(lessonId) {
		// Without its file, a lesson's cards get their content from the next sync.
		const lesson = await lessonFiles.readLesson(lessonId).catch(ignoreAppError);
		if (lesson) contentsByLessonId.set(lessonId, buildCardContents(lesson));
	}

	return {
		/** @param {QueuedEvent[]} events */
		loadContents(events) {
			const lessonIds = new Set(events.map(findSourceLessonId).filter(Boolean));
			return Promise.all([...lessonIds].map(loadLesson));
		},

		/**
		 * @param {QueuedEvent} event One that `loadContents` was given.
		 * @returns {QueuedEvent}
		 */
		addContents(event) {
			const cardContents = contentsByLessonId.get(findSourceLessonId(event));
			return cardContents ? { ...event, cardContents } : event;
		},
	};
}

function findSourceLessonId({ type, lessonId, itemId }) {
	if (type === "lesson_finished") return lessonId;
	return type === "card_added" ? getLessonId(itemId) : null;
}
