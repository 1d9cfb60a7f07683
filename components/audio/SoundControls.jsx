import { StyleSheet } from "react-native";
import { useLocale } from "../../hooks/app/useLocale";
import { SLOW_RATE } from "../../hooks/audio/useSound";
import { useStyles } from "../../hooks/ui/useTheme";
import AppText from "../ui/AppText";
import Chip from "../ui/Chip";
import Gradient from "../ui/Gradient";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import Touchable from "../ui/Touchable";

/** The large play button and the slow one, for a `sound` from `useSound`. */
export default function SoundControls({ sound: { isReady, playingRate, play } }) {
	const styles = useStyles(createStyles);
	const { t, formatNumber } = useLocale();

	return (
		<Row justify="center" style={!isReady && styles.disabled}>
			<Touchable
				aria-label={t("audio.play")}
				disabled={!isReady}
				onPress={() => play()}
				style={styles.playButton}
			>
				<Gradient name="primary" />
				<Icon
					name={playingRate === 1 ? "volume-high" : "volume-medium"}
					size={30}
					color="onPrimary"
				/>
			</Touchable>
			<Chip
				aria-label={t("audio.playSlowly")}
				disabled={!isReady}
				tone={playingRate === SLOW_RATE ? "accent" : undefined}
				onPress={() => play(SLOW_RATE)}
				style={styles.slowButton}
			>
				<AppText variant="smallStrong">{formatNumber(SLOW_RATE)}×</AppText>
			</Chip>
		</Row>
	);
}

function createStyles({ radius, spacing }) {
	return StyleSheet.create({
		playButton: {
			width: 64,
			height: 64,
			alignItems: "center",
			justifyContent: "center",
			borderRadius: radius.round,
			overflow: "hidden",
		},
		slowButton: { paddingHorizontal: spacing.xl, borderRadius: radius.round },
		disabled: { opacity: 0.35 },
	});
}
