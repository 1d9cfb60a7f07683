import { isOwnCourse } from "./access";

/** @import { Course, LessonSummary, User } from "../../services/api/schema" */
/** @typedef {import("./progressState").Progress["lessons"]} LessonProgressById */
/** @typedef {{course: Course, lesson: LessonSummary}} CourseLesson */

/**
 * Reports whether the lesson with `lessonId` was finished at least once.
 *
 * @param {LessonProgressById} lessonProgress
 * @param {string} lessonId
 */
export function isLessonDone(lessonProgress, lessonId) {
	return lessonProgress.get(lessonId)?.status === "done";
}

/**
 * @param {Course} course
 * @param {LessonProgressById} lessonProgress
 */
export function countDoneLessons(course, lessonProgress) {
	return course.lessons.filter(({ id }) => isLessonDone(lessonProgress, id)).length;
}

/**
 * Returns the lessons of `courses`, without those that are only for another position or track.
 *
 * @param {Course[]} courses
 * @param {User} user
 * @returns {CourseLesson[]}
 */
export function listOwnLessons(courses, user) {
	const fitsUser = ({ position = user.position, track = user.track }) =>
		position === user.position && track === user.track;
	return courses.flatMap((course) =>
		course.lessons.filter(fitsUser).map((lesson) => ({ course, lesson })),
	);
}

/**
 * Sorts the catalog into the sections of the Courses tab. Other tracks' courses are left out.
 *
 * @param {Course[]} courses
 * @param {User} user
 */
export function groupCourses(courses, user) {
	return {
		starterCourse: courses.find(({ kind }) => kind === "starter"),
		jobCourses: courses.filter((course) => course.kind !== "level" && isOwnCourse(course, user)),
		levelCourses: courses.filter(({ kind }) => kind === "level"),
		interviewCourse: courses.find(({ kind }) => kind === "interview"),
		otherPositionCourses: courses.filter(
			({ kind, position }) => kind === "position" && position !== user.position,
		),
	};
}

/** @param {{packBytes: number}[]} lessons */
export function sumPackBytes(lessons) {
	return lessons.reduce((sum, { packBytes }) => sum + packBytes, 0);
}
