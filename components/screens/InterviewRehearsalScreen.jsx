import { useRehearsal } from "../../hooks/interview/useRehearsal";
import { useLesson } from "../../hooks/lesson/useLesson";
import { getQuestionItems } from "../../src/domain/interview/questionItems";
import { REHEARSAL_STAGES } from "../../src/domain/interview/rehearsal";
import RehearsalResult from "../interview/RehearsalResult";
import RehearsalRound from "../interview/RehearsalRound";
import LoadingScreen from "../ui/LoadingScreen";
import ScreenFrame from "../ui/ScreenFrame";
import StepHeader from "../ui/StepHeader";

export default function InterviewRehearsalScreen({ route }) {
	const { lessonId } = route.params;
	const resource = useLesson(lessonId);
	const rehearsal = useRehearsal(lessonId);
	if (!resource.data) return <LoadingScreen resource={resource} />;

	const { question, followUp } = getQuestionItems(resource.data);
	return (
		<ScreenFrame
			header={<StepHeader stepNumber={rehearsal.level} stepCount={REHEARSAL_STAGES.length} />}
		>
			{rehearsal.isFinished ? (
				<RehearsalResult followUp={followUp} rehearsal={rehearsal} />
			) : (
				<RehearsalRound question={question} rehearsal={rehearsal} />
			)}
		</ScreenFrame>
	);
}
