import { useNavigation } from "@react-navigation/native";
import { EMPTY_ANSWER } from "../../src/domain/progress/interviewEvents";
import { useAppStore } from "../app/useAppContext";
import { useInterviewQuestions } from "./useInterviewQuestions";

/**
 * @param {string} lessonId
 * @returns {import("../../services/api/schema").InterviewAnswer}
 */
export function useInterviewAnswer(lessonId) {
	return useAppStore("progress", ({ progress }) =>
		progress.interviewAnswers.get(lessonId, EMPTY_ANSWER),
	);
}

/**
 * Returns the position of a question among the learner's own, and the way on from it.
 *
 * @param {string} lessonId
 */
export function useQuestionNavigation(lessonId) {
	const navigation = useNavigation();
	const { questions, openTask } = useInterviewQuestions();
	const questionNumber = questions.findIndex(({ lesson }) => lesson.id === lessonId) + 1;
	const nextQuestion = questions[questionNumber];

	function openNext() {
		if (!nextQuestion) navigation.popTo("MyInterview");
		else if (nextQuestion.isLocked) openTask({ kind: "prepare", question: nextQuestion });
		else navigation.replace("InterviewQuestion", { lessonId: nextQuestion.lesson.id });
	}

	return { questionNumber, questionCount: questions.length, isLast: !nextQuestion, openNext };
}
