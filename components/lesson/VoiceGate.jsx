import { useState } from "react";
import { usePhoneVoices } from "../../hooks/audio/usePhoneVoices";
import { useChosenVoiceId, useSaveVoice } from "../../hooks/audio/useVoiceChoice";
import { findVoiceSample } from "../../src/domain/lessonItems";
import { CLIP_VOICE_ID } from "../../src/domain/voices";
import VoiceSheet from "../audio/VoiceSheet";
import LoadingScreen from "../ui/LoadingScreen";

/** Holds `children` back until the learner has picked a voice, if the phone has one to offer. */
export default function VoiceGate({ lesson, children }) {
	const sample = findVoiceSample(lesson);
	const needsChoice = useChosenVoiceId() === undefined && sample !== undefined;
	const voices = usePhoneVoices(needsChoice);
	const saveVoice = useSaveVoice();
	// A voice that is listed late must not interrupt the running lesson.
	const [isPassed, setIsPassed] = useState(false);
	if (!isPassed && voices?.length === 0) setIsPassed(true);

	if (isPassed) return children;
	return (
		<>
			<LoadingScreen resource={{}} />
			{voices && (
				<VoiceSheet sample={sample} onChoose={saveVoice} onClose={() => saveVoice(CLIP_VOICE_ID)} />
			)}
		</>
	);
}
