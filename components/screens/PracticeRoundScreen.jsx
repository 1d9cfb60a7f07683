import { useLocale } from "../../hooks/app/useLocale";
import { usePracticeRound } from "../../hooks/practice/usePracticeRound";
import PracticeSession from "../practice/PracticeSession";
import EndScreen from "../ui/EndScreen";
import LoadingScreen from "../ui/LoadingScreen";

const EMPTY_STATES_BY_KIND = { mistakes: "mistakes", grammar: "grammar", listening: "listening" };

export default function PracticeRoundScreen({ route: { params } }) {
	const { t } = useLocale();
	const questions = usePracticeRound(params);

	if (!questions.data) return <LoadingScreen resource={questions} />;
	if (questions.data.length > 0) {
		return <PracticeSession questions={questions.data} />;
	}
	const emptyState = EMPTY_STATES_BY_KIND[params.kind] ?? "strengthen";
	return (
		<EndScreen
			picture={emptyState}
			title={t(`practice.empty.${emptyState}.title`)}
			message={t(`practice.empty.${emptyState}.message`)}
		/>
	);
}
