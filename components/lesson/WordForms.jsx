import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { useSound } from "../../hooks/audio/useSound";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

/** A word's plural or verb forms. They have no clip, so they play only on a phone with a voice. */
export default function WordForms({ text, label = text }) {
	const { t } = useLocale();
	const { isReady, playingRate, play } = useSound({ textTarget: text });
	const caption = (
		<AppText variant="small" color="accent" align="center">
			{label}
		</AppText>
	);

	if (!isReady) return caption;
	return (
		<Touchable
			aria-label={t("audio.playText", { text: label })}
			onPress={() => play()}
			style={styles.button}
		>
			{caption}
			<Icon name={playingRate ? "volume-high" : "volume-medium"} size={18} color="accent" />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		minHeight: 48,
		marginVertical: -SPACING.sm,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
	},
});
