import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import { useInterviewProgress } from "../../hooks/interview/useInterviewProgress";
import ListGroup from "../ui/ListGroup";
import ListRow from "../ui/ListRow";
import Section from "../ui/Section";

/** The `tasks` of `listDailyTasks`, each a link. Their total is known only with the courses. */
export default function TodayList({ tasks, hasCourses, onOpenLesson }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const { nextTask } = useInterviewProgress();
	const totalMinutesLeft = tasks.reduce((sum, { minutesLeft }) => sum + minutesLeft, 0);

	const rowBuilders = {
		lesson: ({ doneCount, remainingCount, minutesLeft: minutes }) => ({
			picture: "lesson",
			title: t("today.lessons", { count: doneCount + remainingCount }),
			subtitle: t("today.lessonProgress", { count: doneCount, minutes }),
			onPress: onOpenLesson,
		}),
		review: ({ remainingCount: count, minutesLeft: minutes }) => ({
			picture: "review",
			title: t("review.title"),
			subtitle: count > 0 ? t("today.reviewSize", { count, minutes }) : t("today.noReview"),
			onPress: () => navigation.navigate("Review"),
		}),
		interview: ({ remainingCount: count, minutesLeft: minutes }) => ({
			picture: "dialogue",
			title: t(count > 0 ? getInterviewTitleKey(nextTask) : "today.myInterview"),
			subtitle: t("today.interviewSize", { count, minutes }),
			onPress: count > 0 ? nextTask.open : () => navigation.navigate("MyInterview"),
		}),
		practice: ({ remainingCount: count, minutesLeft: minutes }) => ({
			picture: "strengthen",
			title: t("practice.strengthen.title"),
			subtitle: t("practice.strengthen.start", { count, minutes }),
			onPress: () => navigation.navigate("PracticeRound", { kind: "strengthen" }),
		}),
	};

	function renderTask(task) {
		const { subtitle, ...rowProps } = rowBuilders[task.kind](task);
		const isDone = task.doneCount > 0 && task.remainingCount === 0;
		return (
			<ListRow
				key={task.kind}
				subtitle={isDone ? t("today.done") : subtitle}
				isDone={isDone}
				{...rowProps}
			/>
		);
	}

	return (
		<Section
			title={hasCourses ? t("today.title", { count: totalMinutesLeft }) : t("today.shortTitle")}
		>
			<ListGroup>{tasks.map(renderTask)}</ListGroup>
		</Section>
	);
}

function getInterviewTitleKey({ kind, isIntroduction }) {
	return `today.${isIntroduction ? "introduction" : "interview"}.${kind}`;
}
