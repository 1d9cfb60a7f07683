import { computeStudyPlan } from "../../src/domain/studyPlan";
import { useCourses } from "../courses/useCourses";
import { useToday } from "../app/useNow";
import { useUser } from "../app/useUser";

/** Returns the learner's study plan, or null. `draftSettings` previews other plan settings. */
export function useStudyPlan(draftSettings) {
	const user = { ...useUser(), ...draftSettings };
	const today = useToday();
	const { courses, lessonProgress } = useCourses();
	return courses ? computeStudyPlan({ courses, user, lessonProgress, today }) : null;
}
