const MINUTE_MS = 60_000;

/**
 * Returns `instant` as an RFC 3339 timestamp with a UTC offset.
 *
 * @param {Date} instant
 * @param {number} offsetMinutes East of UTC.
 */
export function formatTimestamp(instant, offsetMinutes) {
	const localTime = new Date(instant.getTime() + offsetMinutes * MINUTE_MS).toISOString();
	const offset = new Date(Math.abs(offsetMinutes) * MINUTE_MS).toISOString().slice(11, 16);
	return localTime.replace("Z", `${offsetMinutes < 0 ? "-" : "+"}${offset}`);
}

/**
 * Returns the UTC offset of an RFC 3339 `timestamp`, positive in the east.
 *
 * @param {string} timestamp
 */
export function getUtcOffsetMs(timestamp) {
	return Date.parse(timestamp.replace(/[+-]\d\d:\d\d$/, "Z")) - Date.parse(timestamp);
}
