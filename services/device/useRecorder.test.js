import { renderHook } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";
import { installFakeAudioModule } from "../../tests/support/fakeAudioModule";

jest.mock("expo-keep-awake");

const nativeModule = installFakeAudioModule();
const { useRecorder } = jest.requireActual("./useRecorder");

async function recordOnce({ current: recorder }) {
	await recorder.start();
	return new File(await recorder.stop());
}

beforeEach(() => jest.clearAllMocks());

it("reports a denied microphone", async () => {
	nativeModule.getRecordingPermissionsAsync.mockResolvedValue({ granted: false });
	nativeModule.requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });
	expect(await renderHook(useRecorder).result.current.requestPermission()).toBe(false);
});

it("does not request a permission that it has", async () => {
	nativeModule.getRecordingPermissionsAsync.mockResolvedValue({ granted: true });
	expect(await renderHook(useRecorder).result.current.requestPermission()).toBe(true);
	expect(nativeModule.requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

it("keeps each recording in a file of its own", async () => {
	const { result } = renderHook(useRecorder);
	const [first, second] = [await recordOnce(result), await recordOnce(result)];
	expect(first.uri).not.toBe(second.uri);
	expect([first.exists, second.exists]).toEqual([true, true]);
});

it("keeps the screen on only while it records", async () => {
	const recorder = renderHook(useRecorder).result.current;
	jest.clearAllMocks();

	await recorder.start();
	expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
	expect(deactivateKeepAwake).not.toHaveBeenCalled();

	await recorder.stop();
	expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
});

it("deletes its recordings on unmount", async () => {
	const { result, unmount } = renderHook(useRecorder);
	const files = [await recordOnce(result), await recordOnce(result)];
	unmount();
	expect(files.map(({ exists }) => exists)).toEqual([false, false]);
});

it("allows recording on iOS only while it records, and sets no mode on Android", async () => {
	await recordOnce(renderHook(useRecorder).result);
	const modes = nativeModule.setAudioModeAsync.mock.calls.flat();
	expect(modes.map(({ allowsRecording }) => allowsRecording)).toEqual(
		Platform.select({ ios: [true, false], android: [] }),
	);
});
