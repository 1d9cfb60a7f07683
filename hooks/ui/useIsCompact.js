import { useWindowDimensions } from "react-native";
import { useTheme } from "./useTheme";

const MIN_REGULAR_WIDTH = 300;

/**
 * Reports whether the screen, measured in units that grow with the text, is narrower than `minWidth`.
 *
 * @param {number} [minWidth]
 */
export function useIsCompact(minWidth = MIN_REGULAR_WIDTH) {
	const { width, fontScale } = useWindowDimensions();
	return width / (fontScale * useTheme().textScale) < minWidth;
}
