import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import AppText from "../ui/AppText";
import Chip from "../ui/Chip";
import Icon from "../ui/Icon";

/** A tile of PhraseSheet. Without `onPress` it only states a result. */
export default function PhraseAction({ icon, label, ...chipProps }) {
	const flexBasis = useIsCompact() ? "100%" : "40%";
	return (
		<Chip aria-label={label} style={[styles.action, { flexBasis }]} {...chipProps}>
			<Icon name={icon} size={20} color={chipProps.tone ?? "accent"} />
			<AppText variant="smallStrong">{label}</AppText>
		</Chip>
	);
}

const styles = StyleSheet.create({
	action: {
		flexGrow: 1,
		minHeight: 54,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "flex-start",
		gap: SPACING.sm,
	},
});
