import { useNavigation, useRoute } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import { useMistakeCount } from "../../hooks/practice/useMistakeCount";
import { EXERCISE_POINTS } from "../../src/domain/points";
import SessionStats from "../lesson/SessionStats";
import Button from "../ui/Button";
import EndScreen from "../ui/EndScreen";
import MissedQuestions from "./MissedQuestions";

const MIN_GOOD_SHARE = 0.6;

export default function PracticeSummary({ session: { correctCount, stepCount, missedSteps } }) {
	const navigation = useNavigation();
	const { kind, topic, isSilent } = useRoute().params;
	const { t } = useLocale();
	const hasNextRound = useMistakeCount() > 0 || kind !== "mistakes";
	const result = rateRound(correctCount / stepCount);

	const nextRoundButton = hasNextRound && (
		<Button
			variant="secondary"
			icon="refresh"
			label={t("practice.again")}
			onPress={() => navigation.replace("PracticeRound", { kind, topic, isSilent })}
		/>
	);
	return (
		<EndScreen
			picture={result === "perfect" ? "success" : "strengthen"}
			title={t(`practice.results.${result}`)}
			message={t(`practice.resultHints.${result}`)}
			secondaryAction={nextRoundButton}
		>
			<SessionStats
				points={correctCount * EXERCISE_POINTS}
				correctCount={correctCount}
				totalCount={stepCount}
			/>
			{missedSteps.length > 0 && <MissedQuestions questions={missedSteps} />}
		</EndScreen>
	);
}

function rateRound(correctShare) {
	if (correctShare === 1) return "perfect";
	return correctShare >= MIN_GOOD_SHARE ? "good" : "weak";
}
