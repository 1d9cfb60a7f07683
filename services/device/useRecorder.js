import {
	RecordingPresets,
	requestRecordingPermissionsAsync,
	setAudioModeAsync,
	useAudioRecorder,
} from "expo-audio";
import { File } from "expo-file-system";
import { useEffect, useRef } from "react";
import { PLAYBACK_AUDIO_MODE } from "./audio";

/**
 * The microphone service. It is a hook because expo-audio offers its recorder only as one. Each
 * recording is a cache file that the next recording, or unmounting, deletes.
 */
export function useRecorder() {
	const recorder = useAudioRecorder(RecordingPresets.HIGH_QUALITY);
	const recordingUri = useRef(null);

	useEffect(() => {
		return () => {
			if (!recordingUri.current) return;
			deleteRecording(recordingUri.current);
			setAudioModeAsync(PLAYBACK_AUDIO_MODE);
		};
	}, []);

	return {
		requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,

		async start() {
			if (recordingUri.current) deleteRecording(recordingUri.current);
			await setAudioModeAsync({ ...PLAYBACK_AUDIO_MODE, allowsRecording: true });
			await recorder.prepareToRecordAsync(RecordingPresets.HIGH_QUALITY);
			recordingUri.current = recorder.uri;
			recorder.record();
		},

		/** @returns {Promise<string>} The URI of the recording. */
		async stop() {
			await recorder.stop();
			await setAudioModeAsync(PLAYBACK_AUDIO_MODE);
			return recordingUri.current;
		},
	};
}

function deleteRecording(uri) {
	const file = new File(uri);
	if (file.exists) file.delete();
}
