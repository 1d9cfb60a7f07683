import { ActivityIndicator, StyleSheet } from "react-native";
import { useDoubleTapGuard } from "../../hooks/ui/useDoubleTapGuard";
import { useStyles, useTheme } from "../../hooks/ui/useTheme";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import AppText from "./AppText";
import Gradient from "./Gradient";
import Icon from "./Icon";
import Touchable from "./Touchable";

const CONTENT_COLORS = {
	primary: "onPrimary",
	secondary: "text",
	dark: "onGradient",
	correct: "onStatus",
	wrong: "onStatus",
	link: "accent",
	disabled: "secondaryText",
};

/** `fill` takes the free width of a Row. */
export default function Button({
	label,
	icon,
	variant = "primary",
	disabled,
	isPending,
	fill,
	onPress,
}) {
	const styles = useStyles(createStyles);
	const { colors } = useTheme();
	const appearance = disabled ? "disabled" : variant;
	const color = CONTENT_COLORS[appearance];
	const isCompact = useIsCompact();
	const textVariant = variant === "link" || isCompact ? "smallStrong" : "strong";
	const { isBlocked, blockTaps } = useDoubleTapGuard();

	function handlePress() {
		blockTaps();
		return onPress();
	}

	return (
		<Touchable
			aria-label={label}
			aria-busy={isPending}
			disabled={disabled || isPending}
			onPress={handlePress}
			style={[styles.button, styles[appearance], fill && styles.fill, isBlocked && styles.blocked]}
		>
			{appearance === "primary" && <Gradient name="primary" />}
			{isPending && <ActivityIndicator color={colors[color]} />}
			{icon && !isPending && <Icon name={icon} size={20} color={color} />}
			<AppText variant={textVariant} color={color} align="center">
				{label}
			</AppText>
		</Touchable>
	);
}

function createStyles({ colors, radius, spacing, touchTarget }) {
	return StyleSheet.create({
		button: {
			minHeight: 54,
			flexDirection: "row",
			alignItems: "center",
			justifyContent: "center",
			gap: spacing.sm,
			paddingHorizontal: spacing.md,
			paddingVertical: spacing.sm,
			borderRadius: radius.md,
			overflow: "hidden",
		},
		fill: { flexGrow: 1, flexShrink: 1 },
		secondary: { backgroundColor: colors.elevated, borderWidth: 1, borderColor: colors.border },
		dark: { backgroundColor: colors.onPrimary },
		correct: { backgroundColor: colors.correct },
		wrong: { backgroundColor: colors.wrong },
		link: { minHeight: touchTarget },
		blocked: { pointerEvents: "none" },
		disabled: { backgroundColor: colors.track },
	});
}
