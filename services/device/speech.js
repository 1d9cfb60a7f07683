import { getAvailableVoicesAsync, speak, stop } from "expo-speech";
import { AppError } from "../../src/domain/appError";

const VOICE_LOCALES = { en: "en-US", de: "de-DE" };

export const speech = {
	stop,

	/** Resolves to the study languages for which the phone has a voice. */
	async listLanguages() {
		const voices = await getAvailableVoicesAsync();
		return Object.keys(VOICE_LOCALES).filter((studyLang) =>
			voices.some(({ language }) => language.startsWith(studyLang)),
		);
	},

	/** Resolves when the utterance ends or is stopped. */
	speak(text, { studyLang, rate }) {
		return new Promise((resolve, reject) => {
			speak(text, {
				language: VOICE_LOCALES[studyLang],
				rate,
				onDone: resolve,
				onStopped: resolve,
				onError: (cause) =>
					reject(new AppError("playback_failed", `speech in ${studyLang} failed`, { cause })),
			});
		});
	},
};
