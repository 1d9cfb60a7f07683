import { useNavigation } from "@react-navigation/native";
import { canPlayLesson, getEffectiveEntitlement, getEntitlementAt } from "../../src/domain/access";
import { isLessonDone } from "../../src/domain/courses";
import { useAppStore } from "../app/useAppContext";
import { useNow } from "../app/useNow";
import { useUser } from "../app/useUser";

/** Returns the learner's tier, the lock state of content, and navigation that respects the locks. */
export function useAccess() {
	const navigation = useNavigation();
	const user = useUser();
	const nowMs = useNow().wallMs;
	const cached = useAppStore("entitlement", (state) => state.cached);
	const lessonIndex = useAppStore("lessons", (state) => state.index);
	const lessonProgress = useAppStore("progress", (state) => state.progress.lessons);
	const { tier } = getEffectiveEntitlement(cached, nowMs);

	function canPlay(lesson, course) {
		const isOnDevice = lesson.id in lessonIndex;
		const isFinished = isLessonDone(lessonProgress, lesson.id);
		return canPlayLesson({ lesson, course, user, cached, isOnDevice, isFinished, nowMs });
	}

	function isCourseLocked(course) {
		return !course.lessons.some((lesson) => canPlay(lesson, course));
	}

	function openLesson(lesson, course) {
		if (canPlay(lesson, course)) navigation.navigate("Lesson", { lessonId: lesson.id });
		else navigation.navigate("Paywall", { courseId: course.id });
	}

	function openCourse(course) {
		navigation.navigate(isCourseLocked(course) ? "Paywall" : "Course", { courseId: course.id });
	}

	function openScreening() {
		if (tier === "free") navigation.navigate("Paywall", { reason: "screening" });
		else navigation.navigate("ExamIntro", { kind: "screening", studyLang: user.studyLang });
	}

	return {
		tier,
		/** Unlike `tier`, it does not become free when the entitlement cannot be refreshed. */
		purchasedTier: getEntitlementAt(cached.entitlement, nowMs).tier,
		canPlay,
		isCourseLocked,
		openLesson,
		openCourse,
		openScreening,
	};
}
