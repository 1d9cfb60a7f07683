import { useLocale } from "../../hooks/app/useLocale";
import { usePlacementAnswers } from "../../hooks/exam/usePlacement";
import { NO_ANSWER } from "../../src/domain/assessments";
import LeaveGuard from "../modals/LeaveGuard";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import EndScreen from "../ui/EndScreen";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import Screen from "../ui/Screen";
import StepHeader from "../ui/StepHeader";
import QuestionView from "./QuestionView";

export default function PlacementTest({ placement }) {
	const { t } = useLocale();
	const { questionIndex, selectedIndex, setSelectedIndex, recordAnswer, isSaving, result } =
		usePlacementAnswers(placement);
	const questionCount = placement.questions.length;

	if (result) {
		return (
			<EndScreen
				picture="placement"
				title={t("placement.result", result)}
				message={t("common.correctOfTotal", { value: result.correct, max: questionCount })}
			>
				<Card tone="accent">
					<AppText variant="display" color="accent" align="center">
						{result.level}
					</AppText>
					<AppText variant="small" color="secondaryText" align="center">
						{t("placement.levelIntroduction")}
					</AppText>
					<AppText align="center">{t(`levelDescriptions.${result.level}`)}</AppText>
				</Card>
				{result.level !== result.scoredLevel && (
					<Notice icon="ribbon" message={t("placement.keptByExam", result)} />
				)}
				<AppText variant="small" color="secondaryText" align="center">
					{t("placement.retakeHint")}
				</AppText>
			</EndScreen>
		);
	}

	const isLast = questionIndex === questionCount - 1;
	const footer = (
		<Row wrap gap="sm">
			<Button
				fill
				variant="secondary"
				label={t("placement.dontKnow")}
				onPress={() => recordAnswer(NO_ANSWER)}
			/>
			<Button
				fill
				label={t(isLast ? "exam.finish" : "exam.next")}
				disabled={selectedIndex === NO_ANSWER}
				isPending={isLast && isSaving}
				onPress={() => recordAnswer(selectedIndex)}
			/>
		</Row>
	);
	return (
		<>
			<Screen
				showsOverflow
				header={<StepHeader stepNumber={questionIndex + 1} stepCount={questionCount} />}
				footer={footer}
				scrollKey={questionIndex}
			>
				<QuestionView
					question={placement.questions[questionIndex]}
					selectedIndex={selectedIndex}
					onSelect={setSelectedIndex}
				/>
			</Screen>
			<LeaveGuard title={t("placement.leaveTitle")} message={t("placement.leaveMessage")} />
		</>
	);
}
