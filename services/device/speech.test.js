import { installFakeNativeModule } from "../../tests/support/fakeNativeModule";

const engine = installFakeNativeModule("ExpoSpeech", {
	getVoices: jest.fn(),
	speak: jest.fn(),
	stop: jest.fn(),
});
const { createSpeech } = jest.requireActual("./speech");

const voice = { id: "de-de-x-deb-local", locale: "de-DE", isEnhanced: true };

function speakGreeting(speech = createSpeech()) {
	return speech.speak({ text: "Guten Tag", voice, pitch: 1 }, { rate: 1, startTimeoutMs: 2_000 });
}

function emitUtteranceEvent(name) {
	engine.emit(`Exponent.speaking${name}`, { id: engine.speak.mock.lastCall[0] });
}

function listVoices(...identifiers) {
	engine.getVoices.mockResolvedValue(
		identifiers.map((identifier) => ({ identifier, language: "de-DE", quality: "Default" })),
	);
	return createSpeech().listVoices();
}

beforeEach(() => {
	jest.useFakeTimers();
	engine.stop.mockClear();
});
afterEach(() => jest.useRealTimers());

it("lists no voice that needs a connection, and no novelty voice", async () => {
	const voices = await listVoices(
		"de-de-x-deb-network",
		"com.apple.eloquence.de-DE.Grandpa",
		"com.apple.speech.synthesis.voice.Bells",
		voice.id,
	);
	expect(voices).toEqual([{ ...voice, isEnhanced: false }]);
});

it("counts a premium iOS voice as enhanced", async () => {
	expect(await listVoices("com.apple.voice.premium.de-DE.Anna")).toMatchObject([
		{ isEnhanced: true },
	]);
});

it("lists no voice when the engine has shut down", async () => {
	engine.getVoices.mockRejectedValue(new Error("Unable to get voices"));
	expect(await createSpeech().listVoices()).toEqual([]);
});

it("names the voice and its bare language, so that Android does not speak Turkish", () => {
	speakGreeting();
	expect(engine.speak.mock.lastCall[2]).toMatchObject({ voice: voice.id, language: "de" });
});

it("waits for an utterance that lasts longer than the start timeout", async () => {
	const utterance = speakGreeting();
	emitUtteranceEvent("Started");
	jest.advanceTimersByTime(60_000);
	emitUtteranceEvent("Done");
	await expect(utterance).resolves.toBeUndefined();
});

it("rejects when the engine reports an error", async () => {
	const utterance = speakGreeting();
	emitUtteranceEvent("Error");
	await expect(utterance).rejects.toMatchObject({ code: "playback_failed" });
});

it("cancels and rejects an utterance that does not start", async () => {
	const utterance = speakGreeting();
	jest.advanceTimersByTime(2_000);
	await expect(utterance).rejects.toMatchObject({ code: "playback_failed" });
	expect(engine.stop).toHaveBeenCalled();
});

it("resolves a stopped utterance although the engine never answers", async () => {
	const speech = createSpeech();
	const utterance = speakGreeting(speech);
	speech.stop();
	await expect(utterance).resolves.toBeUndefined();
});

it("does not start the engine only to stop it", () => {
	createSpeech().stop();
	expect(engine.stop).not.toHaveBeenCalled();
});
