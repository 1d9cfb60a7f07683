import { useCourses } from "../../hooks/courses/useCourses";
import CourseDetail from "../courses/CourseDetail";
import LoadingScreen from "../ui/LoadingScreen";

export default function CourseScreen({ route }) {
	const { courses = [], lessonProgress, reload } = useCourses();
	const course = courses.find(({ id }) => id === route.params.courseId);
	// The course can disappear while it is open: it is retired, or another phone switches language.
	if (!course) return <LoadingScreen resource={{ error: { code: "not_found" }, reload }} />;

	return <CourseDetail course={course} lessonProgress={lessonProgress} />;
}
