import { useLocale } from "../../hooks/app/useLocale";
import { gradeDictation } from "../../src/domain/practice/dictation";
import ExerciseStep from "../lesson/ExerciseStep";
import Button from "../ui/Button";
import Pill from "../ui/Pill";
import CardRecap from "./CardRecap";
import DictationPlayer from "./DictationPlayer";

// The decimal pad has only the phone's own separator, so a time is also read as 7.30 or 7,30.
const KEYBOARD_TYPES_BY_TOPIC = { cabin: "number-pad", price: "decimal-pad", time: "decimal-pad" };

/** The current question of `session`. `isSilent` turns a listening task into a reading task. */
export default function PracticeStep({ session, isSilent }) {
	const { t, language } = useLocale();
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
		return (
			<>
				{card && <CardRecap card={card} autoPlay={!isSilent && task !== "listen"} />}
				{question.canOverrule && !grade.isCorrect && (
					<Button variant="link" label={t("practice.overrule")} onPress={session.overruleGrade} />
				)}
			</>
		);
	}

	return (
		<ExerciseStep
			item={question}
			label={task && t(labelGroups.map((group) => `practice.${group}.${task}`))}
			badge={session.isRetry && <Pill icon="refresh" label={t("review.repeat")} />}
			isScored={!session.isRetry}
			renderFeedback={renderFeedback}
			onAnswer={session.saveAnswer}
			onContinue={session.showNextQuestion}
			{...dictationProps}
		>
			{clip && <DictationPlayer clip={clip} transcript={question.explanationEn} />}
		</ExerciseStep>
	);
}
