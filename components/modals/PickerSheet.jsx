import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAction } from "../../hooks/ui/useAction";
import { useLocale } from "../../hooks/app/useLocale";
import { useStyles, useTheme } from "../../hooks/ui/useTheme";
import Button from "../ui/Button";
import Row from "../ui/Row";
import Sheet from "./Sheet";

/**
 * Edits one value with the platform's pickers.
 *
 * @param {object} props
 * @param {(value: string) => {label: string, flex?: number, options: {value: string, label: string}[]}[]} props.getColumns
 *   Each option's `value` is the whole value that choosing it gives.
 */
export default function PickerSheet({ title, initialValue, getColumns, onSave, onClose }) {
	const styles = useStyles(createStyles);
	const { colors } = useTheme();
	const { t } = useLocale();
	const [value, setValue] = useState(initialValue);
	const [saveAndClose] = useAction(async () => {
		await onSave(value);
		onClose();
	});

	return (
		<Sheet
			title={title}
			footer={<Button label={t("common.save")} onPress={saveAndClose} />}
			onClose={onClose}
		>
			<Row>
				{getColumns(value).map(({ label, flex = 1, options }) => (
					<View key={label} style={[styles.column, { flex }]}>
						<Picker
							accessibilityLabel={label}
							prompt={label}
							selectedValue={value}
							onValueChange={(nextValue) => setValue(nextValue)}
							dropdownIconColor={colors.secondaryText}
							style={styles.picker}
							itemStyle={styles.item}
						>
							{options.map((option) => (
								<Picker.Item key={option.label} value={option.value} label={option.label} />
							))}
						</Picker>
					</View>
				))}
			</Row>
		</Sheet>
	);
}

function createStyles({ colors, radius, spacing, text }) {
	const item = {
		color: colors.text,
		fontFamily: text.body.fontFamily,
		fontSize: text.body.fontSize,
	};
	return StyleSheet.create({
		column: {
			paddingHorizontal: spacing.sm,
			borderRadius: radius.md,
			backgroundColor: colors.elevated,
		},
		picker: { ...item, minHeight: 56, borderWidth: 0, backgroundColor: colors.elevated },
		item,
	});
}
