import { useWindowDimensions } from "react-native";
import { useTheme } from "./useTheme";

const AVERAGE_GLYPH_WIDTH = 0.58;

/**
 * Returns the first of `variants` in which `text` splits no word and keeps to `maxLineCount`, or
 * else the last. `reservedWidth` is the screen width that the text cannot use.
 *
 * @param {string} text
 * @param {{variants: string[], reservedWidth: number, maxLineCount?: number}} options
 */
export function useFittedVariant(text, { variants, reservedWidth, maxLineCount = 3 }) {
	const { width, fontScale } = useWindowDimensions();
	const theme = useTheme();
	const longestWordLength = Math.max(...text.split(" ").map((word) => word.length));
	const lineLength = Math.max(longestWordLength, text.length / maxLineCount);
	const maxFontSize = (width - reservedWidth) / (lineLength * AVERAGE_GLYPH_WIDTH * fontScale);
	return variants.find((name) => theme.text[name].fontSize <= maxFontSize) ?? variants.at(-1);
}
