import { useLocale } from "../../hooks/app/useLocale";
import { useAccess } from "../../hooks/courses/useAccess";
import { useCourses } from "../../hooks/courses/useCourses";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import AppText from "../ui/AppText";
import PageTitle from "../ui/PageTitle";
import LockedLessons from "./LockedLessons";

/**
 * Says what the learner tried to open. For a course, it lists the lessons that a purchase unlocks.
 * `children` is the offer, which under large text comes before those details.
 */
export default function PaywallReason({ reason, courseId, children }) {
	const { t, translateField } = useLocale();
	const { canPlay } = useAccess();
	const isCompact = useIsCompact();
	const course = useCourses().courses?.find(({ id }) => id === courseId);

	function describeReason() {
		return {
			title: t(`paywall.reasons.${reason}.title`),
			details: (
				<AppText variant="small" color="secondaryText">
					{t(`paywall.reasons.${reason}.message`)}
				</AppText>
			),
		};
	}

	function describeCourse() {
		const lockedLessons = course.lessons.filter((lesson) => !canPlay(lesson, course));
		const isPartlyOpen = lockedLessons.length < course.lessons.length;
		return {
			title: t(isPartlyOpen ? "paywall.continueCourse" : "paywall.unlockCourse", {
				course: course.level ?? translateField(course, "title"),
			}),
			details: lockedLessons.length > 0 && <LockedLessons lessons={lockedLessons} />,
		};
	}

	const { title, details } = course ? describeCourse() : describeReason();
	return (
		<>
			<PageTitle title={title} />
			{!isCompact && details}
			{children}
			{isCompact && details}
		</>
	);
}
