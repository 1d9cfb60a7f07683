import { useLocale } from "../../hooks/app/useLocale";
import { useRolePlay } from "../../hooks/lesson/useRolePlay";
import { getStudyLang } from "../../src/domain/contentIds";
import Recorder from "../audio/Recorder";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import EndScreen from "../ui/EndScreen";
import Label from "../ui/Label";
import Screen from "../ui/Screen";
import Stack from "../ui/Stack";
import StepHeader from "../ui/StepHeader";
import DialogueLine from "./DialogueLine";

export default function RolePlay({ lesson }) {
	const { t, translateField } = useLocale();
	const {
		line,
		visibleLines,
		lineNumber,
		lineCount,
		isLearnerTurn,
		isHidden,
		revealLine,
		showNextLine,
		restartDialogue,
	} = useRolePlay(lesson);

	if (!line) {
		const restartButton = (
			<Button
				variant="secondary"
				icon="refresh"
				label={t("rolePlay.again")}
				onPress={restartDialogue}
			/>
		);
		return (
			<EndScreen
				picture="dialogue"
				title={t("rolePlay.complete")}
				message={t("rolePlay.completeHint")}
				secondaryAction={restartButton}
			/>
		);
	}

	const footer = isHidden ? (
		<Button label={t("rolePlay.reveal")} onPress={revealLine} />
	) : (
		<Button label={t("common.continue")} onPress={showNextLine} />
	);
	return (
		<Screen
			followsEnd
			header={<StepHeader stepNumber={lineNumber} stepCount={lineCount} />}
			footer={footer}
		>
			<Stack>
				<Label>{t("rolePlay.title")}</Label>
				{visibleLines.map((visibleLine) => (
					<DialogueLine
						key={visibleLine.id}
						line={visibleLine}
						roles={lesson.roles}
						isCurrent={visibleLine === line}
					/>
				))}
				{isHidden && (
					<Card tone="information">
						<Label color="information">{t(`rolePlay.yourTurn.${getStudyLang(lesson.id)}`)}</Label>
						<AppText variant="heading">{translateField(line, "explanation")}</AppText>
					</Card>
				)}
				{isLearnerTurn && <Recorder key={line.id} />}
			</Stack>
		</Screen>
	);
}
