import { installNativeModules } from "../../tests/support/nativeModules";

const { ExpoHaptics } = installNativeModules({ ExpoHaptics: { notificationAsync: jest.fn() } });
const { haptics } = require("./haptics");

it.each([
	[true, "success"],
	[false, "error"],
])("signals an answer that is correct: %s as %s", (isCorrect, expected) => {
	haptics.signalAnswer(isCorrect);

	expect(ExpoHaptics.notificationAsync).toHaveBeenLastCalledWith(expected);
});
