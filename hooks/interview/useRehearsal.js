import { useState } from "react";
import { REHEARSAL_STAGES } from "../../src/domain/interview/rehearsal";
import { useAppStore } from "../app/useAppContext";
import { useAction } from "../ui/useAction";
import { useAnswerRecording } from "./useAnswerRecording";
import { useInterviewAnswer } from "./useInterviewQuestion";

/**
 * Runs the rehearsals of one answer, from the first stage that the learner has not finished.
 *
 * @param {string} lessonId
 */
export function useRehearsal(lessonId) {
	const answer = useInterviewAnswer(lessonId);
	const recordEvent = useAppStore("progress", (state) => state.recordEvent);
	const [round, setRound] = useState({ level: getNextLevel(answer.rehearsalLevel) });
	const { level } = round;

	const [finishRound] = useAction(async ({ isRecorded }) => {
		await recordEvent("interview_answer_rehearsed", { lessonId, rehearsalLevel: level });
		setRound({ level, isFinished: true, isRecorded });
	});
	const recording = useAnswerRecording(lessonId, () => finishRound({ isRecorded: true }));

	return {
		...round,
		answer,
		recording,
		stage: REHEARSAL_STAGES[level - 1],
		isLastStage: level === REHEARSAL_STAGES.length,
		toggleText: () => setRound({ level, isRevealed: !round.isRevealed }),
		finishWithoutRecording: () => finishRound({ isRecorded: false }),
		repeatRound: () => setRound({ level }),
		startNextRound: () => setRound({ level: getNextLevel(level) }),
	};
}

function getNextLevel(level) {
	return Math.min(level + 1, REHEARSAL_STAGES.length);
}
