// A local date is a "YYYY-MM-DD" string. Arithmetic runs in UTC, where every day has 24 hours.

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

/**
 * Returns the calendar date of `instant` (a Date) in the device's time zone.
 *
 * @param {Date} instant
 */
export function toLocalDate(instant) {
	return formatUtcDate(Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate()));
}

/**
 * Returns the local date that lies `dayCount` days after `localDate`.
 *
 * @param {string} localDate
 * @param {number} dayCount
 */
export function addDays(localDate, dayCount) {
	return formatUtcDate(Date.parse(localDate) + dayCount * DAY_MS);
}

/**
 * Returns the days from `startDate` to `endDate`, negative when `endDate` is earlier.
 *
 * @param {string} startDate
 * @param {string} endDate
 */
export function countDaysBetween(startDate, endDate) {
	return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/**
 * Returns Monday to Sunday of the week that contains `localDate`.
 *
 * @param {string} localDate
 */
export function listWeekDates(localDate) {
	const daysSinceMonday = (new Date(localDate).getUTCDay() + 6) % 7;
	return Array.from({ length: 7 }, (_, index) => addDays(localDate, index - daysSinceMonday));
}

/**
 * Returns the "YYYY-MM" month of `localDate`.
 *
 * @param {string} localDate
 */
export function getMonth(localDate) {
	return localDate.slice(0, 7);
}

/**
 * Returns the day of the month of `localDate`, from 1.
 *
 * @param {string} localDate
 */
export function getDayOfMonth(localDate) {
	return Number(localDate.slice(8));
}

/**
 * Returns the "YYYY-MM" month that lies `monthCount` months after `month`.
 *
 * @param {string} month
 * @param {number} monthCount
 */
export function addMonths(month, monthCount) {
	const [year, monthNumber] = month.split("-").map(Number);
	return getMonth(formatUtcDate(Date.UTC(year, monthNumber - 1 + monthCount, 1)));
}

/**
 * Returns every local date of a "YYYY-MM" month.
 *
 * @param {string} month
 */
export function listMonthDates(month) {
	const firstDate = `${month}-01`;
	const dayCount = countDaysBetween(firstDate, `${addMonths(month, 1)}-01`);
	return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

/**
 * Returns the whole weeks, Monday first, that cover a "YYYY-MM" month.
 *
 * @param {string} month
 */
export function listMonthWeeks(month) {
	const mondays = new Set(listMonthDates(month).map((date) => listWeekDates(date)[0]));
	return [...mondays].map(listWeekDates);
}

/**
 * Orders two RFC 3339 timestamps, which may differ in precision and offset.
 *
 * @param {string} first
 * @param {string} second
 */
export function compareTimestamps(first, second) {
	return Date.parse(first) - Date.parse(second);
}

function formatUtcDate(epochMs) {
	return new Date(epochMs).toISOString().slice(0, 10);
}
