import { useState } from "react";
import { listSpeakingTurns } from "../../src/domain/lessonSteps";
import { createSpeakingRound, finishTurn } from "../../src/domain/speakingRound";

/**
 * Steps through the learner's lines of the dialogue of `lesson`.
 *
 * @param {import("../../services/api/schema").Lesson} lesson
 */
export function useSpeakingRound(lesson) {
	const [allTurns] = useState(() => listSpeakingTurns(lesson));
	const [round, setRound] = useState(() => createSpeakingRound(allTurns));

	return {
		/** Undefined once the round is over. */
		turn: round.turns[0],
		turnKey: round.attemptCount,
		turnCount: allTurns.length,
		doneCount: allTurns.length - round.turns.length,
		passedCount: round.passedCount,
		finishTurn: (isPassed) => setRound(finishTurn(round, isPassed)),
		restartRound: () => setRound(createSpeakingRound(allTurns)),
	};
}
