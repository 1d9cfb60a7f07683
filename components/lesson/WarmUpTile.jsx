import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import { GRADE_ICONS } from "./gradeTone";

/** A tile of a warm-up. `tone` is "accent" while it is selected, and then the pair's grade. */
export default function WarmUpTile({ label, tone, style, children, ...props }) {
	const { t } = useLocale();
	return (
		<Card
			accessible
			aria-label={tone === "correct" ? t("warmUp.matched", { label }) : label}
			aria-selected={tone === "accent"}
			disabled={tone === "correct"}
			tone={tone}
			style={[styles.tile, style]}
			{...props}
		>
			{children}
			{tone in GRADE_ICONS && (
				<View style={styles.icon}>
					<Icon name={GRADE_ICONS[tone]} size={20} color={tone} />
				</View>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	tile: {
		minHeight: 52,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.xs,
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.sm,
	},
	icon: { position: "absolute", top: SPACING.xs, right: SPACING.xs },
});
