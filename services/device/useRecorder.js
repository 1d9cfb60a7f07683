import {
	getRecordingPermissionsAsync,
	RecordingPresets,
	requestRecordingPermissionsAsync,
	useAudioRecorder,
} from "expo-audio";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useRef } from "react";
import { setAudioMode } from "./audioMode";
import { deleteRecording } from "./recordingFiles";

const KEEP_AWAKE_TAG = "recording";

/**
 * The microphone service. It is a hook because expo-audio offers its recorder only as one. Each
 * recording is a cache file of its own, which unmounting deletes.
 */
export function useRecorder() {
	const recorder = useAudioRecorder(RecordingPresets.HIGH_QUALITY);
	const recordingUris = useRef([]);

	useEffect(() => {
		const uris = recordingUris.current;
		return () => {
			if (uris.length === 0) return;
			uris.forEach(deleteRecording);
			deactivateKeepAwake(KEEP_AWAKE_TAG);
			setAudioMode({ allowsRecording: false });
		};
	}, []);

	return {
		async requestPermission() {
			// Android pauses the app for a request even if it is granted, which restarts every sync task.
			if ((await getRecordingPermissionsAsync()).granted) return true;
			return (await requestRecordingPermissionsAsync()).granted;
		},

		async start() {
			await setAudioMode({ allowsRecording: true });
			// Without options, iOS would record over the previous file.
			await recorder.prepareToRecordAsync(RecordingPresets.HIGH_QUALITY);
			recordingUris.current.push(recorder.uri);
			recorder.record();
			// A screen that locks during a long answer would end the recording.
			await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
		},

		/** @returns {Promise<string>} The URI of the recording. */
		async stop() {
			deactivateKeepAwake(KEEP_AWAKE_TAG);
			await recorder.stop();
			await setAudioMode({ allowsRecording: false });
			return recordingUris.current.at(-1);
		},
	};
}
