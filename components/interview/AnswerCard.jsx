import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useLocale } from "../../hooks/app/useLocale";
import { useSheet } from "../../hooks/ui/useSheet";
import { useStyles } from "../../hooks/ui/useTheme";
import { formatDraft, translateFrame } from "../../src/domain/interview/answerFrame";
import ConfirmSheet from "../modals/ConfirmSheet";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Row from "../ui/Row";
import StudyText from "../ui/StudyText";
import BlankSheet from "./BlankSheet";
import FrameText from "./FrameText";

/** The learner's answer, as a frame with its meaning or as custom text. `editor` is from `useFrameEditor`. */
export default function AnswerCard({ editor }) {
	const styles = useStyles(createStyles);
	const navigation = useNavigation();
	const { t, language } = useLocale();
	const discardSheet = useSheet();
	const { lessonId, frame, answer, isCustom } = editor;
	const meaning =
		isCustom || !answer.text ? "" : translateFrame(frame, answer.blankValues, language);

	function openTextEditor() {
		const initialText = answer.text || formatDraft(frame, answer.blankValues, language);
		navigation.navigate("InterviewAnswerEditor", { lessonId, initialText });
	}

	return (
		<Card style={styles.card}>
			{isCustom ? (
				<StudyText selectable>{answer.text}</StudyText>
			) : (
				<FrameText
					frame={frame}
					blankValues={answer.blankValues}
					onSelectBlank={editor.selectBlank}
				/>
			)}
			{Boolean(meaning) && (
				<AppText variant="small" color="secondaryText" style={styles.meaning}>
					{meaning}
				</AppText>
			)}
			<Row wrap justify="space-between" style={styles.links}>
				<Button variant="link" label={t("interview.editor.title")} onPress={openTextEditor} />
				{isCustom && (
					<Button variant="link" label={t("interview.discard.link")} onPress={discardSheet.open} />
				)}
			</Row>
			{editor.selectedBlank && !isCustom && <BlankSheet editor={editor} />}
			{discardSheet.isOpen && (
				<ConfirmSheet
					isDestructive
					title={t("interview.discard.title")}
					message={t("interview.discard.message")}
					confirmLabel={t("interview.discard.confirm")}
					onConfirm={editor.discardCustomText}
					onClose={discardSheet.close}
				/>
			)}
		</Card>
	);
}

function createStyles({ colors, spacing }) {
	return StyleSheet.create({
		card: { paddingBottom: spacing.xs, borderColor: colors.accent },
		meaning: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
		links: { gap: 0, marginTop: -spacing.sm, marginHorizontal: -spacing.md },
	});
}
