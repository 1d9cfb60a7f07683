import { createStore } from "zustand/vanilla";

/**
 * @typedef {object} Sound
 * @property {string} id
 * @property {number} [rate]
 * @property {import("../domain/voices").Utterance} [utterance] Spoken in place of the file.
 * @property {() => string | Promise<string>} [getUri] The file, which also plays when `utterance` fails.
 */

const VOICE_LIST_TIMEOUT_MS = 2_000;
const VOICE_START_TIMEOUT_MS = 2_000;
const VOICE_START_TIMEOUT_WITHOUT_CLIP_MS = 6_000;
const MAX_CONSECUTIVE_VOICE_FAILURES = 2;

/**
 * Creates the store that plays one sound at a time, and none in the background or into an open microphone.
 *
 * @param {object} services
 * @param {ReturnType<typeof import("../../services/device/audio").createAudio>} services.audio
 * @param {ReturnType<typeof import("../../services/device/speech").createSpeech>} services.speech
 */
export function createPlaybackStore({ audio, speech }) {
	const failureCountsByVoiceId = new Map();
	let voiceListRequest = null;

	return createStore((set, get) => {
		async function listVoices() {
			// Sounds wait for the first list, so a slow engine counts as having no voice until it answers.
			const timer = setTimeout(() => set({ voices: get().voices ?? [] }), VOICE_LIST_TIMEOUT_MS);
			set({ voices: await speech.listVoices() });
			clearTimeout(timer);
			failureCountsByVoiceId.clear();
		}

		/** Drops a voice that keeps failing until the next list, so that no sound waits for it. */
		function recordVoiceFailure(voiceId) {
			const failureCount = (failureCountsByVoiceId.get(voiceId) ?? 0) + 1;
			failureCountsByVoiceId.set(voiceId, failureCount);
			if (failureCount >= MAX_CONSECUTIVE_VOICE_FAILURES)
				set({ voices: get().voices.filter(({ id }) => id !== voiceId) });
		}

		/** Resolves to whether the voice spoke. Without a clip to fall back to, a failure rejects. */
		async function speakUtterance(utterance, { rate, hasClip }) {
			const startTimeoutMs = hasClip ? VOICE_START_TIMEOUT_MS : VOICE_START_TIMEOUT_WITHOUT_CLIP_MS;
			try {
				await speech.speak(utterance, { rate, startTimeoutMs });
				failureCountsByVoiceId.delete(utterance.voice.id);
				return true;
			} catch (error) {
				recordVoiceFailure(utterance.voice.id);
				if (!hasClip) throw error;
				return false;
			}
		}

		return {
			/** @type {{id: string, rate: number} | null} */
			playing: null,
			isMicrophoneOpen: false,
			isForeground: true,
			/** @type {import("../domain/voices").PhoneVoice[] | null} Null until they are listed. */
			voices: null,

			/** Lists the phone's voices, which starts its speech engine. Concurrent calls share a request. */
			loadVoices() {
				voiceListRequest ??= listVoices().finally(() => (voiceListRequest = null));
				return voiceListRequest;
			},

			/**
			 * @param {Sound} sound
			 * @returns {Promise<boolean>} Whether it played to its end.
			 */
			async play({ id, utterance, getUri, rate = 1 }) {
				if (get().isMicrophoneOpen || !get().isForeground) return false;
				get().stop();
				const playing = { id, rate };
				const isCurrent = () => get().playing === playing;
				set({ playing });
				try {
					const hasClip = Boolean(getUri);
					const isSpoken = utterance && (await speakUtterance(utterance, { rate, hasClip }));
					if (!isSpoken) {
						const uri = await getUri();
						if (isCurrent()) await audio.play(uri, { rate });
					}
					return isCurrent();
				} finally {
					if (isCurrent()) set({ playing: null });
				}
			},

			/** Stops the current sound; with `id`, only if it is that sound. */
			stop(id) {
				const { playing } = get();
				if (!playing || (id && playing.id !== id)) return;
				set({ playing: null });
				audio.stop();
				speech.stop();
			},

			/** A return lists the voices again, since the learner may have installed or removed one. */
			setForeground(isForeground) {
				set({ isForeground });
				if (!isForeground) get().stop();
				else if (get().voices) get().loadVoices();
			},

			setMicrophoneOpen(isMicrophoneOpen) {
				if (isMicrophoneOpen) get().stop();
				set({ isMicrophoneOpen });
			},
		};
	});
}
