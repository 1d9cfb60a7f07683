import { useLocale } from "../../hooks/app/useLocale";
import { getAnswerStatus } from "../../src/domain/interview/interviewTasks";
import { REHEARSAL_STAGES } from "../../src/domain/interview/rehearsal";
import Badge from "../ui/Badge";
import LinkCard from "../ui/LinkCard";
import Pill from "../ui/Pill";
import Row from "../ui/Row";
import StudyText from "../ui/StudyText";

const PILLS_BY_STATUS = {
	draft: { icon: "create", tone: "information" },
	prepared: { icon: "document-text", tone: "accent" },
	weak: { icon: "refresh", tone: "accent" },
	rehearsed: { icon: "mic", tone: "correct" },
	memorized: { icon: "checkmark-circle", tone: "correct" },
};

/** One of the learner's questions, with the state of its answer. A locked one still shows the answer. */
export default function QuestionRow({ question: { lesson, answer, isLocked }, number, onPress }) {
	const { t, translateField } = useLocale();
	const status = getAnswerStatus(answer);
	const levels = { level: answer.rehearsalLevel, max: REHEARSAL_STAGES.length };

	return (
		<LinkCard
			leading={<Badge text={number} />}
			title={lesson.title}
			subtitle={translateField(lesson, "title")}
			isLocked={isLocked}
			onPress={onPress}
		>
			{isLocked && Boolean(answer.text) && <StudyText variant="small">{answer.text}</StudyText>}
			{!isLocked && status !== "new" && (
				<Row>
					<Pill label={t(`interview.status.${status}`, levels)} {...PILLS_BY_STATUS[status]} />
				</Row>
			)}
		</LinkCard>
	);
}
