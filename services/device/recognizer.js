import { requireOptionalNativeModule } from "expo";
import { Platform } from "react-native";
import { sortLocales } from "../../src/domain/voices";
import { setAudioMode } from "./audioMode";
import { deleteRecording } from "./recordingFiles";

/**
 * @typedef {object} RecognitionSession
 * @property {() => Promise<{uri: string | null, transcript: string}>} stop
 * @property {() => void} discard Closes the microphone and deletes the recording.
 */

/**
 * @typedef {object} RecognitionListeners
 * @property {(transcript: string) => void} onTranscript All that was heard so far.
 * @property {() => void} onEnd The session ended by itself, and `stop` has its result.
 * @property {() => void} onFailure The phone cannot recognise the language after all.
 */

// Below Android 13, on-device recognition is only a preference, so speech could leave the phone.
const MIN_ANDROID_API_LEVEL = 33;
const NATIVE_TIMEOUT_MS = 3_000;
const TRANSIENT_ERRORS = ["aborted", "interrupted", "no-speech", "speech-timeout"];
const SESSION_OPTIONS = {
	// iOS ignores this for a locale without an on-device model. The app never asks for the speech
	// permission that recognition over the network needs, so such a session fails.
	requiresOnDeviceRecognition: true,
	// A learner's pause for thought must not end the session.
	continuous: true,
	interimResults: true,
	maxAlternatives: 1,
	recordingOptions: { persist: true },
	// The library's default mode, "measurement", leaves later playback too quiet.
	iosCategory: {
		category: "playAndRecord",
		categoryOptions: ["defaultToSpeaker", "allowBluetooth"],
		mode: "default",
	},
};

/** Creates the on-device speech recogniser. The recorder's microphone permission covers it. */
export function createRecognizer() {
	// Importing expo-speech-recognition throws in Expo Go, which lacks this module.
	const nativeModule = requireOptionalNativeModule("ExpoSpeechRecognition");
	const failedLanguages = new Set();

	async function findLocale(studyLang) {
		if (!nativeModule || failedLanguages.has(studyLang)) return undefined;
		if (Platform.OS === "android" && Platform.Version < MIN_ANDROID_API_LEVEL) return undefined;
		if (!nativeModule.supportsOnDeviceRecognition()) return undefined;
		const support = await awaitWithTimeout(
			nativeModule.getSupportedLocales({}).catch(() => undefined),
		);
		return sortLocales(support?.installedLocales ?? [], studyLang)[0];
	}

	return {
		/**
		 * Starts recording and recognising.
		 *
		 * @param {"en" | "de"} studyLang
		 * @param {RecognitionListeners} listeners
		 * @returns {Promise<RecognitionSession | null>} Null when the phone has no model for `studyLang`.
		 */
		async start(studyLang, listeners) {
			const locale = await findLocale(studyLang);
			if (!locale) return null;
			const onFatalError = () => failedLanguages.add(studyLang);
			return startSession(nativeModule, locale, { ...listeners, onFatalError });
		},
	};
}

function startSession(nativeModule, locale, { onTranscript, onEnd, onFailure, onFatalError }) {
	const result = { uri: null, transcript: "" };
	let finalTranscript = "";
	let isListening = true;
	let hasFailed = false;
	let resolveEnd;
	const endPromise = new Promise((resolve) => (resolveEnd = resolve));

	const subscriptions = Object.entries({
		audiostart: ({ uri }) => (result.uri = uri),
		// After a final result, the next one holds only the words that follow it.
		result({ isFinal, results }) {
			result.transcript = `${finalTranscript} ${results[0]?.transcript.trim() ?? ""}`.trim();
			if (isFinal) finalTranscript = result.transcript;
			if (isListening) onTranscript(result.transcript);
		},
		error({ error }) {
			hasFailed = result.transcript === "" && !TRANSIENT_ERRORS.includes(error);
			if (hasFailed) onFatalError();
		},
		end: () => resolveEnd(true),
	}).map(([eventName, listener]) => nativeModule.addListener(eventName, listener));

	const closePromise = endPromise.then(async () => {
		subscriptions.forEach((subscription) => subscription.remove());
		await setAudioMode({ allowsRecording: false });
		if (!isListening) return;
		isListening = false;
		if (hasFailed) onFailure();
		else onEnd();
	});

	async function closeSession(requestEnd) {
		if (isListening) {
			isListening = false;
			requestEnd();
			if (!(await awaitWithTimeout(endPromise))) nativeModule.abort();
			resolveEnd();
		}
		await closePromise;
		return result;
	}

	nativeModule.start({ ...SESSION_OPTIONS, lang: locale });
	return {
		stop: () => closeSession(() => nativeModule.stop()),
		async discard() {
			const { uri } = await closeSession(() => nativeModule.abort());
			if (uri) deleteRecording(uri);
		},
	};
}

/** Resolves to the value of `promise`, or to undefined after NATIVE_TIMEOUT_MS. */
function awaitWithTimeout(promise) {
	return new Promise((resolve) => {
		const timer = setTimeout(resolve, NATIVE_TIMEOUT_MS);
		promise.then(resolve).finally(() => clearTimeout(timer));
	});
}
