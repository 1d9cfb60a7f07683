import { useNavigation } from "@react-navigation/native";
import { canPlayLesson, getEffectiveEntitlement, getEntitlementAt } from "../../src/domain/access";
import { isLessonDone } from "../../src/domain/courses";
import { useAppStore } from "../app/useAppContext";
import { useNow } from "../app/useNow";
import { useUser } from "../app/useUser";

/** Returns the learner's plan, the lock state of content, and navigation that respects the locks. */
export function useAccess() {
	const navigation = useNavigation();
	const user = useUser();
	const nowMs = useNow().wallMs;
	const cached = useAppStore("entitlement", (state) => state.cached);
	const lessonIndex = useAppStore("lessons", (state) => state.index);
	const lessonProgress = useAppStore("progress", (state) => state.progress.lessons);

	function canPlay(lesson, course) {
		const isOnDevice = lesson.id in lessonIndex;
		const isFinished = isLessonDone(lessonProgress, lesson.id);
		return canPlayLesson({ lesson, course, user, cached, isOnDevice, isFinished, nowMs });
	}

	function isCourseLocked(course) {
		return !course.lessons.some((lesson) => canPlay(lesson, course));
	}

	function navigateIfUnlocked(isUnlocked, routeName, params) {
		if (isUnlocked) navigation.navigate(routeName, params);
		else navigation.navigate("Paywall");
	}

	const { tier } = getEffectiveEntitlement(cached, nowMs);
	return {
		tier,
		/** Unlike `tier`, it does not become free when the plan cannot be refreshed. */
		purchasedTier: getEntitlementAt(cached.entitlement, nowMs).tier,
		canPlay,
		isCourseLocked,
		openLesson: (lesson, course) =>
			navigateIfUnlocked(canPlay(lesson, course), "Lesson", { lessonId: lesson.id }),
		openCourse: (course) =>
			navigateIfUnlocked(!isCourseLocked(course), "Course", { courseId: course.id }),
		openScreening: () =>
			navigateIfUnlocked(tier !== "free", "ExamIntro", {
				kind: "screening",
				studyLang: user.studyLang,
			}),
	};
}
