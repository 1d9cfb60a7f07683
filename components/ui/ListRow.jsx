import { StyleSheet, View } from "react-native";
import { PICTURES } from "../../constants/pictures";
import { SPACING } from "../../constants/theme";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import Icon from "./Icon";
import PictureTile from "./PictureTile";
import TitledText from "./TitledText";
import Touchable from "./Touchable";

const LINK_ICON = { name: "chevron-forward", size: 20, color: "secondaryText" };
const DONE_ICON = { name: "checkmark-circle", color: "correct" };

/**
 * A row of a ListGroup, led by an `icon` or the name of a bundled `picture`. `onPress` makes it a
 * control; otherwise `children` may hold one. `isDone` ticks a control off.
 */
export default function ListRow({
	icon,
	iconColor = "accent",
	picture,
	title,
	subtitle,
	isDone,
	onPress,
	children,
}) {
	const isCompact = useIsCompact();
	const Container = onPress ? Touchable : View;
	return (
		<Container onPress={onPress} style={styles.row}>
			{icon && !isCompact && <Icon name={icon} color={iconColor} />}
			{picture && !isCompact && <PictureTile source={PICTURES[picture]} size={44} />}
			<TitledText title={title} subtitle={subtitle} />
			{onPress ? <Icon {...(isDone ? DONE_ICON : LINK_ICON)} /> : children}
		</Container>
	);
}

const styles = StyleSheet.create({
	row: {
		minHeight: 56,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingVertical: SPACING.md,
	},
});
