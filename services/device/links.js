import { addEventListener, openSettings, openURL } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

export const links = {
	openUrl: openURL,
	openSystemSettings: openSettings,

	// expo-sharing accepts only local files.
	shareText: (message) => Share.share({ message }),

	/** @param {string} uri */
	shareJsonFile: (uri) => shareAsync(uri, { mimeType: "application/json", UTI: "public.json" }),

	/** @param {(url: string) => void} listener Called for each link that opens the running app. */
	subscribe(listener) {
		const subscription = addEventListener("url", ({ url }) => listener(url));
		return () => subscription.remove();
	},
};
