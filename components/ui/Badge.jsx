import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../constants/theme";
import { useTheme } from "../../hooks/ui/useTheme";
import AppText from "./AppText";
import Icon from "./Icon";

/** A circle that holds an `icon` or a few characters. `surface` and `color` name theme colours. */
export default function Badge({
	icon,
	text,
	size = 36,
	surface = "elevated",
	color = "text",
	isOutlined,
}) {
	const { colors } = useTheme();
	const badgeStyle = {
		width: size,
		height: size,
		backgroundColor: colors[surface],
		borderColor: colors.accent,
		borderWidth: isOutlined ? 2 : 0,
	};
	return (
		<View aria-hidden style={[styles.badge, badgeStyle]}>
			{icon ? (
				<Icon name={icon} size={size * 0.55} color={color} />
			) : (
				<AppText variant="label" color={color} allowFontScaling={false}>
					{text}
				</AppText>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	badge: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.round },
});
