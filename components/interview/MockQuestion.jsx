import { StyleSheet } from "react-native";
import { PICTURES } from "../../constants/pictures";
import { useLocale } from "../../hooks/app/useLocale";
import { useAnswerRecording } from "../../hooks/interview/useAnswerRecording";
import { useSoundWithFallback } from "../../hooks/interview/useSoundWithFallback";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import SoundControls from "../audio/SoundControls";
import StopControls from "../audio/StopControls";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Label from "../ui/Label";
import Notice from "../ui/Notice";
import PermissionNotice from "../ui/PermissionNotice";
import PictureTile from "../ui/PictureTile";
import ScreenBody from "../ui/ScreenBody";
import Stack from "../ui/Stack";
import StudyText from "../ui/StudyText";
import AnswerTimer from "./AnswerTimer";

/** Asks the current question of a `mock` by sound alone, or as text if it cannot be heard. */
export default function MockQuestion({ mock }) {
	const { t } = useLocale();
	const isCompact = useIsCompact();
	const { lessonId, question, isRecorded } = mock.turn;
	const sound = useSoundWithFallback(question, { autoPlay: true });
	const recording = useAnswerRecording(lessonId, mock.markRecorded);
	const { status, isPending, startRecording } = recording;

	function renderFooter() {
		if (status === "recording") return <StopControls recording={recording} />;
		const isAnswered = isRecorded || status === "denied";
		const recordAction = {
			icon: "mic",
			label: t(isRecorded ? "speak.recordAgain" : "interview.record"),
			onPress: startRecording,
		};
		const nextAction = {
			label: t(isAnswered ? "common.continue" : "interview.mock.skip"),
			onPress: mock.finishAnswer,
		};
		return (
			<>
				<Button
					variant="link"
					isPending={isPending}
					{...(isAnswered ? recordAction : nextAction)}
				/>
				<Button isPending={isPending} {...(isAnswered ? nextAction : recordAction)} />
			</>
		);
	}

	return (
		<ScreenBody showsOverflow footer={renderFooter()}>
			<Stack gap="lg" style={styles.question}>
				{!isCompact && (
					<PictureTile
						source={status === "recording" ? PICTURES.dialogue : PICTURES.listening}
						size={96}
						style={styles.picture}
					/>
				)}
				<Label align="center">{t("interview.mock.question", { number: mock.turnIndex + 1 })}</Label>
				{sound.isUnavailable ? (
					<>
						<StudyText variant="heading" align="center">
							{question.textTarget}
						</StudyText>
						<AppText variant="caption" color="secondaryText" align="center">
							{t("audio.unavailable")}
						</AppText>
					</>
				) : (
					<>
						<AppText role="heading" variant="cardTitle" align="center">
							{t("interview.mock.prompt")}
						</AppText>
						<SoundControls sound={sound} />
					</>
				)}
			</Stack>
			{status === "recording" && <AnswerTimer />}
			{status === "denied" && <PermissionNotice message={t("interview.denied")} />}
			{status === "recorded" && isRecorded && (
				<Notice tone="correct" message={t("interview.mock.recorded")} />
			)}
		</ScreenBody>
	);
}

const styles = StyleSheet.create({
	question: { flexGrow: 1, justifyContent: "center" },
	picture: { alignSelf: "center" },
});
