import { Linking, NativeModules } from "react-native";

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
const { links } = require("./links");

it("hands a text to the system's share sheet", async () => {
	await links.shareText("https://example.com/verify/ABC");

	expect(sharedMessages).toEqual(["https://example.com/verify/ABC"]);
});

it("reports a URL that opens the running app", () => {
	const listener = jest.fn();
	links.subscribe(listener);

	Linking.addEventListener.mock.lastCall[1]({ url: "gangway://checkout" });

	expect(listener).toHaveBeenCalledWith("gangway://checkout");
});
