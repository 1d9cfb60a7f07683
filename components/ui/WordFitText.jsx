import { useState } from "react";
import { PixelRatio, StyleSheet } from "react-native";
import { useTheme } from "../../hooks/ui/useTheme";
import AppText from "./AppText";

// Of the font size, in a long word of either typeface.
const GLYPH_WIDTH = 0.57;
const MIN_FONT_SIZE = 12;

/** An AppText that takes the full width, and shrinks until the longest word of `text` fits a line. */
export default function WordFitText({ text, variant = "body", style, children = text, ...props }) {
	const { fontSize, lineHeight } = useTheme().text[variant];
	const [width, setWidth] = useState(Infinity);
	const fontScale = PixelRatio.getFontScale();
	const longestWordLength = Math.max(...text.split(/[\s-]/).map((word) => word.length));
	const fittingSize = Math.max(width / (longestWordLength * GLYPH_WIDTH), MIN_FONT_SIZE);
	const scale = fittingSize / (fontSize * fontScale);
	const fittedStyle = scale < 1 && {
		fontSize: Math.floor(fontSize * scale),
		lineHeight: Math.ceil(lineHeight * scale),
	};

	return (
		<AppText
			variant={variant}
			onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
			style={[styles.text, fittedStyle, style]}
			{...props}
		>
			{children}
		</AppText>
	);
}

const styles = StyleSheet.create({ text: { width: "100%" } });
