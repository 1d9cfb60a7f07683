import { isLessonDone, listOwnLessons } from "./courses";
import { compareTimestamps } from "./dates";
import { countDaysLeft, getGoalChoices } from "./goal";

/** @import { Course, LessonSummary, User } from "../../services/api/schema" */
/** @import { CourseLesson, LessonProgressById } from "./courses" */
/** @typedef {{courses: Course[], user: User, lessonProgress: LessonProgressById, today: string}} PathContext */

// This many A1 lessons teach the greetings, numbers and spelling of the starter course.
const STARTER_EQUIVALENT_LESSON_COUNT = 8;
// With a date this near, the goal's lessons cannot wait for the end of the starter course.
const NEAR_DATE_DAYS = 28;

/**
 * Orders the learner's lessons, finished ones included, with the most useful first.
 *
 * @param {PathContext} context
 * @returns {CourseLesson[]}
 */
export function listPathLessons({ courses, user, lessonProgress, today }) {
	const listLessons = (matchesCourse) => listOwnLessons(courses.filter(matchesCourse), user);
	const levelLessons = listLessons(({ level }) => level === user.currentLevel);
	const jobLessons = interleaveLists(
		listLessons(({ position }) => position === user.position),
		listLessons(({ track }) => track === user.track),
		2,
	);
	const goalLessons = {
		interview: listLessons(({ kind }) => kind === "interview"),
		joining: interleaveLists(
			jobLessons.filter(({ lesson }) => lesson.topic === "first_days"),
			jobLessons.filter(({ lesson }) => lesson.topic === "safety"),
		),
		general: [],
	}[getGoalChoices(user, today).goal ?? "general"];
	const otherJobLessons = jobLessons.filter((entry) => !goalLessons.includes(entry));

	if (user.currentLevel !== "A1") {
		return [...goalLessons, ...interleaveLists(otherJobLessons, levelLessons, 2)];
	}

	const doneLessons = levelLessons.filter(({ lesson }) => isLessonDone(lessonProgress, lesson.id));
	const needsStarter = doneLessons.length < STARTER_EQUIVALENT_LESSON_COUNT;
	const starterLessons = needsStarter ? listLessons(({ kind }) => kind === "starter") : [];
	const languageLessons = [...starterLessons, ...levelLessons];
	const leadingCount = countDaysLeft(user, today) <= NEAR_DATE_DAYS ? 1 : starterLessons.length;
	return [
		...languageLessons.slice(0, leadingCount),
		...interleaveLists(languageLessons.slice(leadingCount), [...goalLessons, ...otherJobLessons]),
	];
}

/**
 * Reports whether a lesson of the path is about the job, and not general language.
 *
 * @param {CourseLesson} entry
 */
export function isJobLesson({ course }) {
	return course.kind !== "level" && course.kind !== "starter";
}

/**
 * Chooses the lesson of Home's Continue card: the path's lesson that was studied last if it was
 * interrupted, and otherwise its first unfinished one. A lesson that is locked or cannot be loaded
 * is returned only when there is no other.
 *
 * @param {CourseLesson[]} path
 * @param {{lessonProgress: LessonProgressById, canPlay: (lesson: LessonSummary, course: Course) => boolean, canLoad: (lesson: LessonSummary) => boolean}} context
 * @returns {CourseLesson | undefined}
 */
export function findNextLesson(path, { lessonProgress, canPlay, canLoad }) {
	const getUpdatedAt = ({ lesson }) => lessonProgress.get(lesson.id)?.updatedAt;
	const latest = path
		.filter(getUpdatedAt)
		.sort((first, second) => compareTimestamps(getUpdatedAt(first), getUpdatedAt(second)))
		.slice(-1);
	const candidates = [...latest, ...path].filter(
		({ lesson }) => !isLessonDone(lessonProgress, lesson.id),
	);
	const unlocked = candidates.filter(({ lesson, course }) => canPlay(lesson, course));
	return unlocked.find(({ lesson }) => canLoad(lesson)) ?? unlocked[0] ?? candidates[0];
}

/** Takes `runLength` elements of `first`, then one of `second`, until both are used up. */
function interleaveLists(first, second, runLength = 1) {
	const length = Math.max(Math.ceil(first.length / runLength), second.length);
	return Array.from({ length }, (_, index) => [
		...first.slice(index * runLength, (index + 1) * runLength),
		...second.slice(index, index + 1),
	]).flat();
}
