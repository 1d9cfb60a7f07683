import { StyleSheet } from "react-native";
import { useStyles } from "../../hooks/ui/useTheme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** `isFilled` gives it the surface and the height of a secondary button. */
export default function IconButton({
	icon,
	label,
	caption,
	color,
	size = 24,
	isFilled,
	style,
	onPress,
	...props
}) {
	const styles = useStyles(createStyles);
	return (
		<Touchable
			aria-label={label}
			onPress={() => onPress()}
			style={[styles.button, isFilled && styles.filled, props.disabled && styles.disabled, style]}
			{...props}
		>
			{icon && <Icon name={icon} size={size} color={color} />}
			{caption && (
				<AppText variant="caption" color="secondaryText">
					{caption}
				</AppText>
			)}
		</Touchable>
	);
}

function createStyles({ colors, radius, touchTarget }) {
	return StyleSheet.create({
		button: {
			minWidth: touchTarget,
			minHeight: touchTarget,
			alignItems: "center",
			justifyContent: "center",
		},
		filled: {
			width: 58,
			height: 54,
			borderRadius: radius.md,
			borderWidth: 1,
			borderColor: colors.border,
			backgroundColor: colors.elevated,
		},
		disabled: { opacity: 0.35 },
	});
}
