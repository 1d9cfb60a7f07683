import { listOwnLessons } from "./courses";

import { listSituationImageUrls } from "./shiftPhrases";

/** @import { Course, Lesson, LessonSummary, User } from "../../services/api/schema" */

/**
 * Reports whether `course` holds shift phrases or interview questions, and not lessons to play.
 *
 * @param {Course} course
 */
export function isCollection({ kind }) {
	return kind === "phrasebook" || kind === "interview_questions";
}

/**
 * Returns the lessons of the shift phrases or of the interview questions that fit the learner's
 * position and track, in their published order.
 *
 * @param {Course[]} courses
 * @param {"phrasebook" | "interview_questions"} kind
 * @param {User} user
 * @returns {{course: Course, lesson: LessonSummary}[]}
 */
export function listCollectionLessons(courses, kind, user) {
	return listOwnLessons(
		courses.filter((course) => course.kind === kind),
		user,
	);
}

/**
 * Returns the small files that arrive and stay with a collection's text: the pictures of situations,
 * and the clip of an interview question, which a mock interview needs.
 *
 * @param {Lesson} lesson
 */
export function listEssentialMediaUrls(lesson) {
	const questions = lesson.items.filter(({ type }) => type === "interview_question");
	return [
		...listSituationImageUrls(lesson),
		...questions.flatMap(({ audioUrl }) => audioUrl ?? []),
	];
}
