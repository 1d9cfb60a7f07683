import { useLocale } from "../../hooks/app/useLocale";
import { useRecording } from "../../hooks/audio/useRecording";
import Button from "../ui/Button";
import PermissionNotice from "../ui/PermissionNotice";
import Stack from "../ui/Stack";

/** Records the learner. With a `modelSound`, the model and the recording play one after the other. */
export default function Recorder({ modelSound }) {
	const { t } = useLocale();
	const { status, isPlaying, startRecording, stopRecording, playRecording } =
		useRecording(modelSound);

	if (status === "recording")
		return (
			<Button variant="wrong" icon="stop-circle" label={t("speak.stop")} onPress={stopRecording} />
		);
	return (
		<Stack gap="sm">
			{status === "denied" && <PermissionNotice message={t("speak.denied")} />}
			{status === "recorded" && (
				<Button
					variant="secondary"
					icon={isPlaying ? "volume-high" : "play"}
					label={t("speak.playRecording")}
					onPress={playRecording}
				/>
			)}
			<Button
				variant="secondary"
				icon="mic"
				label={t(status === "recorded" ? "speak.recordAgain" : "speak.record")}
				onPress={startRecording}
			/>
		</Stack>
	);
}
