import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import { useInterviewProgress } from "../../hooks/interview/useInterviewProgress";
import GoalCard from "../studyPlan/GoalCard";
import ProgressBar from "../ui/ProgressBar";
import Row from "../ui/Row";

/** A summary of the goal. Its bar counts answers before an interview, and lessons otherwise. */
export default function StudyPlanCard({ studyPlan, onSetGoal }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const { preparedCount, questionCount } = useInterviewProgress();
	const { status, choices, doneLessons, plannedLessons } = studyPlan;
	const { unit, value, max } =
		choices.goal === "interview" && questionCount > 0
			? { unit: "answers", value: preparedCount, max: questionCount }
			: {
					unit: "lessons",
					value: doneLessons.length,
					max: doneLessons.length + plannedLessons.length,
				};

	return (
		<GoalCard
			studyPlan={studyPlan}
			detail={max > 0 && t(`studyPlan.progress.${unit}`, { value, max })}
			onPress={choices.goal ? () => navigation.navigate("StudyPlan") : onSetGoal}
		>
			{max > 0 && (
				<Row>
					<ProgressBar
						value={value}
						max={max}
						color={status === "behind" ? "primary" : "correct"}
					/>
				</Row>
			)}
		</GoalCard>
	);
}
