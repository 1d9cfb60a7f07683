import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { useSoundOnDemand } from "../../hooks/audio/useSound";
import { useIsFavorite } from "../../hooks/phrases/usePhraseActions";
import { useFittedVariant } from "../../hooks/ui/useFittedVariant";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import PlayButton from "../audio/PlayButton";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import StudyText from "../ui/StudyText";
import Touchable from "../ui/Touchable";
import SpeakerLabel from "./SpeakerLabel";

/** `onSelect(entry)` opens the entry's PhraseSheet. */
function PhraseRow({ entry, onSelect }) {
	const navigation = useNavigation();
	const { t, translateField } = useLocale();
	const sound = useSoundOnDemand(entry);
	const isFavorite = useIsFavorite(entry);
	const isCompact = useIsCompact();
	const text = entry.textTarget;
	const variant = useFittedVariant(text, {
		variants: ["strong", "smallStrong", "label"],
		reservedWidth: isCompact ? 110 : 158,
		maxLineCount: Infinity,
	});

	return (
		<Card style={styles.row}>
			<Touchable
				accessibilityHint={t("phrases.openHint")}
				onPress={() => onSelect(entry)}
				style={styles.text}
			>
				<SpeakerLabel entry={entry} />
				<StudyText variant={variant}>{text}</StudyText>
				<Row gap="xs">
					{isFavorite && <Icon name="heart" size={15} color="wrong" />}
					<AppText variant="small" color="secondaryText">
						{translateField(entry, "explanation")}
					</AppText>
				</Row>
			</Touchable>
			<View style={!isCompact && styles.actions}>
				{(sound.isReady || !entry.isOwn) && (
					<PlayButton sound={sound} label={t("phrases.play", { text })} />
				)}
				{entry.isOwn ? (
					<IconButton
						icon="create-outline"
						color="secondaryText"
						label={t("phrases.edit", { text })}
						onPress={() => navigation.navigate("PhraseEditor", { phraseId: entry.id })}
					/>
				) : (
					<IconButton
						icon="expand-outline"
						size={22}
						color="secondaryText"
						label={t("phrases.displayText", { text })}
						onPress={() => navigation.navigate("PhraseDisplay", { entry })}
					/>
				)}
			</View>
		</Card>
	);
}

// A keystroke renders only the rows that it adds.
export default memo(PhraseRow);

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: 0,
		paddingVertical: 0,
		paddingRight: SPACING.xs,
	},
	text: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.md },
	actions: { flexDirection: "row" },
});
