import { NavigationContext } from "@react-navigation/native";
import { createContext, useContext, useMemo } from "react";
import { useStore } from "zustand";

export const AppContext = createContext(null);

/** Returns `services`, `stores` and, when signed in, `learner` (the session's API and storage). */
export function useAppContext() {
	return useContext(AppContext);
}

/**
 * Subscribes to the part that `selector` picks from the store named `storeName`. A covered screen
 * sees a change only when it is focused again: `freezeOnBlur` does not freeze the screen directly
 * below the top one.
 *
 * @param {string} storeName
 * @param {(state: object) => unknown} [selector]
 */
export function useAppStore(storeName, selector) {
	const store = useAppContext().stores[storeName];
	const navigation = useContext(NavigationContext);
	const visibleStore = useMemo(
		() => (navigation ? createFocusedStore(store, navigation) : store),
		[store, navigation],
	);
	return useStore(visibleStore, selector);
}

function createFocusedStore(store, navigation) {
	function subscribe(listener) {
		const removeFocusListener = navigation.addListener("focus", listener);
		const removeStoreListener = store.subscribe(() => {
			if (navigation.isFocused()) listener();
		});
		return () => {
			removeFocusListener();
			removeStoreListener();
		};
	}
	return { ...store, subscribe };
}
