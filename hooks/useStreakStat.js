import { computeStreak } from "../src/domain/streak";
import { useAppStore } from "./useAppContext";
import { useLocale } from "./useLocale";
import { useToday } from "./useNow";

/** Returns the streak as a figure for StatTiles. */
export function useStreakStat() {
	const { t } = useLocale();
	const studyDates = useAppStore("progress", (state) => state.progress.studyDates);
	return {
		icon: "flame",
		color: "accent",
		value: computeStreak(studyDates, useToday()),
		label: t("stats.streak"),
	};
}
