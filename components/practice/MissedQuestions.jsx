import { useLocale } from "../../hooks/app/useLocale";
import MistakeList from "../lesson/MistakeList";
import ListGroup from "../ui/ListGroup";
import ListRow from "../ui/ListRow";

/** Lists the missed `questions` of a round, which are all cards, dictations or lesson exercises. */
export default function MissedQuestions({ questions }) {
	const { translateField } = useLocale();
	if (!questions[0].task) return <MistakeList items={questions} />;

	return (
		<ListGroup>
			{questions.map((question, index) => (
				<ListRow
					key={index}
					title={question.card?.textTarget ?? question.exercise.answer}
					subtitle={translateField(question.card ?? question, "explanation")}
				/>
			))}
		</ListGroup>
	);
}
