import { useEffect, useRef } from "react";
import { useLocale } from "../../hooks/app/useLocale";
import { useSpeakingTurn } from "../../hooks/lesson/useSpeakingTurn";
import AppText from "../ui/AppText";
import Label from "../ui/Label";
import PermissionNotice from "../ui/PermissionNotice";
import Pill from "../ui/Pill";
import Row from "../ui/Row";
import ScreenBody from "../ui/ScreenBody";
import PreviousLineCard from "./PreviousLineCard";
import SpeakingCue from "./SpeakingCue";
import SpeakingFooter from "./SpeakingFooter";
import SpeakingResult from "./SpeakingResult";

/**
 * The ScreenBody of one speaking turn: hear the partner, say the line from its meaning, hear the
 * model. Each turn needs its own `key`.
 *
 * @param {object} props
 * @param {import("../../src/domain/lessonSteps").SpeakingTurn & {isRetry?: boolean}} props.turn
 * @param {(isPassed: boolean) => void} props.onFinish
 * @param {() => void} [props.onPause] Offers "I can't speak now".
 */
export default function SpeakingStep({ label, turn, roles, onFinish, onPause }) {
	const { t } = useLocale();
	const { line, previousLine, isRetry } = turn;
	const attempt = useSpeakingTurn(line);
	const scrollArea = useRef(null);
	const cueLayout = useRef(null);
	const isRecording = attempt.recording.status === "recording";

	useEffect(() => {
		if (isRecording && cueLayout.current) scrollArea.current.scrollIntoView(cueLayout.current);
	}, [isRecording]);

	return (
		<ScreenBody
			showsOverflow
			scrollRef={scrollArea}
			footer={
				<SpeakingFooter attempt={attempt} isRetry={isRetry} onFinish={onFinish} onPause={onPause} />
			}
		>
			<Row wrap gap="sm" justify="space-between">
				<Label>{label}</Label>
				{isRetry && <Pill icon="refresh" label={t("yourTurn.retry")} />}
				{!isRetry && !previousLine && <Pill icon="chatbubble" label={t("yourTurn.youStart")} />}
			</Row>
			{attempt.recording.status === "denied" && <PermissionNotice message={t("speak.denied")} />}
			{previousLine && <PreviousLineCard line={previousLine} roles={roles} />}
			<SpeakingCue
				line={line}
				isRetry={isRetry}
				onLayout={({ nativeEvent }) => {
					cueLayout.current = nativeEvent.layout;
				}}
			/>
			{attempt.showsLine ? (
				<SpeakingResult
					line={line}
					attempt={attempt}
					onLayout={({ nativeEvent }) => scrollArea.current?.scrollIntoView(nativeEvent.layout)}
				/>
			) : (
				<AppText variant="caption" color="secondaryText" align="center">
					{t("yourTurn.hint")}
				</AppText>
			)}
		</ScreenBody>
	);
}
