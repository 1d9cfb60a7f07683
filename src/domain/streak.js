import { addDays, compareTimestamps, countDaysBetween, DAY_MS, HOUR_MS } from "./dates";
import { getUtcOffsetMs } from "./timestamps";

// Only a journey west across the date line raises the UTC offset by this much: from Los Angeles to
// Tokyo it is 16 hours, and on a ship about 24.
const DATE_LINE_OFFSET_CHANGE_MS = 16 * HOUR_MS;

/**
 * Counts the consecutive study dates that end at the newest one. The result depends only on the
 * set of dates, so late or reordered events give the same streak.
 *
 * @param {Iterable<string>} studyDates
 * @param {string} today
 * @param {{studyTimes?: {get: (date: string) => string}, now?: string}} [times] Timestamps with
 *   the device's UTC offset, which show a date that the date line skipped.
 */
export function computeStreak(studyDates, today, { studyTimes, now } = {}) {
	// No time zone explains a date after tomorrow. It is from a wrong clock, and a sync corrects it.
	const tomorrow = addDays(today, 1);
	const newestDates = [...new Set(studyDates)]
		.filter((date) => date <= tomorrow)
		.sort()
		.reverse();

	let streakDays = 0;
	let nextDay = { date: today, time: now };
	for (const date of newestDates) {
		const day = { date, time: studyTimes?.get(date) };
		if (hasMissedDay(day, nextDay)) break;
		streakDays += 1;
		nextDay = day;
	}
	return streakDays;
}

function hasMissedDay(previous, next) {
	const dayCount = countDaysBetween(previous.date, next.date);
	return dayCount > 2 || (dayCount === 2 && !hasCrossedDateLine(previous.time, next.time));
}

/** Takes two timestamps whose local dates are two days apart. */
function hasCrossedDateLine(previous, next) {
	if (!previous || !next) return false;
	const offsetChangeMs = getUtcOffsetMs(next) - getUtcOffsetMs(previous);
	// Timestamps in UTC hide the offset, but can still leave no room for a whole date.
	if (offsetChangeMs === 0) return compareTimestamps(next, previous) <= DAY_MS;
	return offsetChangeMs >= DATE_LINE_OFFSET_CHANGE_MS;
}
