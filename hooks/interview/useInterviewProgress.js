import { countInterviewProgress, findNextTask } from "../../src/domain/interview/interviewTasks";
import { useAppContext } from "../app/useAppContext";
import { useToday } from "../app/useNow";
import { useInterviewQuestions } from "./useInterviewQuestions";

/**
 * @typedef {object} NextInterviewTask
 * @property {"prepare" | "rehearse" | "mock"} kind
 * @property {string} title The question. It is empty for a mock interview.
 * @property {boolean} isIntroduction
 * @property {() => void} open
 */

/**
 * Returns how far the learner's interview answers are, and what to do next. It works offline.
 *
 * @returns {{questionCount: number, preparedCount: number, rehearsedCount: number, doneTodayCount: number, nextTask: NextInterviewTask | null}}
 */
export function useInterviewProgress() {
	const { getLocalDate } = useAppContext().services.clock;
	const { questions, openTask } = useInterviewQuestions();
	const calendar = { today: useToday(), getLocalDate };
	const task = findNextTask(questions, calendar);

	return {
		...countInterviewProgress(questions, calendar),
		nextTask: task && {
			kind: task.kind,
			title: task.question?.lesson.title ?? "",
			isIntroduction: task.question === questions[0],
			open: () => openTask(task),
		},
	};
}
