import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming,
} from "react-native-reanimated";
import { RADIUS } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { useNow } from "../../hooks/app/useNow";
import { useTheme } from "../../hooks/ui/useTheme";
import AppText from "../ui/AppText";
import Row from "../ui/Row";

const PULSE_MS = 700;

/** A pulsing dot with the seconds since it appeared. Mount it while the microphone is open. */
export default function RecordingStatus() {
	const { t } = useLocale();
	const { colors } = useTheme();
	const { monotonicMs } = useNow(1000);
	const [startMs] = useState(monotonicMs);
	const opacity = useSharedValue(1);
	const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

	useEffect(() => {
		opacity.set(withRepeat(withTiming(0.3, { duration: PULSE_MS }), -1, true));
	}, [opacity]);

	return (
		<Row gap="sm" justify="center" style={styles.status}>
			<Animated.View style={[styles.dot, { backgroundColor: colors.wrong }, pulseStyle]} />
			<AppText variant="smallStrong" style={styles.text}>
				{t("speak.recording", { seconds: Math.round((monotonicMs - startMs) / 1000) })}
			</AppText>
		</Row>
	);
}

const styles = StyleSheet.create({
	status: { minHeight: 48 },
	dot: { width: 12, height: 12, borderRadius: RADIUS.round },
	text: { fontVariant: ["tabular-nums"] },
});
