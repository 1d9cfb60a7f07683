import { createStore } from "zustand/vanilla";

/** Creates the store of the one transient message on screen. */
export function createToastStore() {
	return createStore((set) => ({
		/** @type {{tone: "correct" | "wrong" | "information", message: string} | null} */
		toast: null,
		show: (tone, message) => set({ toast: { tone, message } }),
		dismiss: () => set({ toast: null }),
	}));
}
