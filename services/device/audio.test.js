import { Platform } from "react-native";
import { installFakeAudioModule } from "../../tests/support/fakeAudioModule";

const nativeModule = installFakeAudioModule();
const { createAudio } = jest.requireActual("./audio");

beforeEach(() => {
	Object.assign(nativeModule, { players: [], playbackStatus: { didJustFinish: true } });
	nativeModule.setAudioModeAsync.mockClear();
});

it("plays 100 clips and the last one twice on one native player", async () => {
	const audio = createAudio();
	const uris = [...Array.from({ length: 100 }, (_, index) => `${index}.mp3`), "99.mp3", "99.mp3"];
	for (const uri of uris) await audio.play(uri, { rate: 1 });
	expect(nativeModule.players.map(({ playedUris }) => playedUris)).toEqual([uris]);
});

it("rejects when the native player reports an error", async () => {
	nativeModule.playbackStatus = { error: "decoder failed" };
	await expect(createAudio().play("0.mp3", { rate: 1 })).rejects.toMatchObject({
		code: "playback_failed",
	});
});

it("plays in iOS's silent mode, and sets no mode that turns Android's speakerphone on", async () => {
	await createAudio().play("0.mp3", { rate: 1 });
	expect(nativeModule.setAudioModeAsync.mock.calls.flat()).toMatchObject(
		Platform.select({ ios: [{ playsInSilentMode: true }], android: [] }),
	);
});
