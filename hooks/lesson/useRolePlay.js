import { useState } from "react";
import { listDialogueLines } from "../../src/domain/lessonItems";

const FIRST_TURN = { lineIndex: 0, isRevealed: false };

/** Steps through a dialogue in which the learner's lines stay hidden until they are revealed. */
export function useRolePlay(lesson) {
	const [{ lineIndex, isRevealed }, setTurn] = useState(FIRST_TURN);
	const lines = listDialogueLines(lesson);
	const line = lines[lineIndex];
	const isLearnerTurn = line?.speaker === "learner";
	const isHidden = isLearnerTurn && !isRevealed;

	return {
		line,
		visibleLines: lines.slice(0, isHidden ? lineIndex : lineIndex + 1),
		lineNumber: lineIndex + 1,
		lineCount: lines.length,
		isLearnerTurn,
		isHidden,
		revealLine: () => setTurn({ lineIndex, isRevealed: true }),
		showNextLine: () => setTurn({ lineIndex: lineIndex + 1, isRevealed: false }),
		restartDialogue: () => setTurn(FIRST_TURN),
	};
}
