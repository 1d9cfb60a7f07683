import { useState } from "react";
import { Keyboard } from "react-native";
import { useAppContext } from "../app/useAppContext";
import { useAction } from "../ui/useAction";

/**
 * Holds the response to one exercise. `onAnswer` resolves before the grade shows, so closing the
 * app never repeats an answer whose feedback the learner has seen.
 *
 * @param {import("../../services/api/schema").Item} item
 * @param {object} options
 * @param {typeof import("../../src/domain/grading").gradeResponse} options.gradeResponse
 * @param {(grade: {isCorrect: boolean}, response: string) => Promise<void> | void} options.onAnswer
 */
export function useExercise(item, { gradeResponse, onAnswer }) {
	const { haptics } = useAppContext().services;
	const [{ response, grade }, setAnswer] = useState({ response: "" });
	const canCheck = !grade && response.trim() !== "";

	const [checkResponse] = useAction(async () => {
		if (!canCheck) return;
		const newGrade = gradeResponse(item.exercise, response, item.textTarget);
		await onAnswer(newGrade, response);
		setAnswer({ response, grade: newGrade });
		Keyboard.dismiss();
		haptics.signalAnswer(newGrade.isCorrect);
	});

	const setResponse = (text) =>
		setAnswer((current) => (current.grade ? current : { response: text }));
	return { response, setResponse, grade, canCheck, checkResponse };
}
