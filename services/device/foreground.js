import { AppState } from "react-native";

export const foreground = {
	/** @param {(isForeground: boolean) => void} listener */
	subscribe(listener) {
		// iOS is `inactive` behind a system prompt, which does not interrupt the app's work.
		const subscription = AppState.addEventListener("change", (state) =>
			listener(state !== "background"),
		);
		return () => subscription.remove();
	},
};
