import { StyleSheet } from "react-native";
import { RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/ui/useTheme";
import IconText from "./IconText";
import Stack from "./Stack";

const TONE_ICONS = {
	information: "information-circle",
	correct: "checkmark-circle",
	wrong: "alert-circle",
	accent: "bulb",
};

/** A tinted message. `children` holds its action, if any. */
export default function Notice({
	message,
	tone = "information",
	icon = TONE_ICONS[tone],
	children,
}) {
	const { colors } = useTheme();
	return (
		<Stack gap="xs" style={[styles.notice, { backgroundColor: colors[`${tone}Surface`] }]}>
			<IconText icon={icon} color={tone}>
				{message}
			</IconText>
			{children}
		</Stack>
	);
}

const styles = StyleSheet.create({ notice: { padding: SPACING.md, borderRadius: RADIUS.md } });
