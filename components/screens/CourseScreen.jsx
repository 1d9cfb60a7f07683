import { useCourses } from "../../hooks/useCourses";
import LessonList from "../courses/LessonList";
import LoadingScreen from "../ui/LoadingScreen";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";

export default function CourseScreen({ route }) {
	const { courses = [], lessonProgress, reload } = useCourses();
	const course = courses.find(({ id }) => id === route.params.courseId);
	// The course can disappear while it is open: it is retired, or another phone switches language.
	if (!course) return <LoadingScreen resource={{ error: { code: "not_found" }, reload }} />;

	return (
		<Screen hasOwnScroll header={<ScreenHeader />}>
			<LessonList course={course} lessonProgress={lessonProgress} />
		</Screen>
	);
}
