import { useEffect, useEffectEvent, useState } from "react";
import { getStudyLang } from "../../src/domain/contentIds";
import { matchSpeech } from "../../src/domain/speechMatch";
import { useComparison } from "../audio/useComparison";
import { useRecording } from "../audio/useRecording";
import { useSound } from "../audio/useSound";

/**
 * Lets the learner say `line`, and then plays the model. `match` tells which words the phone heard;
 * without one the learner hears their recording after the model, and judges.
 *
 * @param {import("../../services/api/schema").Item} line
 */
export function useSpeakingTurn(line) {
	const studyLang = getStudyLang(line.id);
	const [isRevealed, setIsRevealed] = useState(false);
	const revealLine = () => setIsRevealed(true);
	const recording = useRecording({ recognitionLang: studyLang, onRecorded: revealLine });
	const { status, transcript, uri } = recording;
	const match = transcript ? matchSpeech(line.textTarget, transcript, studyLang) : undefined;
	const showsLine = isRevealed && status !== "recording";
	const modelSound = useSound(line);
	const recordedSound = useComparison(modelSound, {
		isActive: showsLine,
		uri,
		playsRecording: !match,
	});

	const hasHeardAllWords = status === "recording" && match?.isComplete;
	const stopRecording = useEffectEvent(() => recording.stopRecording());
	useEffect(() => {
		if (hasHeardAllWords) stopRecording();
	}, [hasHeardAllWords]);

	return { recording, match, showsLine, revealLine, modelSound, recordedSound };
}
