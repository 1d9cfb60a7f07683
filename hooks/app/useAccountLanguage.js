import { useEffect } from "react";
import { useAppStore } from "./useAppContext";
import { useIsOnboarded } from "./useUser";

/** Makes the interface follow the account's `explainLang` once onboarding has set it. */
export function useAccountLanguage() {
	const isOnboarded = useIsOnboarded();
	const explainLang = useAppStore("progress", (state) => state.progress.user.explainLang);
	const updateSettings = useAppStore("settings", (state) => state.update);

	useEffect(() => {
		// The stored copy only chooses the language before sign-in, so a failed write needs no message.
		if (isOnboarded) updateSettings({ language: explainLang }).catch(console.warn);
	}, [isOnboarded, explainLang, updateSettings]);
}
