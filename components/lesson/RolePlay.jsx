import { useLocale } from "../../hooks/app/useLocale";
import { useSpeakingRound } from "../../hooks/lesson/useSpeakingRound";
import { listDialogueLines } from "../../src/domain/lessonItems";
import { listTurnLines } from "../../src/domain/lessonSteps";
import ReportButton from "../report/ReportButton";
import Button from "../ui/Button";
import EndScreen from "../ui/EndScreen";
import HeaderActions from "../ui/HeaderActions";
import Notice from "../ui/Notice";
import ScreenFrame from "../ui/ScreenFrame";
import StepHeader from "../ui/StepHeader";
import ClosingLine from "./ClosingLine";
import SpeakingStep from "./SpeakingStep";

export default function RolePlay({ lesson }) {
	const { t } = useLocale();
	const { turn, turnKey, turnCount, doneCount, passedCount, finishTurn, restartRound } =
		useSpeakingRound(lesson);

	if (!turn) {
		const lastLine = listDialogueLines(lesson).at(-1);
		const restartButton = (
			<Button
				variant="secondary"
				icon="refresh"
				label={t("rolePlay.again")}
				onPress={restartRound}
			/>
		);
		return (
			<EndScreen
				picture="dialogue"
				title={t("rolePlay.complete")}
				message={t("rolePlay.result", { passedCount, count: turnCount })}
				secondaryAction={restartButton}
			>
				{lastLine.speaker === "partner" && <ClosingLine line={lastLine} roles={lesson.roles} />}
				<Notice tone="accent" message={t("rolePlay.completeHint")} />
			</EndScreen>
		);
	}

	const header = (
		<StepHeader stepNumber={doneCount + 1} stepCount={turnCount}>
			<HeaderActions>
				<ReportButton items={listTurnLines(turn)} />
			</HeaderActions>
		</StepHeader>
	);
	return (
		<ScreenFrame header={header}>
			<SpeakingStep
				key={turnKey}
				label={t("rolePlay.title")}
				turn={turn}
				roles={lesson.roles}
				onFinish={finishTurn}
			/>
		</ScreenFrame>
	);
}
