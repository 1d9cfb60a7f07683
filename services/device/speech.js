import { getAvailableVoicesAsync, speak, stop, VoiceQuality } from "expo-speech";
import { AppError } from "../../src/domain/appError";

/** @import { PhoneVoice, Utterance } from "../../src/domain/voices" */

// Android's voices that need a connection, and iOS's novelty and screen-reader voices.
const UNSUITABLE_VOICE_ID = /-network$|\.speech\.synthesis\.voice\.|\.eloquence\./;
// expo-speech reports iOS's best voices as of default quality.
const PREMIUM_VOICE_ID = /[.-]premium\b/;

/** Creates the service that speaks text in the phone's own voices. */
export function createSpeech() {
	let endUtterance = null;

	return {
		/** @returns {Promise<PhoneVoice[]>} The voices that work offline. */
		async listVoices() {
			// Android rejects once its speech engine has shut down.
			const voices = await getAvailableVoicesAsync().catch(() => []);
			return voices
				.filter(({ identifier }) => !UNSUITABLE_VOICE_ID.test(identifier))
				.map(({ identifier, language, quality }) => ({
					id: identifier,
					locale: language,
					isEnhanced: quality === VoiceQuality.Enhanced || PREMIUM_VOICE_ID.test(identifier),
				}));
		},

		/**
		 * Resolves when the utterance ends or is stopped. Rejects when the engine reports an error or
		 * stays silent for `startTimeoutMs`, as one that has shut down or lost the voice does.
		 *
		 * @param {Utterance} utterance
		 * @param {{rate: number, startTimeoutMs: number}} options
		 */
		speak({ text, voice, pitch }, { rate, startTimeoutMs }) {
			return new Promise((resolve, reject) => {
				const timer = setTimeout(() => {
					stop();
					failUtterance(`did not start within ${startTimeoutMs} ms`);
				}, startTimeoutMs);
				function failUtterance(reason) {
					clearTimeout(timer);
					reject(new AppError("playback_failed", `voice ${voice.id} ${reason}`));
				}
				endUtterance = () => {
					clearTimeout(timer);
					resolve();
				};

				speak(text, {
					voice: voice.id,
					// Android reads "de-DE" as an unknown language, and falls back to the phone's own.
					language: voice.locale.split("-")[0],
					pitch,
					rate,
					onStart: () => clearTimeout(timer),
					onDone: endUtterance,
					onStopped: endUtterance,
					onError: () => failUtterance("reported an error"),
				});
			});
		},

		stop() {
			// Any call starts Android's speech engine, which a learner who hears only clips never needs.
			if (!endUtterance) return;
			endUtterance();
			endUtterance = null;
			stop();
		},
	};
}
