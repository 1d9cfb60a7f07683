import { isOwnCourse } from "./access";
import { compareTimestamps } from "./dates";

/** @import { Course, LessonSummary, User } from "../../services/api/schema" */
/** @typedef {import("./progressState").Progress["lessons"]} LessonProgressById */
/** @typedef {{course: Course, lesson: LessonSummary}} CourseLesson */

const STUDY_ORDER = ["position", "interview", "life_board", "life_hotel", "level"];

/** Reports whether the lesson with `lessonId` was finished at least once. */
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

/** Reports whether `course` is one of the learner's own, or prepares for their interview date. */
export function isPlannedCourse(course, user) {
	const hasInterviewDate = Boolean(user.targetDate) && user.targetKind === "interview";
	return course.kind === "interview" ? hasInterviewDate : isOwnCourse(course, user);
}

/**
 * Chooses the lesson of Home's Continue card. It prefers an interrupted lesson, then the course
 * studied last, then the planned courses. A lesson that is locked or cannot be loaded is returned
 * only when there is no other.
 *
 * @param {{courses: Course[], user: User, lessonProgress: LessonProgressById, canPlay: (lesson: LessonSummary, course: Course) => boolean, canLoad: (lesson: LessonSummary) => boolean}} context
 * @returns {{course: Course, lesson: LessonSummary} | undefined}
 */
export function findNextLesson({ courses, user, lessonProgress, canPlay, canLoad }) {
	const latest = findLatestLesson(courses, lessonProgress);
	const plannedCourses = STUDY_ORDER.flatMap((kind) =>
		courses.filter((course) => course.kind === kind && isPlannedCourse(course, user)),
	);
	const candidates = [
		...(latest ? [latest, ...listLessons([latest.course])] : []),
		...listLessons(plannedCourses),
	].filter(({ lesson }) => !isLessonDone(lessonProgress, lesson.id));
	const unlocked = candidates.filter(({ lesson, course }) => canPlay(lesson, course));
	return unlocked.find(({ lesson }) => canLoad(lesson)) ?? unlocked[0] ?? candidates[0];
}

/** @param {{packBytes: number}[]} lessons */
export function sumPackBytes(lessons) {
	return lessons.reduce((sum, { packBytes }) => sum + packBytes, 0);
}

function listLessons(courses) {
	return courses.flatMap((course) => course.lessons.map((lesson) => ({ course, lesson })));
}

function findLatestLesson(courses, lessonProgress) {
	const getUpdatedAt = ({ lesson }) => lessonProgress.get(lesson.id)?.updatedAt;
	return listLessons(courses)
		.filter(getUpdatedAt)
		.sort((first, second) => compareTimestamps(getUpdatedAt(first), getUpdatedAt(second)))
		.at(-1);
}
