import { computeStreak } from "../../src/domain/streak";
import { useAppStore } from "../app/useAppContext";
import { useLocale } from "../app/useLocale";
import { useToday } from "../app/useNow";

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
