import { findNextLesson } from "../../src/domain/courses";
import { selectIsOnline } from "../../src/stores/connectionStore";
import { useAppStore } from "../app/useAppContext";
import { useUser } from "../app/useUser";
import { useAccess } from "./useAccess";
import { useCourses } from "./useCourses";

/** @import { Course, LessonSummary } from "../../services/api/schema" */

/**
 * Returns the lesson that Home and a lesson's summary lead to.
 *
 * @returns {{course: Course, lesson: LessonSummary, isLocked: boolean} | undefined}
 */
export function useNextLesson() {
	const user = useUser();
	const { courses = [], lessonProgress } = useCourses();
	const { canPlay } = useAccess();
	const isOnline = useAppStore("connection", selectIsOnline);
	const lessonIndex = useAppStore("lessons", (state) => state.index);
	const canLoad = ({ id }) => isOnline || id in lessonIndex;
	const next = findNextLesson({ courses, user, lessonProgress, canPlay, canLoad });
	return next && { ...next, isLocked: !canPlay(next.lesson, next.course) };
}
