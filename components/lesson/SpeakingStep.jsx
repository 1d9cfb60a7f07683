import { useEffect, useRef } from "react";
import { useLocale } from "../../hooks/app/useLocale";
import { useSpeakingTurn } from "../../hooks/lesson/useSpeakingTurn";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { getStudyLang } from "../../src/domain/contentIds";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Label from "../ui/Label";
import PermissionNotice from "../ui/PermissionNotice";
import Pill from "../ui/Pill";
import Row from "../ui/Row";
import ScreenBody from "../ui/ScreenBody";
import WordFitText from "../ui/WordFitText";
import PreviousLineCard from "./PreviousLineCard";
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
	const { t, language, translateField } = useLocale();
	const isCompact = useIsCompact();
	const { line, previousLine, isRetry } = turn;
	const attempt = useSpeakingTurn(line);
	const scrollArea = useRef(null);
	const studyLang = getStudyLang(line.id);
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
			<Card
				tone="information"
				onLayout={({ nativeEvent }) => {
					cueLayout.current = nativeEvent.layout;
				}}
			>
				<Label color="information">
					{t(studyLang === language ? "yourTurn.paraphraseCue" : `yourTurn.cues.${studyLang}`)}
				</Label>
				<WordFitText
					variant={isCompact ? "smallStrong" : "heading"}
					text={translateField(line, "explanation")}
				/>
			</Card>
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
