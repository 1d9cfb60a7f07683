import { useCourses } from "../../hooks/courses/useCourses";
import { useDistinctCourseTitle } from "../../hooks/courses/useDistinctCourseTitle";
import { useLocale } from "../../hooks/app/useLocale";
import { useUser } from "../../hooks/app/useUser";
import { isOwnCourse } from "../../src/domain/access";
import { countDoneLessons } from "../../src/domain/courses";
import CountBarList from "../ui/CountBarList";
import Section from "../ui/Section";

/** Progress in the learner's own courses and in every other course that they have begun. */
export default function CourseProgress() {
	const { t } = useLocale();
	const getCourseTitle = useDistinctCourseTitle();
	const user = useUser();
	const { courses, lessonProgress } = useCourses();
	if (!courses) return null;

	const rows = courses
		.filter((course) => isOwnCourse(course, user) || countDoneLessons(course, lessonProgress) > 0)
		.map((course) => ({
			label: getCourseTitle(course),
			value: countDoneLessons(course, lessonProgress),
			max: course.lessons.length,
		}));
	return (
		<Section title={t("profile.courseProgress")}>
			<CountBarList rows={rows} />
		</Section>
	);
}
