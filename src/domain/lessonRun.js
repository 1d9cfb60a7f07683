import { isSupportedItem, listCardItems, listExercises } from "./lessonItems";

/** @import { Item, Lesson, LessonProgress } from "../../services/api/schema" */

/**
 * The saved state of one pass through a lesson.
 *
 * @typedef {object} LessonRun
 * @property {number} stepIndex The index of the furthest item reached, in `lesson.items`.
 * @property {string[]} correctItemIds The exercises whose first answer was correct.
 * @property {string[]} retryItemIds The exercises that return after the last item.
 */

const MIN_FAIR_SHARE = 0.5;
const MIN_GOOD_SHARE = 0.75;

/** @type {LessonRun} */
export const NEW_RUN = { stepIndex: 0, correctItemIds: [], retryItemIds: [] };

/**
 * Returns the saved run, without the exercises that an edit has since removed from the lesson.
 *
 * @param {Lesson} lesson
 * @param {LessonProgress} [saved]
 * @returns {LessonRun}
 */
export function resumeRun(lesson, saved = NEW_RUN) {
	const exerciseIds = listExercises(lesson).map(({ id }) => id);
	const isInLesson = (itemId) => exerciseIds.includes(itemId);
	const retryItemIds = saved.retryItemIds.filter(isInLesson);
	const maxStepIndex =
		retryItemIds.length > 0 ? lesson.items.length : lesson.items.findLastIndex(isSupportedItem);
	return {
		stepIndex: Math.min(saved.stepIndex, maxStepIndex),
		correctItemIds: saved.correctItemIds.filter(isInLesson),
		retryItemIds,
	};
}

/**
 * Returns the exercise to answer next: the first from `run.stepIndex` on, or else the first retry.
 *
 * @param {Lesson} lesson
 * @param {LessonRun} run
 * @returns {{item: Item, isRetry: boolean} | undefined} Undefined when none is left.
 */
export function findNextExercise(lesson, run) {
	const [newItem] = listUnansweredExercises(lesson, run);
	const item = newItem ?? lesson.items.find(({ id }) => id === run.retryItemIds[0]);
	return item && { item, isRetry: !newItem };
}

/**
 * Counts the exercises that still need a correct answer.
 *
 * @param {Lesson} lesson
 * @param {LessonRun} run
 */
export function countOpenExercises(lesson, run) {
	return listUnansweredExercises(lesson, run).length + run.retryItemIds.length;
}

function listUnansweredExercises(lesson, run) {
	return listExercises(lesson).filter((item) => lesson.items.indexOf(item) >= run.stepIndex);
}

/**
 * Applies the answer to the next exercise. Only a first answer scores; a wrong one returns at the
 * end until it is answered correctly.
 *
 * @param {Lesson} lesson
 * @param {LessonRun} run
 * @param {boolean} isCorrect
 * @returns {LessonRun}
 */
export function applyAnswer(lesson, run, isCorrect) {
	const { item, isRetry } = findNextExercise(lesson, run);
	if (isRetry) {
		const laterItemIds = run.retryItemIds.slice(1);
		return { ...run, retryItemIds: isCorrect ? laterItemIds : [...laterItemIds, item.id] };
	}

	const listName = isCorrect ? "correctItemIds" : "retryItemIds";
	return {
		...run,
		stepIndex: lesson.items.indexOf(item) + 1,
		[listName]: [...new Set([...run[listName], item.id])],
	};
}

/**
 * @param {Lesson} lesson
 * @param {LessonRun} run
 */
export function isRunComplete(lesson, run) {
	return run.retryItemIds.length === 0 && !lesson.items.slice(run.stepIndex).some(isSupportedItem);
}

/**
 * Returns the exercises of a complete `run` whose first answer was wrong.
 *
 * @param {Lesson} lesson
 * @param {LessonRun} run
 */
export function listMissedExercises(lesson, run) {
	return listExercises(lesson).filter(({ id }) => !run.correctItemIds.includes(id));
}

/**
 * Rates a complete `run` by its share of correct first answers.
 *
 * @param {Lesson} lesson
 * @param {LessonRun} run
 * @returns {"perfect" | "good" | "fair" | "weak"}
 */
export function rateRun(lesson, run) {
	const correctShare = run.correctItemIds.length / listExercises(lesson).length;
	if (correctShare < MIN_FAIR_SHARE) return "weak";
	if (correctShare < MIN_GOOD_SHARE) return "fair";
	return correctShare < 1 ? "good" : "perfect";
}

/**
 * Returns the `type` and the fields of the event that records `run`.
 *
 * @param {Lesson} lesson
 * @param {LessonRun} run
 */
export function buildRunEvent(lesson, run) {
	if (!isRunComplete(lesson, run)) return { type: "lesson_step", lessonId: lesson.id, ...run };
	return {
		type: "lesson_finished",
		lessonId: lesson.id,
		correctItemIds: run.correctItemIds,
		missedItemIds: listMissedExercises(lesson, run).map(({ id }) => id),
		cardItemIds: listCardItems(lesson).map(({ id }) => id),
	};
}
