import { useLesson } from "../../hooks/lesson/useLesson";
import LessonPlayer from "../lesson/LessonPlayer";
import LoadingScreen from "../ui/LoadingScreen";

export default function LessonScreen({ route }) {
	const lesson = useLesson(route.params.lessonId);
	return lesson.data ? <LessonPlayer lesson={lesson.data} /> : <LoadingScreen resource={lesson} />;
}
