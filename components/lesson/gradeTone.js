/** The icon of each grade tone. */
export const GRADE_ICONS = { correct: "checkmark-circle", wrong: "close-circle" };

/**
 * Returns the name of the status colour, and of the feedback text, of a grade.
 *
 * @param {{isCorrect: boolean}} grade
 */
export function getGradeTone({ isCorrect }) {
	return isCorrect ? "correct" : "wrong";
}
