import { createStore } from "zustand/vanilla";

/** @import { Services } from "../../services/createServices" */

/**
 * A connection alone proves nothing behind a captive portal, so the last request's outcome counts too.
 *
 * @param {{isConnected: boolean, isReachable: boolean}} state
 */
export function selectIsOnline({ isConnected, isReachable }) {
	return isConnected && isReachable;
}

/**
 * Reports whether background requests should run.
 *
 * @param {{isConnected: boolean, isForeground: boolean}} state
 */
export function selectIsActive({ isConnected, isForeground }) {
	return isConnected && isForeground;
}

/**
 * Creates the store of the network connection, the API's reachability and the app's visibility.
 *
 * @param {Services} services
 */
export function createConnectionStore({ network, foreground }) {
	return createStore((set) => ({
		isConnected: true,
		isReachable: true,
		isForeground: true,

		setReachable: (isReachable) => set({ isReachable }),

		/** Follows the device's state until the returned function is called. */
		watchDevice() {
			const unsubscribeNetwork = network.subscribe((isConnected) => set({ isConnected }));
			const unsubscribeForeground = foreground.subscribe((isForeground) => set({ isForeground }));
			return () => {
				unsubscribeNetwork();
				unsubscribeForeground();
			};
		},
	}));
}
