import { useLocale } from "../../hooks/app/useLocale";
import { useExercise } from "../../hooks/lesson/useExercise";
import { parseGapChoices } from "../../src/domain/gaps";
import { gradeResponse as gradeLessonResponse } from "../../src/domain/grading";
import Button from "../ui/Button";
import Label from "../ui/Label";
import Row from "../ui/Row";
import ScreenBody from "../ui/ScreenBody";
import ChoiceExercise from "./ChoiceExercise";
import Feedback from "./Feedback";
import FillInExercise from "./FillInExercise";
import GapChoiceExercise from "./GapChoiceExercise";
import { getGradeTone } from "./gradeTone";
import ListeningCard from "./ListeningCard";
import WordOrderExercise from "./WordOrderExercise";
import WordPicture from "./WordPicture";

const EXERCISES_BY_FORMAT = {
	multiple_choice: ChoiceExercise,
	listen_and_pick: ChoiceExercise,
	fill_in: FillInExercise,
	word_order: WordOrderExercise,
};

/**
 * The ScreenBody of one exercise, of a lesson or of practice: question, check button and feedback.
 * Each question needs its own `key`. `children` show above the question.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").Item} props.item A generated item's `exercise` may
 *   add `promptLanguage`, `optionLanguage` and, for a word order, the written `sentence`.
 * @param {string} [props.label] Replaces the name of the format.
 * @param {import("react").ReactNode} [props.badge] Shows beside the label.
 * @param {boolean} [props.isScored] A correct answer shows its points.
 * @param {object} [props.inputProps] For the text field of a gap.
 * @param {(answer: {grade: object, response: string}) => import("react").ReactNode} [props.renderFeedback]
 * @param {import("react").ReactNode} [props.mistakeHelp] Shows below the question after a wrong answer.
 * @param {(grade: {isCorrect: boolean}, response: string) => Promise<void> | void} props.onAnswer
 */
export default function ExerciseStep({
	item,
	label,
	badge,
	isScored,
	inputProps,
	gradeResponse = gradeLessonResponse,
	renderFeedback,
	mistakeHelp,
	onAnswer,
	onContinue,
	children,
}) {
	const { t } = useLocale();
	const { response, setResponse, grade, canCheck, checkResponse } = useExercise(item, {
		gradeResponse,
		onAnswer,
	});
	const { format, audioText } = item.exercise;
	const Exercise = parseGapChoices(item) ? GapChoiceExercise : EXERCISES_BY_FORMAT[format];
	const visibleHelp = grade?.isCorrect === false && mistakeHelp;

	const footer = grade ? (
		<Feedback item={item} grade={grade} isScored={isScored} onContinue={onContinue}>
			{renderFeedback?.({ grade, response })}
		</Feedback>
	) : (
		<Button label={t("lesson.check")} disabled={!canCheck} onPress={checkResponse} />
	);
	return (
		<ScreenBody
			showsOverflow
			followsEnd={format === "word_order" && Boolean(grade) && !visibleHelp}
			footer={footer}
			footerTone={grade && getGradeTone(grade)}
		>
			<Row wrap gap="sm" justify="space-between">
				<Label>{label ?? t(`lesson.formats.${format}`)}</Label>
				{badge}
			</Row>
			{children}
			{item.imageUrl && <WordPicture url={item.imageUrl} heightShare={0.18} />}
			{Boolean(audioText) && <ListeningCard item={item} isAnswered={Boolean(grade)} />}
			<Exercise
				item={item}
				response={response}
				grade={grade}
				inputProps={inputProps}
				onChange={setResponse}
				onSubmit={checkResponse}
			/>
			{visibleHelp}
		</ScreenBody>
	);
}
