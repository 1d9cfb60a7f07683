import { useEffect, useEffectEvent } from "react";
import { useRecordedSound } from "./useSound";

/**
 * Plays `modelSound` and then the learner's recording at `uri`, each time `isActive` turns true.
 *
 * @param {ReturnType<typeof import("./useSound").useSound>} modelSound
 * @param {{isActive: boolean, uri?: string | null, playsRecording?: boolean}} options
 * @returns The sound of the recording.
 */
export function useComparison(modelSound, { isActive, uri, playsRecording = true }) {
	const recordedSound = useRecordedSound(uri);

	const playComparison = useEffectEvent(async () => {
		const isInterrupted = modelSound.isReady && !(await modelSound.play());
		if (playsRecording && recordedSound.isReady && !isInterrupted) await recordedSound.play();
	});
	useEffect(() => {
		if (isActive) playComparison();
	}, [isActive]);

	return recordedSound;
}
