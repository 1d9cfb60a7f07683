import { Appearance } from "react-native";

export const appearance = {
	/** Makes native surfaces, such as pickers and system bars, follow the app's theme. */
	setThemeMode: (themeMode) =>
		Appearance.setColorScheme(themeMode === "system" ? "unspecified" : themeMode),
};
