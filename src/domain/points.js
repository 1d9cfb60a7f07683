export const EXERCISE_POINTS = 10;
const LESSON_POINTS = 50;
export const REVIEW_POINTS = 20;

/**
 * Returns the points of a finished lesson with `correctCount` correct first answers.
 *
 * @param {number} correctCount
 */
export function computeLessonPoints(correctCount) {
	return LESSON_POINTS + correctCount * EXERCISE_POINTS;
}
