import { useLocale } from "../../hooks/app/useLocale";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import OptionalPlayButton from "../audio/OptionalPlayButton";
import StopControls from "../audio/StopControls";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import PermissionNotice from "../ui/PermissionNotice";
import Row from "../ui/Row";
import ScreenBody from "../ui/ScreenBody";
import MaskedText from "./MaskedText";
import QuestionCard from "./QuestionCard";

/** Asks `question`, and records the answer with as much text as the `rehearsal`'s stage shows. */
export default function RehearsalRound({ question, rehearsal }) {
	const { t } = useLocale();
	const isCompact = useIsCompact();
	const { answer, recording, stage, isRevealed } = rehearsal;
	const isRecording = recording.status === "recording";

	const footer = isRecording ? (
		<StopControls recording={recording} />
	) : (
		<Button
			icon="mic"
			label={t("interview.record")}
			isPending={recording.isPending}
			onPress={recording.startRecording}
		/>
	);
	return (
		<ScreenBody showsOverflow scrollKey={String(isRecording)} footer={footer}>
			{recording.status === "denied" && <PermissionNotice message={t("interview.denied")} />}
			{!isRecording && (
				<QuestionCard
					item={question}
					variant={isCompact ? "smallStrong" : "smallTitle"}
					showsMeaning={!isCompact}
					autoPlay={recording.status === "idle"}
				/>
			)}
			<Row justify="space-between">
				<AppText role="heading" variant={isCompact ? "label" : "strong"}>
					{t(`interview.rehearsal.stages.${stage}`)}
				</AppText>
				{stage === "full" && !isRecording && (
					<OptionalPlayButton item={{ textTarget: answer.text }} />
				)}
				{stage !== "full" && (
					<IconButton
						icon={isRevealed ? "eye-off" : "eye"}
						color="accent"
						label={t(isRevealed ? "interview.rehearsal.hideText" : "interview.rehearsal.showText")}
						onPress={rehearsal.toggleText}
					/>
				)}
			</Row>
			<Card>
				<MaskedText text={answer.text} stage={isRevealed ? "full" : stage} />
			</Card>
			{!isRecording && (
				<Button
					variant="link"
					label={t("interview.rehearsal.withoutRecording")}
					onPress={rehearsal.finishWithoutRecording}
				/>
			)}
		</ScreenBody>
	);
}
