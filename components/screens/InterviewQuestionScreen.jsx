import { useLesson } from "../../hooks/lesson/useLesson";
import QuestionDetail from "../interview/QuestionDetail";
import LoadingScreen from "../ui/LoadingScreen";

export default function InterviewQuestionScreen({ route }) {
	const resource = useLesson(route.params.lessonId);
	if (!resource.data) return <LoadingScreen resource={resource} />;
	return <QuestionDetail lesson={resource.data} />;
}
