import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import Card from "../ui/Card";
import Stack from "../ui/Stack";

/**
 * A single choice among `values`, as cards side by side. They stack under large text, and are not
 * controls without `onChange`.
 */
export default function OfferChoices({ label, values, selectedValue, onChange, renderValue }) {
	const isCompact = useIsCompact();
	return (
		<Stack
			gap="sm"
			role={onChange && "radiogroup"}
			aria-label={label}
			style={!isCompact && styles.row}
		>
			{values.map((value) => {
				const isSelected = value === selectedValue;
				const radioProps = onChange && {
					role: "radio",
					"aria-checked": isSelected,
					onPress: () => onChange(value),
				};
				return (
					<Card
						key={value}
						{...radioProps}
						tone={isSelected ? "accent" : undefined}
						style={[styles.card, !isCompact && styles.column]}
					>
						{renderValue(value, isSelected)}
					</Card>
				);
			})}
		</Stack>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row" },
	column: { flex: 1 },
	card: { gap: SPACING.xs, padding: SPACING.md },
});
