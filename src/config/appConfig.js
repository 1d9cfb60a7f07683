import Constants from "expo-constants";
import { Platform } from "react-native";

/** Reads the settings that app.config.js embeds at build time. */
export function readAppConfig() {
	const { version, extra } = Constants.expoConfig;
	return {
		apiUrl: extra.apiUrl,
		appVersion: version,
		google: { clientId: extra.googleClientIds[Platform.OS], applicationId: extra.applicationId },
	};
}
