import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { useStudyLang } from "../../hooks/app/useStudyLang";
import { useAnnouncement } from "../../hooks/ui/useAnnouncement";
import { EXERCISE_POINTS } from "../../src/domain/points";
import { formatSentence } from "../../src/domain/wordOrder";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import ScrollArea from "../ui/ScrollArea";
import Stack from "../ui/Stack";
import { getGradeTone, GRADE_ICONS } from "./gradeTone";

/** The verdict on an answer, with the right answer and its explanation. `children` follow them. */
export default function Feedback({ item, grade, isScored, onContinue, children }) {
	const { t, translateField } = useLocale();
	const studyLang = useStudyLang();
	const tone = getGradeTone(grade);
	const verdict = t(`lesson.verdicts.${tone}`);
	// The explanation of a word order is its cue, which is on the screen already.
	const isWordOrder = item.exercise.format === "word_order";
	const answer = isWordOrder ? formatSentence(item, studyLang) : item.exercise.answer;
	const explanation = !isWordOrder && translateField(item, "explanation");
	useAnnouncement(verdict);

	return (
		<>
			<ScrollArea showsOverflow contentStyle={styles.content}>
				<Row gap="sm">
					<Icon name={GRADE_ICONS[tone]} size={26} color={tone} />
					<Stack fill>
						<AppText variant="heading" color={tone}>
							{verdict}
						</AppText>
					</Stack>
					{grade.isCorrect && isScored && (
						<AppText variant="strong" color={tone}>
							+{EXERCISE_POINTS}
						</AppText>
					)}
				</Row>
				{!grade.isCorrect && (
					<AppText variant="strong">{t("lesson.correctAnswer", { answer })}</AppText>
				)}
				{grade.standardSpelling && (
					<AppText variant="strong">{t("lesson.standardSpelling", grade)}</AppText>
				)}
				{Boolean(explanation) && <AppText variant="small">{explanation}</AppText>}
				{children}
			</ScrollArea>
			<Button variant={tone} label={t("common.continue")} onPress={onContinue} />
		</>
	);
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm, paddingVertical: SPACING.xs } });
