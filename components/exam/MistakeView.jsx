import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import AppText from "../ui/AppText";
import Notice from "../ui/Notice";
import Stack from "../ui/Stack";
import QuestionView from "./QuestionView";

export default function MistakeView({ attempt, mistake }) {
	const { t, translateField } = useLocale();
	const { questionIndex, correctOptionIndex, audioText } = mistake;

	return (
		<Stack gap="sm" style={styles.mistake}>
			<AppText role="heading" variant="smallTitle">
				{t("exam.mistake", { number: questionIndex + 1 })}
			</AppText>
			<QuestionView
				question={attempt.questions[questionIndex]}
				selectedIndex={attempt.answers[questionIndex]}
				correctIndex={correctOptionIndex}
			/>
			{audioText && <Notice icon="headset" message={audioText} />}
			<Notice tone="accent" message={translateField(mistake, "explanation")} />
		</Stack>
	);
}

const styles = StyleSheet.create({ mistake: { paddingTop: SPACING.xl } });
