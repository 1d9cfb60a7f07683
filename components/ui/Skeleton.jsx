import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming,
} from "react-native-reanimated";
import { useLocale } from "../../hooks/app/useLocale";
import { useTheme } from "../../hooks/ui/useTheme";

const DEFAULT_HEIGHTS = [28, 180, 64, 64];

/** Pulsing blocks of the given `heights`, shown while content loads. */
export default function Skeleton({ heights = DEFAULT_HEIGHTS }) {
	const { t } = useLocale();
	const { colors, radius, spacing } = useTheme();
	const opacity = useSharedValue(1);
	const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

	useEffect(() => {
		opacity.set(withRepeat(withTiming(0.4, { duration: 800 }), -1, true));
	}, [opacity]);

	return (
		<Animated.View
			accessible
			aria-busy
			aria-label={t("common.loading")}
			style={[{ gap: spacing.md }, pulseStyle]}
		>
			{heights.map((height, index) => (
				<View
					key={index}
					style={{ height, borderRadius: radius.lg, backgroundColor: colors.track }}
				/>
			))}
		</Animated.View>
	);
}
