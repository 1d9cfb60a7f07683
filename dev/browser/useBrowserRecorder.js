import { RecordingPresets, requestRecordingPermissionsAsync, useAudioRecorder } from "expo-audio";

/** The microphone service without the file handling, which a browser lacks. */
export function useBrowserRecorder() {
	const recorder = useAudioRecorder(RecordingPresets.HIGH_QUALITY);
	return {
		requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
		async start() {
			await recorder.prepareToRecordAsync();
			recorder.record();
		},
		async stop() {
			await recorder.stop();
			return recorder.uri;
		},
	};
}
