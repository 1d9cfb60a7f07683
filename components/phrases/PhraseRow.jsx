import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useFittedVariant } from "../../hooks/ui/useFittedVariant";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { useLocale } from "../../hooks/app/useLocale";
import { useSoundOnDemand } from "../../hooks/audio/useSound";
import PlayButton from "../audio/PlayButton";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import StudyText from "../ui/StudyText";
import Touchable from "../ui/Touchable";

export default function PhraseRow({ entry, isFavorite, onToggleFavorite, onPress }) {
	const navigation = useNavigation();
	const { t, translateField } = useLocale();
	const sound = useSoundOnDemand(entry);
	const isCompact = useIsCompact();
	const text = entry.textTarget;
	const variant = useFittedVariant(text, {
		variants: ["strong", "smallStrong", "label"],
		reservedWidth: isCompact ? 110 : 158,
		maxLineCount: Infinity,
	});

	return (
		<Card style={styles.row}>
			<Touchable accessibilityHint={t("speak.title")} onPress={onPress} style={styles.text}>
				<StudyText variant={variant}>{text}</StudyText>
				<AppText variant="small" color="secondaryText">
					{translateField(entry, "explanation")}
				</AppText>
			</Touchable>
			<View style={!isCompact && styles.actions}>
				{entry.isOwn && (
					<IconButton
						icon="create-outline"
						color="secondaryText"
						label={t("phrases.edit", { text })}
						onPress={() => navigation.navigate("PhraseEditor", { phraseId: entry.id })}
					/>
				)}
				{(sound.isReady || !entry.isOwn) && (
					<PlayButton sound={sound} label={t("phrases.play", { text })} />
				)}
				<IconButton
					icon={isFavorite ? "heart" : "heart-outline"}
					color={isFavorite ? "wrong" : "secondaryText"}
					role="checkbox"
					aria-checked={isFavorite}
					label={t("phrases.favorite", { text })}
					onPress={onToggleFavorite}
				/>
			</View>
		</Card>
	);
}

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
