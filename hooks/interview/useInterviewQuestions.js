import { useNavigation } from "@react-navigation/native";
import { listCollectionLessons } from "../../src/domain/collections";
import { EMPTY_ANSWER } from "../../src/domain/progress/interviewEvents";
import { useAppStore } from "../app/useAppContext";
import { useUser } from "../app/useUser";
import { useAccess } from "../courses/useAccess";
import { useCourses } from "../courses/useCourses";

/** @import { InterviewQuestion, InterviewTask } from "../../src/domain/interview/interviewTasks" */

const ROUTES_BY_TASK_KIND = {
	prepare: "InterviewQuestion",
	rehearse: "InterviewRehearsal",
	mock: "MockInterview",
};

/**
 * Returns the questions for the learner's position and track, and navigation that respects the locks.
 *
 * @returns {{questions: InterviewQuestion[], isMockLocked: boolean, openTask: (task: InterviewTask) => void}}
 */
export function useInterviewQuestions() {
	const navigation = useNavigation();
	const { canPlay } = useAccess();
	const { courses = [] } = useCourses();
	const answers = useAppStore("progress", (state) => state.progress.interviewAnswers);
	const questions = listCollectionLessons(courses, "interview_questions", useUser()).map(
		({ lesson, course }) => ({
			lesson,
			answer: answers.get(lesson.id, EMPTY_ANSWER),
			isLocked: !canPlay(lesson, course),
		}),
	);
	const isMockLocked = questions.slice(1).every(({ isLocked }) => isLocked);

	function openTask({ kind, question }) {
		const isLocked = kind === "mock" ? isMockLocked : question.isLocked;
		if (isLocked) navigation.navigate("Paywall", { reason: "interviewAnswers" });
		else navigation.navigate(ROUTES_BY_TASK_KIND[kind], { lessonId: question?.lesson.id });
	}

	return { questions, isMockLocked, openTask };
}
