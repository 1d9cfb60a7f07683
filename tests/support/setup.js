import { configure } from "@testing-library/react-native";
import { NativeModules } from "react-native";
import { abortUnansweredRequests } from "./transports";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock(
	"react-native-safe-area-context",
	() => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
NativeModules.RNCWebViewModule = { shouldStartLoadWithLockIdentifier: jest.fn() };

Object.assign(global, global.nodeFetchGlobals);
configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
	global.setTimeZone("UTC");
	// Replies of the real server arrive at any time, so no act() scope can contain every update.
	global.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(abortUnansweredRequests);
