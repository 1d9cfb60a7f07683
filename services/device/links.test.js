import { Linking, NativeModules } from "react-native";
import { installNativeModules } from "../../tests/support/nativeModules";

const sharedMessages = [];
NativeModules.ShareModule = {
	async share({ message }) {
		sharedMessages.push(message);
		return { action: "sharedAction" };
	},
};
NativeModules.ActionSheetManager = {
	showShareActionSheetWithOptions({ message }, _onFailure, onSuccess) {
		sharedMessages.push(message);
		onSuccess(true);
	},
};
const { ExpoSharing } = installNativeModules({ ExpoSharing: { shareAsync: jest.fn() } });
const { links } = require("./links");

it("hands a text to the system's share sheet", async () => {
	await links.shareText("https://example.com/verify/ABC");

	expect(sharedMessages).toEqual(["https://example.com/verify/ABC"]);
});

it("hands a JSON file to the system's share sheet", async () => {
	await links.shareJsonFile("file:///documents/data.json");

	expect(ExpoSharing.shareAsync).toHaveBeenCalledWith(
		"file:///documents/data.json",
		expect.objectContaining({ mimeType: "application/json" }),
	);
});

it("reports a URL that opens the running app", () => {
	const listener = jest.fn();
	links.subscribe(listener);

	Linking.addEventListener.mock.lastCall[1]({ url: "gangway://checkout" });

	expect(listener).toHaveBeenCalledWith("gangway://checkout");
});
