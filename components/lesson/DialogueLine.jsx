import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { SLOW_RATE, useSound } from "../../hooks/audio/useSound";
import PlayButton from "../audio/PlayButton";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import Label from "../ui/Label";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import StudyText from "../ui/StudyText";

/** One line of a dialogue. The current line plays when it appears. */
export default function DialogueLine({ line, roles, isCurrent }) {
	const { t, language, translateField, formatNumber } = useLocale();
	const sound = useSound(line, { autoPlay: isCurrent });
	const role = roles[line.speaker];

	return (
		<Card tone={isCurrent ? "accent" : undefined} style={[styles.line, styles[line.speaker]]}>
			<Row gap="xs" style={styles.header}>
				<Stack fill style={styles.role}>
					<Label>{role[language] ?? role.text}</Label>
				</Stack>
				<IconButton
					caption={`${formatNumber(SLOW_RATE)}×`}
					label={t("audio.playSlowly")}
					disabled={!sound.isReady}
					onPress={() => sound.play(SLOW_RATE)}
				/>
				<PlayButton sound={sound} />
			</Row>
			<StudyText variant="strong">{line.textTarget}</StudyText>
			<AppText variant="small" color="secondaryText">
				{translateField(line, "explanation")}
			</AppText>
		</Card>
	);
}

const styles = StyleSheet.create({
	line: { gap: SPACING.xs, paddingTop: 0 },
	learner: { marginLeft: SPACING.xl, borderBottomRightRadius: SPACING.xs },
	partner: { marginRight: SPACING.xl, borderBottomLeftRadius: SPACING.xs },
	role: { paddingVertical: SPACING.sm },
	header: { marginRight: -SPACING.md, marginBottom: -SPACING.sm },
});
