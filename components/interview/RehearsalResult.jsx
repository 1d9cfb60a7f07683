import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import ScreenBody from "../ui/ScreenBody";
import Section from "../ui/Section";
import StudyText from "../ui/StudyText";
import AnswerSounds from "./AnswerSounds";
import QuestionCard from "./QuestionCard";

/** Shows the whole answer beside the recording of a `rehearsal`'s finished round. */
export default function RehearsalResult({ followUp, rehearsal }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const { answer, isRecorded, isLastStage } = rehearsal;

	const footer = (
		<Row gap="sm">
			<IconButton
				isFilled
				icon="refresh"
				label={t("interview.rehearsal.repeat")}
				onPress={rehearsal.repeatRound}
			/>
			{isLastStage ? (
				<Button fill label={t("common.done")} onPress={navigation.goBack} />
			) : (
				<Button fill label={t("interview.rehearsal.next")} onPress={rehearsal.startNextRound} />
			)}
		</Row>
	);
	return (
		<ScreenBody showsOverflow footer={footer}>
			<Notice
				tone="correct"
				message={t(isRecorded ? "interview.rehearsal.recorded" : "interview.rehearsal.finished")}
			/>
			<AnswerSounds
				lessonId={answer.lessonId}
				item={{ textTarget: answer.text }}
				hasRecording={isRecorded}
			/>
			<Card>
				<StudyText>{answer.text}</StudyText>
			</Card>
			<Section title={t("interview.followUp")}>
				<QuestionCard item={followUp} variant="strong" />
			</Section>
		</ScreenBody>
	);
}
