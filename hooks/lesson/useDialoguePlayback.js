import { useEffect, useEffectEvent, useState } from "react";
import { SLOW_RATE, useSound } from "../audio/useSound";

/**
 * Plays a dialogue from its first line to its last, or one line on request. The line at
 * `request.lineIndex` does the playing, through `useLinePlayback`.
 *
 * @param {number} lineCount
 */
export function useDialoguePlayback(lineCount) {
	const [rate, setRate] = useState(1);
	const [request, setRequest] = useState({ lineIndex: 0, playsOn: true, rate });
	const [resumeIndex, setResumeIndex] = useState(0);

	function finishRequest(finishedRequest, isComplete) {
		const lineIndex = finishedRequest.lineIndex + 1;
		const hasNextLine = isComplete && finishedRequest.playsOn && lineIndex < lineCount;
		const nextRequest = hasNextLine ? { ...finishedRequest, lineIndex } : null;
		setRequest((current) => (current === finishedRequest ? nextRequest : current));
	}

	function togglePlayback() {
		setResumeIndex(request?.lineIndex ?? 0);
		setRequest(request ? null : { lineIndex: resumeIndex, playsOn: true, rate });
	}

	function toggleRate() {
		const nextRate = rate === 1 ? SLOW_RATE : 1;
		setRate(nextRate);
		setRequest(request && { ...request, rate: nextRate });
	}

	return {
		request,
		isSlow: rate !== 1,
		playLine: (lineIndex) => setRequest({ lineIndex, playsOn: false, rate }),
		finishRequest,
		togglePlayback,
		toggleRate,
	};
}

/**
 * Plays `line` for each new `request`, and then calls `onFinish`. A line without sound is skipped.
 *
 * @param {import("../../services/api/schema").Item} line
 * @param {{rate: number} | null} request
 * @param {(request: object, isComplete: boolean) => void} onFinish
 */
export function useLinePlayback(line, request, onFinish) {
	const sound = useSound(line);
	const isSettled = sound.isReady || sound.isUnavailable;

	const startRequest = useEffectEvent(() => {
		const playback = sound.isReady ? sound.play(request.rate) : Promise.resolve(true);
		playback.then((isComplete) => onFinish(request, isComplete));
		return sound.stop;
	});
	useEffect(() => {
		if (request && isSettled) return startRequest();
	}, [request, isSettled]);

	return sound;
}
