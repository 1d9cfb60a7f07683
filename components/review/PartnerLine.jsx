import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { useSoundOnDemand } from "../../hooks/audio/useSound";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import PlayButton from "../audio/PlayButton";
import Card from "../ui/Card";
import Label from "../ui/Label";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import StudyText from "../ui/StudyText";

/** The line that the flashcard below it answers. */
export default function PartnerLine({ line }) {
	const { t } = useLocale();
	const sound = useSoundOnDemand(line);
	const isCompact = useIsCompact();

	return (
		<Card tone="information" style={styles.bubble}>
			<Row gap="xs">
				<Stack fill gap="xs">
					{!isCompact && <Label color="information">{t("review.youHear")}</Label>}
					<StudyText variant={isCompact ? "caption" : "body"}>{line.textTarget}</StudyText>
				</Stack>
				<PlayButton sound={sound} />
			</Row>
		</Card>
	);
}

const styles = StyleSheet.create({
	bubble: {
		paddingVertical: SPACING.md,
		paddingRight: SPACING.xs,
		borderBottomLeftRadius: SPACING.xs,
	},
});
