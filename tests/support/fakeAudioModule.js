import { File, Paths } from "expo-file-system";
import { installFakeNativeModule } from "./fakeNativeModule";

/**
 * Installs the native side of expo-audio. Its players report `playbackStatus` after each `play`,
 * and its recorder creates a file for each recording.
 */
export function installFakeAudioModule() {
	let recordingCount = 0;

	class FakeSharedObject extends globalThis.expo.EventEmitter {
		release() {}
	}

	class AudioPlayer extends FakeSharedObject {
		playedUris = [];
		constructor() {
			super();
			nativeModule.players.push(this);
		}
		replace({ uri }) {
			this.uri = uri;
		}
		play() {
			this.playedUris.push(this.uri);
			this.emit("playbackStatusUpdate", nativeModule.playbackStatus);
		}
		pause() {}
		setPlaybackRate() {}
	}

	class AudioRecorder extends FakeSharedObject {
		/** As on iOS, only a call with options starts a new file. */
		async prepareToRecordAsync(options) {
			if (options) recordingCount += 1;
			this.uri = new File(Paths.cache, `recording-${recordingCount}.m4a`).uri;
		}
		record() {
			new File(this.uri).write("audio");
		}
		async stop() {}
	}

	const nativeModule = installFakeNativeModule("ExpoAudio", {
		AudioPlayer,
		AudioRecorder,
		players: [],
		playbackStatus: { didJustFinish: true },
		setAudioModeAsync: jest.fn(),
		getRecordingPermissionsAsync: jest.fn(),
		requestRecordingPermissionsAsync: jest.fn(),
	});
	return nativeModule;
}
