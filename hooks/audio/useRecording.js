import { useEffect, useEffectEvent, useId, useState } from "react";
import { useAction } from "../ui/useAction";
import { useAppContext, useAppStore } from "../app/useAppContext";
import { useToast } from "../ui/useToast";

const MAX_RECORDING_MS = 30_000;

/**
 * Records the learner and plays the recording. The microphone is requested on first use.
 *
 * @param {ReturnType<typeof import("./useSound").useSound>} [modelSound] Plays before a new recording.
 */
export function useRecording(modelSound) {
	const id = useId();
	const { useRecorder } = useAppContext().services;
	const recorder = useRecorder();
	const { showError } = useToast();
	const { playing, play, stop } = useAppStore("playback");
	const [{ status, uri }, setRecording] = useState({ status: "idle" });
	const playRecording = () => play({ id, uri }).catch(showError);

	async function playComparison(recordingUri) {
		const isInterrupted = modelSound?.isReady && !(await modelSound.play());
		if (!isInterrupted) await play({ id, uri: recordingUri });
	}

	const [startRecording] = useAction(async () => {
		stop();
		if (!(await recorder.requestPermission())) return setRecording({ status: "denied" });
		await recorder.start();
		setRecording({ status: "recording" });
	});
	const [stopRecording] = useAction(async () => {
		setRecording({ status: "idle" });
		const recordingUri = await recorder.stop();
		setRecording({ status: "recorded", uri: recordingUri });
		playComparison(recordingUri).catch(showError);
	});

	const stopAtLimit = useEffectEvent(() => stopRecording());
	useEffect(() => {
		if (status !== "recording") return;
		const timer = setTimeout(stopAtLimit, MAX_RECORDING_MS);
		return () => clearTimeout(timer);
	}, [status]);
	useEffect(() => () => stop(id), [stop, id]);

	return { status, isPlaying: playing?.id === id, startRecording, stopRecording, playRecording };
}
