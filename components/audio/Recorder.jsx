import { useLocale } from "../../hooks/app/useLocale";
import { useComparison } from "../../hooks/audio/useComparison";
import { useRecording } from "../../hooks/audio/useRecording";
import Button from "../ui/Button";
import PermissionNotice from "../ui/PermissionNotice";
import Stack from "../ui/Stack";
import SoundButton from "./SoundButton";
import StopControls from "./StopControls";

/** Records the learner, and then plays `modelSound` and the recording one after the other. */
export default function Recorder({ modelSound }) {
	const { t } = useLocale();
	const recording = useRecording();
	const isRecorded = recording.status === "recorded";
	const recordedSound = useComparison(modelSound, { isActive: isRecorded, uri: recording.uri });

	if (recording.status === "recording") return <StopControls recording={recording} />;
	return (
		<Stack gap="sm">
			{recording.status === "denied" && <PermissionNotice message={t("speak.denied")} />}
			{isRecorded && (
				<SoundButton sound={recordedSound} icon="play" label={t("speak.playRecording")} />
			)}
			<Button
				variant="secondary"
				icon="mic"
				label={t(isRecorded ? "speak.recordAgain" : "speak.record")}
				onPress={recording.startRecording}
			/>
		</Stack>
	);
}
