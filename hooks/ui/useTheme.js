import { createContext, useContext } from "react";

export const ThemeContext = createContext(null);

const styleSheetCache = new WeakMap();

/** @returns {ReturnType<typeof import("../../constants/theme").createTheme>} */
export function useTheme() {
	return useContext(ThemeContext);
}

/**
 * Returns `createStyles(theme)`, computed once for all instances of a component.
 *
 * @param {(theme: ReturnType<typeof useTheme>) => object} createStyles
 */
export function useStyles(createStyles) {
	return getStyleSheet(createStyles, useTheme());
}

function getStyleSheet(createStyles, theme) {
	if (styleSheetCache.get(createStyles)?.theme !== theme) {
		styleSheetCache.set(createStyles, { theme, styles: createStyles(theme) });
	}
	return styleSheetCache.get(createStyles).styles;
}
