import { useState } from "react";
import {
	fillBlank,
	fillFrame,
	hasCustomText,
	listOpenBlanks,
} from "../../src/domain/interview/answerFrame";
import { useAppStore } from "../app/useAppContext";
import { useInterviewAnswer } from "./useInterviewQuestion";

/**
 * Fills the blanks of a question's frame one after the other, and saves each at once.
 *
 * @param {import("../../services/api/schema").Item} question
 */
export function useFrameEditor({ lessonId, answerFrame: frame }) {
	const answer = useInterviewAnswer(lessonId);
	const recordEvent = useAppStore("progress", (state) => state.recordEvent);
	const [selectedBlank, selectBlank] = useState();
	const { blankValues } = answer;
	const saveAnswer = (fields) => recordEvent("interview_answer_saved", { lessonId, ...fields });

	async function saveSelectedBlank(value, { selectsNext }) {
		const fields = fillBlank(frame, blankValues, { blankId: selectedBlank.id, value });
		await saveAnswer(fields);
		const otherBlanks = listOpenBlanks(frame, fields.blankValues).filter(
			(blank) => blank !== selectedBlank,
		);
		selectBlank(selectsNext ? otherBlanks[0] : undefined);
	}

	return {
		lessonId,
		frame,
		answer,
		isCustom: hasCustomText(frame, answer),
		selectedBlank,
		selectBlank,
		selectFirstOpenBlank: () => selectBlank(listOpenBlanks(frame, blankValues)[0]),
		saveSelectedBlank,
		discardCustomText: () => saveAnswer({ answerText: fillFrame(frame, blankValues), blankValues }),
	};
}
