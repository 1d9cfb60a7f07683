import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import { useFrameEditor } from "../../hooks/interview/useFrameEditor";
import { useQuestionNavigation } from "../../hooks/interview/useInterviewQuestion";
import { getQuestionItems } from "../../src/domain/interview/questionItems";
import MissingVoiceNotice from "../phrases/MissingVoiceNotice";
import ReportButton from "../report/ReportButton";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import HeaderActions from "../ui/HeaderActions";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import Section from "../ui/Section";
import AnswerCard from "./AnswerCard";
import AnswerSounds from "./AnswerSounds";
import ModelAnswer from "./ModelAnswer";
import QuestionCard from "./QuestionCard";

/** A question with the learner's answer. The main action is the next step of preparing it. */
export default function QuestionDetail({ lesson }) {
	const navigation = useNavigation();
	const { t, language } = useLocale();
	const { question, modelAnswer, followUp } = getQuestionItems(lesson);
	const { questionNumber, questionCount, isLast, openNext } = useQuestionNavigation(lesson.id);
	const editor = useFrameEditor(question);
	const { text, rehearsalLevel } = editor.answer;

	function listActions() {
		const fill = { label: t("interview.fillBlanks"), onPress: editor.selectFirstOpenBlank };
		const rehearse = {
			icon: "mic",
			label: t("interview.rehearse"),
			onPress: () => navigation.navigate("InterviewRehearsal", { lessonId: lesson.id }),
		};
		const next = {
			icon: isLast ? "list" : "arrow-forward",
			label: t(isLast ? "interview.allQuestions" : "interview.nextQuestion"),
			onPress: openNext,
		};
		if (!text) return [fill, next];
		return rehearsalLevel === 0 ? [rehearse, next] : [next, rehearse];
	}

	const [mainAction, otherAction] = listActions();
	return (
		<Screen
			showsOverflow
			header={
				<ScreenHeader title={t("interview.position", { questionNumber, questionCount })}>
					<HeaderActions>
						<ReportButton items={[question, modelAnswer, followUp]} />
					</HeaderActions>
				</ScreenHeader>
			}
			footer={
				<Row gap="sm">
					<IconButton isFilled {...otherAction} />
					<Button fill {...mainAction} />
				</Row>
			}
		>
			<QuestionCard item={question} />
			<AppText variant="small" color="secondaryText">
				{question.note[language]}
			</AppText>
			<Section title={t("interview.yourAnswer")}>
				<AnswerCard editor={editor} />
				{Boolean(text) && <AnswerSounds lessonId={lesson.id} item={{ textTarget: text }} />}
			</Section>
			<ModelAnswer item={modelAnswer} />
			<Section title={t("interview.followUp")}>
				<QuestionCard item={followUp} variant="strong" />
			</Section>
			{Boolean(text) && <MissingVoiceNotice entry={question} />}
		</Screen>
	);
}
