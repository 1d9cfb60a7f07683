import { PICTURES } from "../../constants/pictures";
import { useHome } from "../../hooks/home/useHome";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { useLocale } from "../../hooks/app/useLocale";
import { useStreakStat } from "../../hooks/home/useStreakStat";
import OfflineReadinessCard from "../downloads/OfflineReadinessCard";
import UnfinishedTests from "../exam/UnfinishedTests";
import ContinueCard from "../home/ContinueCard";
import StudyPlanCard from "../home/StudyPlanCard";
import SyncStatus from "../home/SyncStatus";
import TodayList from "../home/TodayList";
import ReminderPermissionRequest from "../settings/ReminderPermissionRequest";
import GoalSheet from "../studyPlan/GoalSheet";
import AppText from "../ui/AppText";
import LinkCard from "../ui/LinkCard";
import LoadingView from "../ui/LoadingView";
import PageTitle from "../ui/PageTitle";
import PictureTile from "../ui/PictureTile";
import Screen from "../ui/Screen";
import Stack from "../ui/Stack";
import StatTiles from "../ui/StatTiles";

export default function HomeScreen({ navigation }) {
	const { t, formatNumber } = useLocale();
	const { user, dayPeriod, catalog, dueCount, studyPlan, tasks, next, openNextLesson, goalSheet } =
		useHome();
	// Under large text the figures move down, so that Continue stays on the first screenful.
	const isCompact = useIsCompact();
	const stats = [
		useStreakStat(),
		{
			icon: "star",
			color: "information",
			value: formatNumber(user.points),
			label: t("stats.points"),
		},
		{ icon: "albums", color: "correct", value: dueCount, label: t("stats.toReview") },
	];
	const summary = [
		t(`positions.${user.position}`),
		t(`tracks.${user.track}`),
		`${t(`languages.${user.studyLang}`)} ${user.currentLevel}`,
	];
	const [firstName] = user.displayName.split(" ");

	return (
		<Screen>
			<Stack gap="xs">
				<AppText variant="caption" color="secondaryText">
					{summary.join(" · ")}
				</AppText>
				<PageTitle
					title={[t(`home.greetings.${dayPeriod}`), firstName].filter(Boolean).join(", ")}
				/>
				<SyncStatus />
			</Stack>
			<UnfinishedTests />
			{!isCompact && <StatTiles stats={stats} />}
			{!catalog.courses && <LoadingView resource={catalog} heights={[176]} />}
			{next && <ContinueCard next={next} onPress={openNextLesson} />}
			{catalog.courses && !next && (
				<LinkCard
					tone="accent"
					leading={<PictureTile source={PICTURES.success} />}
					title={t("home.allDone")}
					subtitle={t("home.allDoneHint")}
					onPress={() => navigation.navigate("Courses")}
				/>
			)}
			<OfflineReadinessCard />
			<TodayList
				tasks={tasks}
				hasCourses={Boolean(catalog.courses)}
				onOpenLesson={openNextLesson}
			/>
			{catalog.courses && <StudyPlanCard studyPlan={studyPlan} onSetGoal={goalSheet.open} />}
			{isCompact && <StatTiles stats={stats} />}
			<ReminderPermissionRequest />
			{goalSheet.isOpen && <GoalSheet onClose={goalSheet.close} />}
		</Screen>
	);
}
