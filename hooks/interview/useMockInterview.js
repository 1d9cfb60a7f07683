import { useState } from "react";
import { ignoreAppError } from "../../src/domain/appError";
import { pickMockQuestions } from "../../src/domain/interview/mockInterview";
import { getQuestionItems } from "../../src/domain/interview/questionItems";
import { useAppStore } from "../app/useAppContext";
import { useAction } from "../ui/useAction";
import { useInterviewQuestions } from "./useInterviewQuestions";

/** @import { Item } from "../../services/api/schema" */

/**
 * @typedef {object} MockTurn
 * @property {string} lessonId
 * @property {Item} question
 * @property {Item} [modelAnswer]
 * @property {string} preparedText
 * @property {boolean} isRecorded
 * @property {string[]} passedChecks
 */

/** Runs a mock interview through the phases `intro`, `answering`, `checking` and `summary`. */
export function useMockInterview() {
	const { questions } = useInterviewQuestions();
	const readLesson = useAppStore("lessons", (state) => state.readLesson);
	const openLesson = useAppStore("lessons", (state) => state.openLesson);
	const recordEvent = useAppStore("progress", (state) => state.recordEvent);
	const [turns, setTurns] = useState(/** @type {MockTurn[]} */ ([]));
	const [{ phase, turnIndex }, setPosition] = useState({ phase: "intro", turnIndex: 0 });
	const turn = turns[turnIndex];

	async function loadTurn({ lesson: summary, answer }) {
		const lesson =
			(await readLesson(summary.id)) ?? (await openLesson(summary.id).catch(ignoreAppError));
		// The catalog has the text of a question that cannot be downloaded.
		const { title: textTarget, titleTr: explanationTr, titleEn: explanationEn } = summary;
		return {
			question: { textTarget, explanationTr, explanationEn },
			...(lesson && getQuestionItems(lesson)),
			lessonId: summary.id,
			preparedText: answer.text,
			isRecorded: false,
			passedChecks: [],
		};
	}

	function updateTurn(fields) {
		setTurns((current) =>
			current.map((other, index) => (index === turnIndex ? { ...other, ...fields } : other)),
		);
	}

	function advanceTurn(nextPhase) {
		const isLast = turnIndex === turns.length - 1;
		setPosition(isLast ? { phase: nextPhase, turnIndex: 0 } : { phase, turnIndex: turnIndex + 1 });
	}

	const [startInterview, isStarting] = useAction(async () => {
		const openQuestions = questions.filter(({ isLocked }) => !isLocked);
		setTurns(await Promise.all(pickMockQuestions(openQuestions).map(loadTurn)));
		setPosition({ phase: "answering", turnIndex: 0 });
	});
	const [saveSelfCheck] = useAction(async () => {
		const { lessonId, passedChecks } = turn;
		await recordEvent("interview_answer_checked", { lessonId, passedChecks });
		advanceTurn("summary");
	});

	return {
		phase,
		turns,
		turn,
		turnIndex,
		startInterview,
		isStarting,
		markRecorded: () => updateTurn({ isRecorded: true }),
		finishAnswer: () => advanceTurn("checking"),
		setPassedChecks: (passedChecks) => updateTurn({ passedChecks }),
		saveSelfCheck,
	};
}
