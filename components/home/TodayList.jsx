import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import { useInterviewProgress } from "../../hooks/interview/useInterviewProgress";
import { useNextReviewText } from "../../hooks/review/useDueCards";
import ListGroup from "../ui/ListGroup";
import ListRow from "../ui/ListRow";
import Section from "../ui/Section";

/** The `tasks` of `listDailyTasks`, each leading to where it is done. */
export default function TodayList({ tasks, onOpenLesson }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const nextReviewText = useNextReviewText();
	const { nextTask } = useInterviewProgress();
	const totalMinutesLeft = tasks.reduce((sum, { minutesLeft }) => sum + minutesLeft, 0);

	const rowBuilders = {
		lesson: ({ doneCount, remainingCount, minutesLeft: minutes }) => ({
			picture: "lesson",
			title: t("today.lessons", { count: doneCount + remainingCount }),
			subtitle: t(remainingCount > 0 ? "today.lessonProgress" : "today.done", {
				count: doneCount,
				minutes,
			}),
			onPress: onOpenLesson,
		}),
		review: ({ remainingCount: count, minutesLeft: minutes }) => ({
			picture: "review",
			title: t("review.title"),
			subtitle: count > 0 ? t("today.reviewSize", { count, minutes }) : nextReviewText,
			onPress: () => navigation.navigate("Review"),
		}),
		interview: ({ remainingCount, minutesLeft: minutes }) =>
			remainingCount > 0
				? {
						picture: "dialogue",
						title: t(
							`today.${nextTask.isIntroduction ? "introduction" : "interview"}.${nextTask.kind}`,
						),
						subtitle: t("today.interviewSize", { count: remainingCount, minutes }),
						onPress: nextTask.open,
					}
				: {
						picture: "dialogue",
						title: t("today.myInterview"),
						subtitle: t("today.done"),
						onPress: () => navigation.navigate("MyInterview"),
					},
		practice: ({ remainingCount: count, minutesLeft: minutes }) => ({
			picture: "strengthen",
			title: t("practice.strengthen.title"),
			subtitle: t(count > 0 ? "practice.strengthen.start" : "today.done", { count, minutes }),
			onPress: () => navigation.navigate("PracticeRound", { kind: "strengthen" }),
		}),
	};

	return (
		<Section title={t("today.title", { count: totalMinutesLeft })}>
			<ListGroup>
				{tasks.map((task) => (
					<ListRow
						key={task.kind}
						isDone={task.doneCount > 0 && task.remainingCount === 0}
						{...rowBuilders[task.kind](task)}
					/>
				))}
			</ListGroup>
		</Section>
	);
}
