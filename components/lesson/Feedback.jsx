import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/ui/useAnnouncement";
import { useLocale } from "../../hooks/app/useLocale";
import { EXERCISE_POINTS } from "../../src/domain/points";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import { getGradeTone } from "./gradeTone";

export default function Feedback({ item, grade, isRetry, onContinue }) {
	const { t, translateField } = useLocale();
	const tone = getGradeTone(grade);
	const verdict = t(`lesson.verdicts.${tone}`);
	useAnnouncement(verdict);

	return (
		<>
			<ScrollView contentContainerStyle={styles.content}>
				<Row gap="sm">
					<Icon
						name={grade.isCorrect ? "checkmark-circle" : "close-circle"}
						size={26}
						color={tone}
					/>
					<Stack fill>
						<AppText variant="heading" color={tone}>
							{verdict}
						</AppText>
					</Stack>
					{grade.isCorrect && !isRetry && (
						<AppText variant="strong" color={tone}>
							+{EXERCISE_POINTS}
						</AppText>
					)}
				</Row>
				{!grade.isCorrect && (
					<AppText variant="strong">
						{t("lesson.correctAnswer", { answer: formatAnswer(item.exercise) })}
					</AppText>
				)}
				{grade.standardSpelling && (
					<AppText variant="strong">{t("lesson.standardSpelling", grade)}</AppText>
				)}
				<AppText variant="small">{translateField(item, "explanation")}</AppText>
			</ScrollView>
			<Button variant={tone} label={t("common.continue")} onPress={onContinue} />
		</>
	);
}

/** A word-order answer is stored in mid-sentence case, so that no tile gives away the first word. */
function formatAnswer({ format, answer }) {
	return format === "word_order" ? answer[0].toUpperCase() + answer.slice(1) : answer;
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm, paddingVertical: SPACING.xs } });
