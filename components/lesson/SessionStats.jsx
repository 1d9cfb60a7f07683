import { useLocale } from "../../hooks/app/useLocale";
import { useStreakStat } from "../../hooks/home/useStreakStat";
import StatTiles from "../ui/StatTiles";

/** The figures at the end of a lesson or a review. */
export default function SessionStats({ points, correctCount, totalCount }) {
	const { t } = useLocale();
	const stats = [
		{ icon: "star", color: "information", value: `+${points}`, label: t("stats.points") },
		{
			icon: "checkmark-circle",
			color: "correct",
			value: `${correctCount}/${totalCount}`,
			label: t("stats.correct"),
		},
		useStreakStat(),
	];
	return <StatTiles stats={stats} />;
}
