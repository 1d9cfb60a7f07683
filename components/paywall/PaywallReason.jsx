import { useLocale } from "../../hooks/app/useLocale";
import { useAccess } from "../../hooks/courses/useAccess";
import { useCourses } from "../../hooks/courses/useCourses";
import PageTitle from "../ui/PageTitle";
import LockedLessons from "./LockedLessons";

/** Says what the learner tried to open. For a course, it lists the lessons that a purchase unlocks. */
export default function PaywallReason({ reason, courseId }) {
	const { t, translateField } = useLocale();
	const { canPlay } = useAccess();
	const course = useCourses().courses?.find(({ id }) => id === courseId);

	if (!course) {
		return (
			<PageTitle
				title={t(`paywall.reasons.${reason}.title`)}
				subtitle={t(`paywall.reasons.${reason}.message`)}
			/>
		);
	}
	const lockedLessons = course.lessons.filter((lesson) => !canPlay(lesson, course));
	const isPartlyOpen = lockedLessons.length < course.lessons.length;
	return (
		<>
			<PageTitle
				title={t(isPartlyOpen ? "paywall.continueCourse" : "paywall.unlockCourse", {
					course: course.level ?? translateField(course, "title"),
				})}
			/>
			{lockedLessons.length > 0 && <LockedLessons lessons={lockedLessons} />}
		</>
	);
}
