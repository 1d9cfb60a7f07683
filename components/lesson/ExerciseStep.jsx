import { useLocale } from "../../hooks/app/useLocale";
import Label from "../ui/Label";
import Pill from "../ui/Pill";
import Row from "../ui/Row";
import ChoiceExercise from "./ChoiceExercise";
import FillInExercise from "./FillInExercise";
import ListeningExercise from "./ListeningExercise";
import WordOrderExercise from "./WordOrderExercise";

const EXERCISES_BY_FORMAT = {
	multiple_choice: ChoiceExercise,
	listen_and_pick: ListeningExercise,
	fill_in: FillInExercise,
	word_order: WordOrderExercise,
};

export default function ExerciseStep({ player }) {
	const { t } = useLocale();
	const { item, isRetry, retryCount, response, grade, setResponse, checkResponse } = player;
	const Exercise = EXERCISES_BY_FORMAT[item.exercise.format];

	return (
		<>
			<Row wrap gap="sm" justify="space-between">
				<Label>{t(`lesson.formats.${item.exercise.format}`)}</Label>
				{isRetry && <Pill icon="refresh" label={t("lesson.retry", { retryCount })} />}
			</Row>
			<Exercise
				item={item}
				response={response}
				grade={grade}
				onChange={setResponse}
				onSubmit={checkResponse}
			/>
		</>
	);
}
