import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { installFakeAudioModule } from "../../tests/support/fakeAudioModule";
import { installFakeNativeModule } from "../../tests/support/fakeNativeModule";

installFakeAudioModule();
const { createRecognizer } = jest.requireActual("./recognizer");

const recordingFile = new File(Paths.cache, "recognition.wav");
const listeners = { onTranscript: jest.fn(), onEnd: jest.fn(), onFailure: jest.fn() };

/** Installs a native recogniser with English models. It has no function that asks for a permission. */
function installEngine(overrides) {
	const engine = installFakeNativeModule("ExpoSpeechRecognition", {
		supportsOnDeviceRecognition: () => true,
		getSupportedLocales: async () => ({
			locales: ["de-DE", "en-IN", "en-US"],
			installedLocales: ["en-IN", "en-US"],
		}),
		start: jest.fn(() => {
			recordingFile.write("audio");
			engine.emit("audiostart", { uri: recordingFile.uri });
		}),
		stop: () => engine.emit("end"),
		abort: jest.fn(() => engine.emitError("aborted")),
		emitResult: (transcript, isFinal) =>
			engine.emit("result", { isFinal, results: [{ transcript }] }),
		emitError(error) {
			engine.emit("error", { error });
			engine.emit("end");
		},
		...overrides,
	});
	return engine;
}

function setApiLevel(apiLevel) {
	jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
}

beforeEach(() => {
	jest.useFakeTimers();
	jest.clearAllMocks();
	setApiLevel(33);
});
afterEach(() => jest.useRealTimers());

it("starts no session in Expo Go, which lacks the native module", async () => {
	installFakeNativeModule("ExpoSpeechRecognition", null);
	expect(await createRecognizer().start("en", listeners)).toBeNull();
});

it("starts no session for a language that only the network could recognise", async () => {
	installEngine();
	expect(await createRecognizer().start("de", listeners)).toBeNull();
});

it("starts no session below Android 13", async () => {
	const engine = installEngine();
	setApiLevel(32);
	await createRecognizer().start("en", listeners);
	expect(engine.start).toHaveBeenCalledTimes(Platform.select({ android: 0, ios: 1 }));
});

it("starts no session when the phone never lists its models", async () => {
	installEngine({ getSupportedLocales: () => new Promise(() => {}) });
	const session = createRecognizer().start("en", listeners);
	await jest.runAllTimersAsync();
	expect(await session).toBeNull();
});

it("requires on-device recognition, in the accent of the course", async () => {
	const engine = installEngine();
	await createRecognizer().start("en", listeners);
	expect(engine.start.mock.lastCall[0]).toMatchObject({
		lang: "en-US",
		requiresOnDeviceRecognition: true,
	});
});

it("joins the words before and after a pause", async () => {
	const engine = installEngine();
	const session = await createRecognizer().start("en", listeners);
	engine.emitResult("I'm not", false);
	engine.emitResult("I'm not sure", true);
	engine.emitResult(" I'll ask", false);
	expect(await session.stop()).toEqual({
		uri: recordingFile.uri,
		transcript: "I'm not sure I'll ask",
	});
});

it("aborts an engine that does not stop", async () => {
	const engine = installEngine({ stop() {} });
	const result = (await createRecognizer().start("en", listeners)).stop();
	await jest.runAllTimersAsync();
	expect(await result).toMatchObject({ transcript: "" });
	expect(engine.abort).toHaveBeenCalled();
});

it("reports silence as the end of the session, not as a failure", async () => {
	const engine = installEngine();
	await createRecognizer().start("en", listeners);
	engine.emitError("no-speech");
	await jest.runAllTimersAsync();
	expect(listeners.onEnd).toHaveBeenCalled();
	expect(listeners.onFailure).not.toHaveBeenCalled();
});

it("reports a refusal as a failure, and does not try that language again", async () => {
	const engine = installEngine();
	const recognizer = createRecognizer();
	await recognizer.start("en", listeners);
	engine.emitError("not-allowed");
	await jest.runAllTimersAsync();
	expect(listeners.onFailure).toHaveBeenCalled();
	expect(await recognizer.start("en", listeners)).toBeNull();
});

it("closes the microphone and deletes the recording of a discarded session", async () => {
	const engine = installEngine();
	await (await createRecognizer().start("en", listeners)).discard();
	expect(engine.abort).toHaveBeenCalled();
	expect(recordingFile.exists).toBe(false);
});
