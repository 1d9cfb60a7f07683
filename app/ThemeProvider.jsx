import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo } from "react";
import { useColorScheme } from "react-native";
import { createTheme } from "../constants/theme";
import { useAppContext, useAppStore } from "../hooks/app/useAppContext";
import { ThemeContext } from "../hooks/ui/useTheme";

export default function ThemeProvider({ children }) {
	const { appearance } = useAppContext().services;
	const { themeMode, textScale } = useAppStore("settings", (state) => state.values);
	const systemScheme = useColorScheme() === "light" ? "light" : "dark";
	const scheme = themeMode === "system" ? systemScheme : themeMode;
	const theme = useMemo(() => createTheme(scheme, textScale), [scheme, textScale]);

	useEffect(() => {
		appearance.setThemeMode(themeMode);
	}, [appearance, themeMode]);

	return (
		<ThemeContext value={theme}>
			<StatusBar style={scheme === "dark" ? "light" : "dark"} />
			{children}
		</ThemeContext>
	);
}
