import { useEffect, useEffectEvent, useState } from "react";
import { useAppContext } from "../app/useAppContext";
import { useAction } from "../ui/useAction";
import { useMicrophone } from "./useMicrophone";

const DEFAULT_MAX_DURATION_MS = 30_000;

/**
 * Records the learner. The microphone is requested on first use. A recording stops by itself at
 * `maxDurationMs` and when the app leaves the foreground, and its file lasts until unmount.
 *
 * @param {object} [options]
 * @param {number} [options.maxDurationMs]
 * @param {"en" | "de"} [options.recognitionLang] Adds a `transcript`, where the phone can make one.
 * @param {(uri: string | null) => void} [options.onRecorded]
 * @returns {{status: "idle" | "denied" | "recording" | "recorded", uri?: string | null, transcript?: string, isPending: boolean, startRecording: () => Promise<void>, stopRecording: () => Promise<void>}}
 */
export function useRecording({
	maxDurationMs = DEFAULT_MAX_DURATION_MS,
	recognitionLang,
	onRecorded,
} = {}) {
	const { foreground } = useAppContext().services;
	const microphone = useMicrophone(recognitionLang);
	const [recording, setRecording] = useState({ status: "idle" });
	const isRecording = recording.status === "recording";

	const [stopRecording, isStopping] = useAction(async () => {
		try {
			const result = await microphone.close();
			setRecording({ status: "recorded", ...result });
			onRecorded?.(result.uri);
		} catch (error) {
			setRecording({ status: "idle" });
			throw error;
		}
	});
	const [startRecording, isStarting] = useAction(async () => {
		const isPermitted = await microphone.open({
			onTranscript: (transcript) => setRecording({ status: "recording", transcript }),
			onEnd: stopRecording,
		});
		setRecording({ status: isPermitted ? "recording" : "denied" });
	});

	const stopAutomatically = useEffectEvent(() => stopRecording());
	useEffect(() => {
		if (!isRecording) return;
		const timer = setTimeout(() => stopAutomatically(), maxDurationMs);
		const unsubscribe = foreground.subscribe((isForeground) => {
			if (!isForeground) stopAutomatically();
		});
		return () => {
			clearTimeout(timer);
			unsubscribe();
		};
	}, [isRecording, maxDurationMs, foreground]);

	return { ...recording, isPending: isStarting || isStopping, startRecording, stopRecording };
}
