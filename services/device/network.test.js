import { DeviceEventEmitter, NativeModules } from "react-native";
import { createNetwork } from "./network";

NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: "wifi", isConnected: true });

function emitState(state) {
	DeviceEventEmitter.emit("netInfo.networkStatusDidChange", state);
}

it.each([
	[{ type: "none", isConnected: false }, false],
	[{ type: "unknown", isConnected: null }, true],
])("reports the state %j as connected: %s", (state, expected) => {
	const listener = jest.fn();
	createNetwork().subscribe(listener);

	emitState(state);

	expect(listener).toHaveBeenLastCalledWith(expected);
});

it("sends no reachability request", () => {
	global.fetch = jest.fn();
	createNetwork().subscribe(jest.fn());

	emitState({ type: "wifi", isConnected: true });

	expect(fetch).not.toHaveBeenCalled();
});
