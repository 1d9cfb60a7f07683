import { useExamStart } from "../../hooks/exam/useExamStart";
import ExamSession from "../exam/ExamSession";
import LoadingScreen from "../ui/LoadingScreen";

export default function ExamScreen({ route }) {
	const start = useExamStart(route.params);
	return start.data ? <ExamSession store={start.data} /> : <LoadingScreen resource={start} />;
}
