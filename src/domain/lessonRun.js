import { listCardItems } from "./lessonItems";

/** @import { Item, Lesson, LessonProgress } from "../../services/api/schema" */
/** @typedef {{stepIndex: number, correctItemIds: string[], retryItemIds: string[]}} LessonRun */

/** @type {LessonRun} */
export const NEW_RUN = { stepIndex: 0, correctItemIds: [], retryItemIds: [] };

/**
 * Returns the saved run, without the items that an edit has since removed from the lesson.
 *
 * @param {Lesson} lesson
 * @param {LessonProgress} [saved]
 * @returns {LessonRun}
 */
export function resumeRun(lesson, saved = NEW_RUN) {
	const isInLesson = (itemId) => lesson.items.some(({ id }) => id === itemId);
	const retryItemIds = saved.retryItemIds.filter(isInLesson);
	const lastStepIndex = lesson.items.length - (retryItemIds.length > 0 ? 0 : 1);
	return {
		stepIndex: Math.min(saved.stepIndex, lastStepIndex),
		correctItemIds: saved.correctItemIds.filter(isInLesson),
		retryItemIds,
	};
}

/** Reports whether `run` is past the last item and repeats the wrongly answered exercises. */
export function isRetrying(lesson, run) {
	return run.stepIndex >= lesson.items.length;
}

/**
 * @param {Lesson} lesson
 * @param {LessonRun} run
 * @returns {Item | undefined} Undefined once the run is complete.
 */
export function getCurrentItem(lesson, run) {
	if (!isRetrying(lesson, run)) return lesson.items[run.stepIndex];
	return lesson.items.find(({ id }) => id === run.retryItemIds[0]);
}

/**
 * Moves past the current item. Only a first answer scores; a wrong one returns at the end until it
 * is answered correctly.
 *
 * @param {Lesson} lesson
 * @param {LessonRun} run
 * @param {boolean} [isCorrect] The grade, when the current item is an exercise.
 * @returns {LessonRun}
 */
export function advanceRun(lesson, run, isCorrect) {
	const item = getCurrentItem(lesson, run);
	if (isRetrying(lesson, run)) {
		const laterItemIds = run.retryItemIds.slice(1);
		return { ...run, retryItemIds: isCorrect ? laterItemIds : [...laterItemIds, item.id] };
	}

	const nextRun = { ...run, stepIndex: run.stepIndex + 1 };
	if (item.type !== "exercise") return nextRun;
	const listName = isCorrect ? "correctItemIds" : "retryItemIds";
	return { ...nextRun, [listName]: [...new Set([...run[listName], item.id])] };
}

/**
 * Returns the `type` and the fields of the event that records `run`.
 *
 * @param {Lesson} lesson
 * @param {LessonRun} run
 */
export function describeRun(lesson, run) {
	if (getCurrentItem(lesson, run)) return { type: "lesson_step", lessonId: lesson.id, ...run };
	return {
		type: "lesson_finished",
		lessonId: lesson.id,
		correctItemIds: run.correctItemIds,
		cardItemIds: listCardItems(lesson).map(({ id }) => id),
	};
}
