import { useLocale } from "../../hooks/app/useLocale";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { gradeDictation } from "../../src/domain/practice/dictation";
import ExerciseStep from "../lesson/ExerciseStep";
import Button from "../ui/Button";
import Pill from "../ui/Pill";
import CardFeedback from "./CardFeedback";
import DictationPlayer from "./DictationPlayer";

// The decimal pad has only the phone's own separator, so a time is also read as 7.30 or 7,30.
const KEYBOARD_TYPES_BY_TOPIC = { cabin: "number-pad", price: "decimal-pad", time: "decimal-pad" };

/** The current question of `session`. `isSilent` turns a listening task into a reading task. */
export default function PracticeStep({ session, isSilent }) {
	const { t, language } = useLocale();
	// Under large text a picture would push the choices off the screen.
	const isCompact = useIsCompact();
	const question = isSilent ? { ...session.step, ...session.step.silentFields } : session.step;
	const { task, card, clip } = question;
	const isParaphrased = card?.studyLang === language && !card.isOwn;
	const labelGroups = isParaphrased ? ["sameLanguageTasks", "tasks"] : ["tasks"];
	const dictationProps = clip && {
		gradeResponse: gradeDictation,
		inputProps: {
			keyboardType: KEYBOARD_TYPES_BY_TOPIC[task],
			placeholder: t(`practice.numbers.placeholders.${task}`),
		},
	};

	function renderFeedback({ grade }) {
		// A right typed answer may be a synonym, or lack the article.
		const showsText = task === "type" && grade.isCorrect && !grade.standardSpelling;
		return (
			<CardFeedback card={card} showsText={showsText} isSpoken={!isSilent && task !== "listen"}>
				{question.canOverrule && !grade.isCorrect && (
					<Button variant="link" label={t("practice.overrule")} onPress={session.overruleGrade} />
				)}
			</CardFeedback>
		);
	}

	return (
		<ExerciseStep
			item={isCompact ? { ...question, imageUrl: null } : question}
			label={task && t(labelGroups.map((group) => `practice.${group}.${task}`))}
			badge={session.isRetry && <Pill icon="refresh" label={t("review.repeat")} />}
			isScored={!session.isRetry}
			renderFeedback={card && renderFeedback}
			onAnswer={session.saveAnswer}
			onContinue={session.showNextQuestion}
			{...dictationProps}
		>
			{clip && <DictationPlayer clip={clip} transcript={question.explanationEn} />}
		</ExerciseStep>
	);
}
