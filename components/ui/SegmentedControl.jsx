import { StyleSheet } from "react-native";
import AppText from "./AppText";
import Chip from "./Chip";
import Row from "./Row";

/** A single choice among a few `values` with short labels. It wraps under large text. */
export default function SegmentedControl({ label, values, getLabel, selectedValue, onChange }) {
	return (
		<Row wrap gap="sm" role="radiogroup" aria-label={label}>
			{values.map((value, index) => {
				const tone = value === selectedValue ? "accent" : undefined;
				return (
					<Chip
						key={value}
						role="radio"
						aria-checked={value === selectedValue}
						tone={tone}
						onPress={() => onChange(value)}
						style={styles.segment}
					>
						<AppText variant="smallStrong" color={tone ?? "secondaryText"} align="center">
							{getLabel(value, index)}
						</AppText>
					</Chip>
				);
			})}
		</Row>
	);
}

// The padding lets four labels share a row at 360 dp.
const styles = StyleSheet.create({ segment: { flexGrow: 1, paddingHorizontal: 6 } });
