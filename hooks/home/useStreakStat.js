import { computeStreak } from "../../src/domain/streak";
import { useAppContext, useAppStore } from "../app/useAppContext";
import { useLocale } from "../app/useLocale";
import { useNow } from "../app/useNow";

/** Returns the streak as a figure for StatTiles. */
export function useStreakStat() {
	const { t } = useLocale();
	const studyDates = useAppStore("progress", (state) => state.progress.studyDates);
	const studyTimes = useAppStore("progress", (state) => state.progress.studyTimes);
	const isLoaded = useAppStore("progress", (state) => state.isLoaded);
	const { clock } = useAppContext().services;
	const instant = new Date(useNow().wallMs);
	const times = { studyTimes, now: clock.getLocalTimestamp(instant) };
	return {
		icon: "flame",
		color: "accent",
		value: isLoaded ? computeStreak(studyDates, clock.getLocalDate(instant), times) : "–",
		label: t("stats.streak"),
	};
}
