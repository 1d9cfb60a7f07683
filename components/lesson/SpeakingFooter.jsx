import { useLocale } from "../../hooks/app/useLocale";
import StopControls from "../audio/StopControls";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";

/** The actions of an `attempt` from `useSpeakingTurn`. */
export default function SpeakingFooter({ attempt, isRetry, onFinish, onPause }) {
	const { t } = useLocale();
	const { recording, match, showsLine, revealLine } = attempt;
	if (recording.status === "recording") return <StopControls recording={recording} />;

	if (!showsLine) {
		return (
			<>
				{onPause && <Button variant="link" label={t("yourTurn.pause")} onPress={onPause} />}
				<Row gap="sm">
					<Button fill variant="secondary" label={t("yourTurn.reveal")} onPress={revealLine} />
					<Button
						fill
						icon="mic"
						label={t("yourTurn.speak")}
						isPending={recording.isPending}
						onPress={recording.startRecording}
					/>
				</Row>
			</>
		);
	}

	// The link overrules `isPassed`, since a recogniser can be wrong either way.
	const isPassed = match?.isPassed ?? true;
	const missedLabelKey = isRetry ? "yourTurn.notYet" : "yourTurn.askAgain";
	return (
		<>
			<Button
				variant="link"
				label={t(isPassed ? missedLabelKey : "yourTurn.saidRight")}
				onPress={() => onFinish(!isPassed)}
			/>
			<Row gap="sm">
				<IconButton
					isFilled
					icon="mic"
					label={t("speak.recordAgain")}
					onPress={recording.startRecording}
				/>
				<Button
					fill
					label={t(match ? "common.continue" : "yourTurn.saidRight")}
					onPress={() => onFinish(isPassed)}
				/>
			</Row>
		</>
	);
}
