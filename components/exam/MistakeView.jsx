import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { NO_ANSWER } from "../../src/domain/assessments";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Label from "../ui/Label";
import Notice from "../ui/Notice";
import Pill from "../ui/Pill";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import StudyText from "../ui/StudyText";
import QuestionView from "./QuestionView";

export default function MistakeView({ attempt, mistake }) {
	const { t, translateField } = useLocale();
	const { questionIndex, correctOptionIndex, audioText } = mistake;
	const selectedIndex = attempt.answers[questionIndex];
	const question = attempt.questions[questionIndex];
	const isSkipped = selectedIndex === NO_ANSWER;

	return (
		<Stack gap="sm" style={styles.mistake}>
			<Row wrap gap="sm" justify="space-between">
				<AppText role="heading" variant="smallTitle">
					{t("exam.mistake", { number: questionIndex + 1 })}
				</AppText>
				{isSkipped && <Pill tone="wrong" icon="remove-circle" label={t("exam.notAnswered")} />}
			</Row>
			<QuestionView
				question={question}
				selectedIndex={selectedIndex}
				correctIndex={correctOptionIndex}
			>
				{/* Among the options, a lone tick would look like the learner's own correct answer. */}
				{isSkipped && (
					<Card>
						<Label>{t("exam.correctAnswer")}</Label>
						<StudyText variant="strong">{question.options[correctOptionIndex]}</StudyText>
					</Card>
				)}
			</QuestionView>
			{audioText && <Notice icon="headset" message={audioText} />}
			<Notice tone="accent" message={translateField(mistake, "explanation")} />
		</Stack>
	);
}

const styles = StyleSheet.create({ mistake: { paddingTop: SPACING.xl } });
