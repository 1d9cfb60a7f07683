import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { useStudyLang } from "../../hooks/app/useStudyLang";
import { useStyles } from "../../hooks/ui/useTheme";
import { formatDraft, splitFrame } from "../../src/domain/interview/answerFrame";
import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";

// Of the font size.
const SPACE_WIDTH = 0.3;

/** A frame's text, in which each blank is a button. */
export default function FrameText({ frame, blankValues, onSelectBlank }) {
	const styles = useStyles(createStyles);
	const { t, language } = useLocale();

	function renderPart({ text, blank }, index) {
		if (!blank) {
			return (
				<AppText key={index} aria-hidden style={styles.text}>
					{text}
				</AppText>
			);
		}
		const label = blank.label[language];
		const value = blankValues[blank.id];
		return (
			<Touchable
				key={index}
				aria-label={`${label}: ${value ?? t("interview.blank.empty")}`}
				hitSlop={SPACING.xs}
				onPress={() => onSelectBlank(blank)}
				style={[styles.blank, value ? styles.filledBlank : styles.openBlank]}
			>
				<AppText variant={value ? "strong" : "body"} color={value ? "accent" : "secondaryText"}>
					{value ?? label}
				</AppText>
			</Touchable>
		);
	}

	return (
		<View style={styles.words}>
			{/* A screen reader gets the text as a whole, and not word by word. */}
			<View
				accessible
				accessibilityLanguage={useStudyLang()}
				aria-label={formatDraft(frame, blankValues, language)}
				style={styles.summary}
			/>
			{splitFrame(frame).map((parts, index) => (
				<View key={index} style={styles.word}>
					{parts.map(renderPart)}
				</View>
			))}
		</View>
	);
}

function createStyles({ colors, radius, spacing, text }) {
	return StyleSheet.create({
		words: {
			flexDirection: "row",
			flexWrap: "wrap",
			rowGap: spacing.xs,
			columnGap: text.body.fontSize * SPACE_WIDTH,
		},
		summary: { position: "absolute", inset: 0, pointerEvents: "none" },
		word: { maxWidth: "100%", flexDirection: "row", alignItems: "flex-end" },
		text: { flexShrink: 0, maxWidth: "100%", paddingVertical: spacing.sm + 1 },
		blank: { flexShrink: 1, padding: spacing.sm, borderRadius: radius.sm, borderWidth: 1 },
		filledBlank: { borderColor: colors.accentSurface, backgroundColor: colors.accentSurface },
		openBlank: { borderColor: colors.secondaryText, borderStyle: "dashed" },
	});
}
