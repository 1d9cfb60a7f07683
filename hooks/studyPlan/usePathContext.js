import { useToday } from "../app/useNow";
import { useUser } from "../app/useUser";
import { useCourses } from "../courses/useCourses";

/** @returns {import("../../src/domain/learningPath").PathContext} Without courses until they load. */
export function usePathContext() {
	const { courses = [], lessonProgress } = useCourses();
	return { courses, user: useUser(), lessonProgress, today: useToday() };
}
