import { useAppStore } from "../../hooks/app/useAppContext";
import { useLocale } from "../../hooks/app/useLocale";
import { useRecordedSound, useSound } from "../../hooks/audio/useSound";
import SoundButton from "../audio/SoundButton";
import Row from "../ui/Row";

/** Plays the learner's last recording, and the answer `item` from its clip or the phone's voice. */
export default function AnswerSounds({ lessonId, item, hasRecording = true }) {
	const { t } = useLocale();
	const uri = useAppStore("recordings", (state) => state.uris[lessonId]);
	const recordedSound = useRecordedSound(hasRecording ? uri : null);
	const answerSound = useSound(item);
	if (!recordedSound.isReady && !answerSound.isReady) return null;

	return (
		<Row wrap gap="sm">
			{recordedSound.isReady && (
				<SoundButton fill sound={recordedSound} icon="play" label={t("interview.playRecording")} />
			)}
			{answerSound.isReady && (
				<SoundButton fill sound={answerSound} label={t("interview.playAnswer")} />
			)}
		</Row>
	);
}
