import { createContext, useContext } from "react";
import { useStore } from "zustand";

export const AppContext = createContext(null);

/** Returns `services`, `stores` and, when signed in, `learner` (the session's API and storage). */
export function useAppContext() {
	return useContext(AppContext);
}

/** Subscribes to the part that `selector` picks from the store named `storeName`. */
export function useAppStore(storeName, selector) {
	return useStore(useAppContext().stores[storeName], selector);
}
