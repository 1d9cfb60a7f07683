import { useLocale } from "../../hooks/app/useLocale";
import Button from "../ui/Button";
import RecordingStatus from "./RecordingStatus";

/** The footer of a running `recording` from `useRecording`. */
export default function StopControls({ recording: { isPending, stopRecording } }) {
	const { t } = useLocale();
	return (
		<>
			<RecordingStatus />
			<Button
				variant="wrong"
				icon="stop-circle"
				label={t("speak.stop")}
				isPending={isPending}
				onPress={stopRecording}
			/>
		</>
	);
}
