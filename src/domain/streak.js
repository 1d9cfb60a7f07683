import { addDays } from "./dates";

/**
 * Counts the consecutive study dates that end at the newest one. The result depends only on the
 * set of dates, so late or reordered events give the same streak.
 *
 * @param {Iterable<string>} studyDates
 * @param {string} today
 */
export function computeStreak(studyDates, today) {
	const dates = new Set(studyDates);
	const newestDate = [...dates].sort().at(-1);
	if (!newestDate || newestDate < addDays(today, -1)) return 0;

	let streakDays = 0;
	while (dates.has(addDays(newestDate, -streakDays))) streakDays += 1;
	return streakDays;
}
