import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { createApi } from "./api/createApi";
import { createBilling } from "./billing";
import { appearance } from "./device/appearance";
import { createAudio } from "./device/audio";
import { bundledAssets } from "./device/bundledAssets";
import { clock } from "./device/clock";
import { credentials } from "./device/credentials";
import { crypto } from "./device/crypto";
import { files } from "./device/files";
import { foreground } from "./device/foreground";
import { createGoogleSignIn } from "./device/googleSignIn";
import { haptics } from "./device/haptics";
import { links } from "./device/links";
import { createNetwork } from "./device/network";
import { pdf } from "./device/pdf";
import { createRecognizer } from "./device/recognizer";
import { reminders } from "./device/reminders";
import { createSpeech } from "./device/speech";
import { useRecorder } from "./device/useRecorder";
import { createWebSheet } from "./webSheet";

/** @typedef {ReturnType<typeof createServices>} Services */

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Builds the phone's real services. All of the app's I/O goes through this object.
 *
 * @param {ReturnType<typeof import("../src/config/appConfig").readAppConfig>} config
 */
export function createServices({ apiUrl, appVersion, google }) {
	const webSheet = createWebSheet(links);
	return {
		apiUrl,
		appVersion,
		deviceLanguage: getLocales()[0].languageCode,
		doubleTapIntervalMs: DOUBLE_TAP_INTERVAL_MS,
		createApi: (options) => createApi({ ...options, baseUrl: apiUrl, fetch, WebSocket }),
		createBilling: (api) => createBilling({ api, webSheet }),
		appearance,
		audio: createAudio(),
		bundledAssets,
		clock,
		credentials,
		crypto,
		files,
		foreground,
		googleSignIn: createGoogleSignIn(google),
		haptics,
		keyValue: AsyncStorage,
		links,
		network: createNetwork(),
		pdf,
		recognizer: createRecognizer(),
		reminders,
		speech: createSpeech(),
		useRecorder,
		webSheet,
	};
}
