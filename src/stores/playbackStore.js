import { createStore } from "zustand/vanilla";

/** Creates the store that lets one sound play at a time, from a file or the phone's voice. */
export function createPlaybackStore({ audio, speech }) {
	return createStore((set, get) => ({
		/** @type {{id: string, rate: number} | null} */
		playing: null,
		/** The study languages for which the phone has a voice. */
		voiceLanguages: [],

		async loadVoices() {
			set({ voiceLanguages: await speech.listLanguages() });
		},

		/**
		 * Plays the file at `uri`, or speaks `text` when there is none.
		 *
		 * @param {{id: string, uri?: string, text?: string, studyLang?: string, rate?: number}} sound
		 * @returns {Promise<boolean>} Whether it played to its end.
		 */
		async play({ id, uri, text, studyLang, rate = 1 }) {
			get().stop();
			const playing = { id, rate };
			set({ playing });
			try {
				await (uri ? audio.play(uri, { rate }) : speech.speak(text, { studyLang, rate }));
				return get().playing === playing;
			} finally {
				if (get().playing === playing) set({ playing: null });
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
	}));
}
