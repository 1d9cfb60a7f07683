import { useLesson } from "../../hooks/lesson/useLesson";
import RolePlay from "../lesson/RolePlay";
import LoadingScreen from "../ui/LoadingScreen";

export default function RolePlayScreen({ route }) {
	const lesson = useLesson(route.params.lessonId);
	return lesson.data ? <RolePlay lesson={lesson.data} /> : <LoadingScreen resource={lesson} />;
}
