import {
	applyCardAdded,
	applyCardReviewed,
	applyCardReviewUndone,
	applyPracticeAnswered,
	applyReviewFinished,
} from "./progress/cardEvents";
import {
	applyAnswerChecked,
	applyAnswerRehearsed,
	applyAnswerSaved,
} from "./progress/interviewEvents";
import { applyLessonFinished, applyLessonStep } from "./progress/lessonEvents";
import {
	applyFavoriteChanged,
	applyPhraseDeleted,
	applyPhraseSaved,
} from "./progress/phraseEvents";
import { applySettingsChanged } from "./progress/userEvents";

/** @import { ItemContent, ReviewCard, SyncEvent } from "../../services/api/schema" */
/** @import { Progress } from "./progressState" */

/**
 * What the server knows by itself. These fields are not sent.
 *
 * @typedef {object} DeviceFields
 * @property {string[]} [cardItemIds] The cards that a `lesson_finished` adds.
 * @property {ReviewCard} [previousCard] The card to which a `card_review_undone` returns.
 * @property {Record<string, ItemContent>} [cardContents] The content of added cards, by item id.
 *   It is read from the lesson's file, not stored in the queue.
 */

/** @typedef {SyncEvent & DeviceFields} QueuedEvent */
/** @typedef {(progress: Progress, event: QueuedEvent) => Partial<Progress>} EventReducer */

/** @type {Record<SyncEvent["type"], EventReducer>} */
const REDUCERS = {
	lesson_step: applyLessonStep,
	lesson_finished: applyLessonFinished,
	card_added: applyCardAdded,
	card_reviewed: applyCardReviewed,
	card_review_undone: applyCardReviewUndone,
	review_finished: applyReviewFinished,
	practice_answered: applyPracticeAnswered,
	settings_changed: applySettingsChanged,
	phrase_saved: applyPhraseSaved,
	phrase_deleted: applyPhraseDeleted,
	favorite_changed: applyFavoriteChanged,
	interview_answer_saved: applyAnswerSaved,
	interview_answer_rehearsed: applyAnswerRehearsed,
	interview_answer_checked: applyAnswerChecked,
	problem_reported: () => ({}),
};

/**
 * Predicts what the server will make of `event`. It compares no times to resolve a conflict, since
 * a write wins over everything that its device has seen.
 *
 * @param {Progress} progress
 * @param {QueuedEvent} event
 * @returns {Progress}
 */
export function applyEvent(progress, event) {
	return { ...progress, ...REDUCERS[event.type]?.(progress, event) };
}
