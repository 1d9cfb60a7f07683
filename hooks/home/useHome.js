import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { countDoneLessons } from "../../src/domain/courses";
import { useAccess } from "../courses/useAccess";
import { useCourses } from "../courses/useCourses";
import { useNextLesson } from "../courses/useNextLesson";
import { useDueCardCount } from "../review/useDueCards";
import { useNow } from "../app/useNow";
import { useUser } from "../app/useUser";

/** Returns what Home shows. After a tap on the reminder it opens the review or the next lesson. */
export function useHome() {
	const navigation = useNavigation();
	const isReminderTap = useRoute().params?.isReminderTap;
	const user = useUser();
	const hour = new Date(useNow().wallMs).getHours();
	const catalog = useCourses();
	const { openLesson } = useAccess();
	const dueCount = useDueCardCount();
	const next = useNextLesson();
	const openNextLesson = () => openLesson(next.lesson, next.course);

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
		next: next && {
			...next,
			doneCount: countDoneLessons(next.course, catalog.lessonProgress),
		},
		openNextLesson,
	};
}

function getDayPeriod(hour) {
	if (hour < 5 || hour >= 18) return "evening";
	return hour < 12 ? "morning" : "afternoon";
}
