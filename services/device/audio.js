import { createAudioPlayer } from "expo-audio";
import { AppError } from "../../src/domain/appError";
import { setAudioMode } from "./audioMode";

/** Creates the clip player. It reuses one native player, since Android allows only a few. */
export function createAudio() {
	// Otherwise iOS ends the audio session after a pause, also under a recording or an utterance.
	const player = createAudioPlayer(null, { keepAudioSessionActive: true });
	const audioModeReady = setAudioMode({ allowsRecording: false });
	let playback = null;

	player.addListener("playbackStatusUpdate", ({ didJustFinish, error }) => {
		if (error) playback?.reject(new AppError("playback_failed", `audio player: ${error}`));
		else if (didJustFinish) playback?.resolve();
	});

	function stop() {
		player.pause();
		playback?.resolve();
		playback = null;
	}

	return {
		stop,

		/** Plays the file at `uri` from its start. Resolves when it ends, is stopped or is replaced. */
		async play(uri, { rate }) {
			await audioModeReady;
			stop();
			return new Promise((resolve, reject) => {
				playback = { resolve, reject };
				player.replace({ uri });
				player.shouldCorrectPitch = true;
				player.setPlaybackRate(rate, "high");
				player.play();
			});
		},
	};
}
