import { StyleSheet, View } from "react-native";
import { useStyles, useTheme } from "../../hooks/ui/useTheme";
import Touchable from "./Touchable";

/** A surface. `tone` names a status colour that tints it; `onPress` makes it a control. */
export default function Card({ tone, style, ...props }) {
	const styles = useStyles(createStyles);
	const { colors } = useTheme();
	const Container = props.onPress ? Touchable : View;
	const toneStyle = tone && {
		borderColor: colors[tone],
		backgroundColor: colors[`${tone}Surface`],
	};
	return <Container style={[styles.card, toneStyle, style]} {...props} />;
}

function createStyles({ colors, radius, spacing }) {
	return StyleSheet.create({
		card: {
			gap: spacing.md,
			padding: spacing.lg,
			borderRadius: radius.lg,
			borderWidth: 1,
			borderColor: colors.border,
			backgroundColor: colors.card,
		},
	});
}
