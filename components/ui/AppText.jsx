import { Text } from "react-native";
import { useTheme } from "../../hooks/ui/useTheme";

/** `variant` and `color` name theme tokens. `language` tells screen readers how to pronounce the text. */
export default function AppText({
	variant = "body",
	color = "text",
	align,
	language,
	style,
	...props
}) {
	const theme = useTheme();
	const textStyle = { color: theme.colors[color], textAlign: align, flexShrink: 1, minWidth: 0 };
	return (
		<Text
			accessibilityLanguage={language}
			style={[theme.text[variant], textStyle, style]}
			{...props}
		/>
	);
}
