import { listOwnLessons } from "../../src/domain/courses";
import { findNextLesson, listPathLessons } from "../../src/domain/learningPath";
import { selectIsOnline } from "../../src/stores/connectionStore";
import { useAppStore } from "../app/useAppContext";
import { usePathContext } from "../studyPlan/usePathContext";
import { useAccess } from "./useAccess";

/** @import { Course, LessonSummary } from "../../services/api/schema" */

/**
 * Returns the lesson that Home and a lesson's summary lead to.
 *
 * @param {string} [currentCourseId] The course that the learner is in. It goes first if they chose
 *   it from outside their path.
 * @returns {{course: Course, lesson: LessonSummary, isLocked: boolean} | undefined}
 */
export function useNextLesson(currentCourseId) {
	const context = usePathContext();
	const { courses, user, lessonProgress } = context;
	const { canPlay } = useAccess();
	const isOnline = useAppStore("connection", selectIsOnline);
	const lessonIndex = useAppStore("lessons", (state) => state.index);
	const canLoad = ({ id }) => isOnline || id in lessonIndex;

	const path = listPathLessons(context);
	const extraCourses = courses.filter(
		(course) => course.id === currentCourseId && !path.some((entry) => entry.course === course),
	);
	const lessons = [...listOwnLessons(extraCourses, user), ...path];
	const next = findNextLesson(lessons, { lessonProgress, canPlay, canLoad });
	return next && { ...next, isLocked: !canPlay(next.lesson, next.course) };
}
