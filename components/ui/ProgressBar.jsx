import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { RADIUS } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { useTheme } from "../../hooks/ui/useTheme";

/** Takes the free width of a Row. Reanimated skips the animation under reduced motion. */
export default function ProgressBar({ value, max, color = "primary" }) {
	const { t } = useLocale();
	const { colors } = useTheme();
	const percent = (100 * value) / max;
	const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`) }));

	return (
		<View
			accessible
			role="progressbar"
			aria-label={t("common.progress")}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={Math.round(percent)}
			style={[styles.track, { backgroundColor: colors[`${color}Track`] ?? colors.track }]}
		>
			<Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
		</View>
	);
}

const styles = StyleSheet.create({
	track: { flex: 1, minWidth: 24, height: 8, borderRadius: RADIUS.round, overflow: "hidden" },
	fill: { height: "100%", borderRadius: RADIUS.round },
});
