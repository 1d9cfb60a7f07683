import { useIsFocused, useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useAccess } from "../courses/useAccess";
import { useCourses } from "../courses/useCourses";
import { useNextLesson } from "../courses/useNextLesson";
import { useStudyPlan } from "../studyPlan/useStudyPlan";
import { useNow } from "../app/useNow";
import { useUser } from "../app/useUser";
import { useDailyTasks } from "./useDailyTasks";

/** Returns what Home shows. After a tap on the reminder it opens the review or the next lesson. */
export function useHome() {
	const navigation = useNavigation();
	const isFocused = useIsFocused();
	const { isReminderTap, asksForGoal } = useRoute().params ?? {};
	const user = useUser();
	const hour = new Date(useNow().wallMs).getHours();
	const catalog = useCourses();
	const { openLesson } = useAccess();
	const studyPlan = useStudyPlan();
	const tasks = useDailyTasks(studyPlan);
	const dueCount = tasks.find(({ kind }) => kind === "review").remainingCount;
	const next = useNextLesson();
	const openNextLesson = () =>
		next ? openLesson(next.lesson, next.course) : navigation.navigate("Courses");

	const handleReminderTap = useEffectEvent(() => {
		navigation.setParams({ isReminderTap: false });
		if (dueCount > 0) navigation.navigate("Review");
		else if (next && !next.isLocked) openNextLesson();
	});
	useEffect(() => {
		if (isReminderTap) handleReminderTap();
	}, [isReminderTap]);

	return {
		user,
		dayPeriod: getDayPeriod(hour),
		catalog,
		dueCount,
		studyPlan,
		tasks,
		next,
		openNextLesson,
		goalSheet: {
			// After onboarding, Home may lie under the placement test, and the study plan needs the courses.
			isOpen: Boolean(asksForGoal && isFocused && catalog.courses),
			open: () => navigation.setParams({ asksForGoal: true }),
			close: () => navigation.setParams({ asksForGoal: false }),
		},
	};
}

function getDayPeriod(hour) {
	if (hour < 5 || hour >= 18) return "evening";
	return hour < 12 ? "morning" : "afternoon";
}
