import { useLesson } from "../../hooks/lesson/useLesson";
import LessonPlayer from "../lesson/LessonPlayer";
import VoiceGate from "../lesson/VoiceGate";
import LoadingScreen from "../ui/LoadingScreen";

export default function LessonScreen({ route }) {
	const lesson = useLesson(route.params.lessonId);
	if (!lesson.data) return <LoadingScreen resource={lesson} />;
	return (
		<VoiceGate lesson={lesson.data}>
			<LessonPlayer lesson={lesson.data} />
		</VoiceGate>
	);
}
