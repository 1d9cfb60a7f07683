import { createAudioPlayer } from "expo-audio";
import { createAudio } from "./audio";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

/** Installs a native player that reports `status` after each `play`. */
function installFakePlayer(status) {
	let emitStatus;
	const player = {
		addListener: (_, listener) => (emitStatus = listener),
		replace: jest.fn(),
		pause: jest.fn(),
		setPlaybackRate: jest.fn(),
		play: () => emitStatus(status),
	};
	createAudioPlayer.mockReset().mockReturnValue(player);
	return player;
}

it("plays 100 clips and the last one twice on one native player", async () => {
	const player = installFakePlayer({ didJustFinish: true });
	const audio = createAudio();
	const uris = [...Array.from({ length: 100 }, (_, index) => `${index}.mp3`), "99.mp3", "99.mp3"];
	for (const uri of uris) await audio.play(uri, { rate: 1 });

	expect(player.replace.mock.calls.map(([{ uri }]) => uri)).toEqual(uris);
	expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

it("rejects when the native player reports an error", async () => {
	installFakePlayer({ error: "decoder failed" });
	await expect(createAudio().play("0.mp3", { rate: 1 })).rejects.toMatchObject({
		code: "playback_failed",
	});
});
