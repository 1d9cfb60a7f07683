import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import AppText from "./AppText";
import Card from "./Card";
import Icon from "./Icon";
import Row from "./Row";
import Stack from "./Stack";

/** Figures of `{icon, color, value, label}`, side by side or, under large text, one a row. */
export default function StatTiles({ stats }) {
	const isCompact = useIsCompact();
	return (
		<Stack gap="sm" style={!isCompact && styles.tiles}>
			{stats.map(({ icon, color, value, label }) => (
				<Card
					key={label}
					accessible
					aria-label={`${value} ${label}`}
					style={isCompact ? styles.row : styles.tile}
				>
					<Row wrap gap="xs">
						<Icon name={icon} size={20} color={color} />
						<AppText variant="heading" style={styles.value}>
							{value}
						</AppText>
					</Row>
					<AppText variant="caption" color="secondaryText">
						{label}
					</AppText>
				</Card>
			))}
		</Stack>
	);
}

const styles = StyleSheet.create({
	tiles: { flexDirection: "row" },
	tile: { flex: 1, gap: 2, padding: SPACING.md },
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingVertical: SPACING.xs },
	value: { flexShrink: 0 },
});
