import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useLocale } from "../../hooks/app/useLocale";
import { useLessonPlayer } from "../../hooks/lesson/useLessonPlayer";
import { useSpeakingPause } from "../../hooks/lesson/useSpeakingPause";
import { useSpeakingRound } from "../../hooks/lesson/useSpeakingRound";
import { listTurnLines } from "../../src/domain/lessonSteps";
import LeaveGuard from "../modals/LeaveGuard";
import ReportButton from "../report/ReportButton";
import HeaderActions from "../ui/HeaderActions";
import ProgressBar from "../ui/ProgressBar";
import ScreenFrame from "../ui/ScreenFrame";
import ScreenHeader from "../ui/ScreenHeader";
import LessonControls from "./LessonControls";
import LessonStep from "./LessonStep";
import LessonSummary from "./LessonSummary";
import SpeakingStep from "./SpeakingStep";

export default function LessonPlayer({ lesson }) {
	const { t } = useLocale();
	const player = useLessonPlayer(lesson);
	const speaking = useSpeakingRound(lesson);
	const { isPaused, pauseSpeaking } = useSpeakingPause();
	const [isClosed, setIsClosed] = useState(false);
	const showsSummary = isClosed || (!player.step && (isPaused || !speaking.turn));
	// The last answer finishes the lesson, so leaving after it leads to the summary.
	usePreventRemove(player.isFinished && !showsSummary, () => setIsClosed(true));
	if (showsSummary) return <LessonSummary lesson={lesson} run={player.run} />;

	const stepCount = player.stepCount + (isPaused ? 0 : speaking.turnCount);
	const header = (
		<ScreenHeader isClosable>
			<ProgressBar value={player.doneCount + speaking.doneCount + 1} max={stepCount + 1} />
			<HeaderActions>
				<LessonControls player={player} />
				<ReportButton items={player.step?.items ?? listTurnLines(speaking.turn)} />
			</HeaderActions>
		</ScreenHeader>
	);
	return (
		<ScreenFrame header={header}>
			{player.step ? (
				<LessonStep key={player.stepKey} lesson={lesson} player={player} />
			) : (
				<SpeakingStep
					key={speaking.turnKey}
					label={t("yourTurn.title")}
					turn={speaking.turn}
					roles={lesson.roles}
					onFinish={speaking.finishTurn}
					onPause={pauseSpeaking}
				/>
			)}
			{!player.isFinished && (
				<LeaveGuard title={t("lesson.leaveTitle")} message={t("lesson.leaveMessage")} />
			)}
		</ScreenFrame>
	);
}
