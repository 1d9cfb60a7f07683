import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { useStyles, useTheme } from "../../hooks/ui/useTheme";
import Icon from "./Icon";
import Row from "./Row";

/** Stops the keyboard from changing what is typed. */
export const VERBATIM_INPUT_PROPS = {
	autoCapitalize: "none",
	autoCorrect: false,
	spellCheck: false,
};

/** A text box. `tone` names the colour of its border; `children` follows the text. */
export default function TextField({ label, icon, tone, height, children, ...inputProps }) {
	const styles = useStyles(createStyles);
	const { colors, scheme } = useTheme();
	const [isFocused, setIsFocused] = useState(false);
	const borderColor = colors[tone ?? (isFocused ? "accent" : "fieldBorder")];

	return (
		<Row gap="sm" style={[styles.box, { borderColor }]}>
			{icon && <Icon name={icon} size={20} color="secondaryText" />}
			<TextInput
				aria-label={label}
				keyboardAppearance={scheme}
				placeholderTextColor={colors.placeholder}
				cursorColor={colors.accent}
				onFocus={() => setIsFocused(true)}
				onBlur={() => setIsFocused(false)}
				style={[styles.input, { height }]}
				{...inputProps}
			/>
			{children}
		</Row>
	);
}

function createStyles({ colors, radius, spacing, text }) {
	return StyleSheet.create({
		box: {
			paddingLeft: spacing.lg,
			borderRadius: radius.md,
			borderWidth: 1,
			backgroundColor: colors.card,
		},
		input: {
			flex: 1,
			minWidth: 0,
			minHeight: 52,
			paddingVertical: spacing.md,
			paddingRight: spacing.md,
			fontFamily: text.body.fontFamily,
			fontSize: text.body.fontSize,
			color: colors.text,
		},
	});
}
