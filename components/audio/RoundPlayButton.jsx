import { StyleSheet } from "react-native";
import { RADIUS } from "../../constants/theme";
import { useAppStore } from "../../hooks/app/useAppContext";
import { useLocale } from "../../hooks/app/useLocale";
import Gradient from "../ui/Gradient";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

/** The large play button for a `sound` from `useSound`. */
export default function RoundPlayButton({ sound: { isReady, playingRate, play }, size = 64 }) {
	const { t } = useLocale();
	const isDisabled = useAppStore("playback", (state) => state.isMicrophoneOpen) || !isReady;
	return (
		<Touchable
			aria-label={t("audio.play")}
			disabled={isDisabled}
			onPress={() => play()}
			style={[styles.button, { width: size, height: size }, isDisabled && styles.disabled]}
		>
			<Gradient name="primary" />
			<Icon
				name={playingRate === 1 ? "volume-high" : "volume-medium"}
				size={size * 0.47}
				color="onPrimary"
			/>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.round,
		overflow: "hidden",
	},
	disabled: { opacity: 0.35 },
});
