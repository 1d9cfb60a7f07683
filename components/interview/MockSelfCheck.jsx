import { useLocale } from "../../hooks/app/useLocale";
import { SELF_CHECKS } from "../../src/domain/interview/mockInterview";
import Button from "../ui/Button";
import Card from "../ui/Card";
import ChoiceCard from "../ui/ChoiceCard";
import Label from "../ui/Label";
import ScreenBody from "../ui/ScreenBody";
import Section from "../ui/Section";
import StudyText from "../ui/StudyText";
import AnswerSounds from "./AnswerSounds";
import QuestionCard from "./QuestionCard";

/** Plays the current answer of a `mock` beside the prepared one, or else the model answer. */
export default function MockSelfCheck({ mock }) {
	const { t } = useLocale();
	const { lessonId, question, modelAnswer, preparedText, isRecorded, passedChecks } = mock.turn;
	const hasPassedCheck = passedChecks.length > 0;
	const reference = preparedText ? { textTarget: preparedText } : modelAnswer;

	function toggleCheck(check) {
		const others = passedChecks.filter((other) => other !== check);
		mock.setPassedChecks(passedChecks.includes(check) ? others : [...others, check]);
	}

	return (
		<ScreenBody
			showsOverflow
			footer={
				<Button
					variant={hasPassedCheck ? "primary" : "secondary"}
					label={t(hasPassedCheck ? "common.continue" : "interview.mock.noCheck")}
					onPress={mock.saveSelfCheck}
				/>
			}
		>
			<Label role="heading">{t("interview.mock.checkPrompt")}</Label>
			<QuestionCard item={question} variant="strong" />
			<AnswerSounds lessonId={lessonId} item={reference ?? {}} hasRecording={isRecorded} />
			<Section title={t("interview.mock.checkTitle")}>
				{SELF_CHECKS.map((check) => (
					<ChoiceCard
						key={check}
						role="checkbox"
						icon={passedChecks.includes(check) ? "checkbox" : "square-outline"}
						title={t(`interview.mock.checks.${check}`)}
						isSelected={passedChecks.includes(check)}
						onPress={() => toggleCheck(check)}
					/>
				))}
			</Section>
			{reference && (
				<Card>
					<Label>{t(preparedText ? "interview.mock.prepared" : "interview.model.title")}</Label>
					<StudyText variant="small">{reference.textTarget}</StudyText>
				</Card>
			)}
		</ScreenBody>
	);
}
