import { createStore } from "zustand/vanilla";

const SETTINGS_KEY = "v1:settings";

/** Creates the store of the settings that belong to the phone. Account settings are in `progress`. */
export function createSettingsStore({ keyValue, deviceLanguage }) {
	return createStore((set, get) => ({
		values: {
			themeMode: "dark",
			textScale: 1,
			voice: "clips",
			// The interface language until onboarding sets the account's `explainLang`.
			language: deviceLanguage === "tr" ? "tr" : "en",
		},

		async load() {
			const stored = JSON.parse(await keyValue.getItem(SETTINGS_KEY));
			set({ values: { ...get().values, ...stored } });
		},

		async update(changes) {
			set({ values: { ...get().values, ...changes } });
			await keyValue.setItem(SETTINGS_KEY, JSON.stringify(get().values));
		},
	}));
}
