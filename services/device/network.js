import NetInfo from "@react-native-community/netinfo";

/** Creates the service that reports whether the device has a network connection. */
export function createNetwork() {
	// The default reachability test polls a third-party host, which costs metered data.
	NetInfo.configure({ reachabilityShouldRun: () => false });

	return {
		/** @param {(isConnected: boolean) => void} listener Also called with the current state. */
		subscribe: (listener) =>
			NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
	};
}
