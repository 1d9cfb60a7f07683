import { addEventListener, openSettings, openURL } from "expo-linking";
import { Share } from "react-native";

export const links = {
	openUrl: openURL,
	openSystemSettings: openSettings,

	// expo-sharing accepts only local files.
	shareText: (message) => Share.share({ message }),

	/** @param {(url: string) => void} listener Called for each link that opens the running app. */
	subscribe(listener) {
		const subscription = addEventListener("url", ({ url }) => listener(url));
		return () => subscription.remove();
	},
};
