import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/ui/useTheme";
import Card from "./Card";

/** A card of rows with separators between them. */
export default function ListGroup({ children }) {
	const styles = useStyles(createStyles);
	return (
		<Card style={styles.group}>
			{Children.toArray(children).map((row, index) => (
				<View key={row.key} style={index > 0 && styles.separator}>
					{row}
				</View>
			))}
		</Card>
	);
}

function createStyles({ colors }) {
	return StyleSheet.create({
		group: { gap: 0, paddingVertical: 0 },
		separator: { borderTopWidth: 1, borderColor: colors.border },
	});
}
