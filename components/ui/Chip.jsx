import { StyleSheet } from "react-native";
import { useStyles } from "../../hooks/ui/useTheme";
import Card from "./Card";

/** A small Card that is a control: a segment, a word tile, a key. */
export default function Chip({ style, ...props }) {
	const styles = useStyles(createStyles);
	return <Card style={[styles.chip, style]} {...props} />;
}

function createStyles({ radius, spacing, touchTarget }) {
	return StyleSheet.create({
		chip: {
			minWidth: touchTarget,
			maxWidth: "100%",
			minHeight: touchTarget,
			justifyContent: "center",
			paddingHorizontal: spacing.md,
			paddingVertical: spacing.xs,
			borderRadius: radius.md,
		},
	});
}
