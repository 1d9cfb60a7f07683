import { StyleSheet } from "react-native";
import { RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/ui/useTheme";
import AppText from "./AppText";
import Icon from "./Icon";
import Row from "./Row";

export default function Pill({ label, icon, tone = "accent" }) {
	const { colors } = useTheme();
	return (
		<Row gap="xs" style={[styles.pill, { backgroundColor: colors[`${tone}Surface`] }]}>
			{icon && <Icon name={icon} size={15} color={tone} />}
			<AppText variant="label" color={tone} style={styles.text}>
				{label}
			</AppText>
		</Row>
	);
}

const styles = StyleSheet.create({
	pill: {
		maxWidth: "100%",
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.xs,
		borderRadius: RADIUS.md,
	},
	text: { fontVariant: ["tabular-nums"] },
});
