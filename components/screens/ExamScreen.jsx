import { useAttempt, useAttemptDetails } from "../../hooks/exam/useAttempt";
import { isOpen } from "../../src/domain/attempts";
import ExamSession from "../exam/ExamSession";
import LoadingScreen from "../ui/LoadingScreen";
import ExamResultScreen from "./ExamResultScreen";

/** An attempt's questions while it is open, and its result however it closes. */
export default function ExamScreen({ route }) {
	const attempt = useAttempt(route.params.attemptId);
	if (!attempt || !isOpen(attempt)) return <ExamResultScreen route={route} />;
	return <OpenAttempt attempt={attempt} />;
}

function OpenAttempt({ attempt }) {
	const details = useAttemptDetails(attempt.id);
	if (!details.data) return <LoadingScreen resource={details} />;
	return <ExamSession attempt={attempt} questions={details.data.questions} />;
}
