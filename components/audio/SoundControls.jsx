import { StyleSheet } from "react-native";
import { RADIUS, SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { SLOW_RATE } from "../../hooks/audio/useSound";
import AppText from "../ui/AppText";
import Chip from "../ui/Chip";
import Row from "../ui/Row";
import RoundPlayButton from "./RoundPlayButton";

/** The large play button and the slow one, for a `sound` from `useSound`. */
export default function SoundControls({ sound }) {
	const { t, formatNumber } = useLocale();
	const { isReady, playingRate, play } = sound;

	return (
		<Row justify="center">
			<RoundPlayButton sound={sound} />
			<Chip
				aria-label={t("audio.playSlowly")}
				disabled={!isReady}
				tone={playingRate === SLOW_RATE ? "accent" : undefined}
				onPress={() => play(SLOW_RATE)}
				style={[styles.slowButton, !isReady && styles.disabled]}
			>
				<AppText variant="smallStrong">{formatNumber(SLOW_RATE)}×</AppText>
			</Chip>
		</Row>
	);
}

const styles = StyleSheet.create({
	slowButton: { paddingHorizontal: SPACING.xl, borderRadius: RADIUS.round },
	disabled: { opacity: 0.35 },
});
