import { createStore } from "zustand/vanilla";
import { BEST_VOICE_ID } from "../domain/voices";

/** @import { Services } from "../../services/createServices" */

const SETTINGS_KEY = "v1:settings";

/**
 * Creates the store of the settings that belong to the phone. Account settings are in `progress`.
 *
 * @param {Services} services
 */
export function createSettingsStore({ keyValue, deviceLanguage }) {
	const defaultLanguage = deviceLanguage === "tr" ? "tr" : "en";
	return createStore((set, get) => ({
		values: {
			themeMode: "dark",
			textScale: 1,
			// The chosen voice of each study language. A language without one has not been asked for.
			voiceIds: {},
			speakingPausedAtMs: null,
			// The interface language until onboarding sets the account's `explainLang`.
			language: defaultLanguage,
		},

		async load() {
			const stored = JSON.parse(await keyValue.getItem(SETTINGS_KEY));
			set({ values: { ...get().values, ...upgradeSettings(stored ?? {}) } });
		},

		async update(changes) {
			set({ values: { ...get().values, ...changes } });
			await keyValue.setItem(SETTINGS_KEY, JSON.stringify(get().values));
		},

		resetLanguage: () => get().update({ language: defaultLanguage }),
	}));
}

/** Version 1.0 stored one `voice` for both languages. Its default, the clips, was no choice. */
function upgradeSettings({ voice, ...values }) {
	return voice === BEST_VOICE_ID ? { ...values, voiceIds: { en: voice, de: voice } } : values;
}
