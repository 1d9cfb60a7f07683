import { getCalendars } from "expo-localization";
import { formatTimestamp } from "../../src/domain/timestamps";

// A phone that has only an offset from its network reports a zone such as GMT+03:00, on which
// Hermes throws.
const OFFSET_ZONE = /^(?:GMT|UTC)([+-])(\d{1,2}):?(\d{2})?$/;
const NUMERIC_FORMAT = {
	year: "numeric",
	month: "2-digit",
	day: "2-digit",
	hour: "2-digit",
	minute: "2-digit",
	hour12: false,
};

export const clock = {
	now: () => new Date(),

	/** @returns {import("../../src/domain/assessments").ClockReading} */
	takeReading: () => ({ wallMs: Date.now(), monotonicMs: performance.now() }),

	getLocalTimestamp,

	/** Returns local time minus UTC where the phone is now. */
	getUtcOffsetMinutes: () => getOffsetMinutes(new Date()),

	/** Returns the "YYYY-MM-DD" date of `instant` where the phone is now. */
	getLocalDate: (instant) => getLocalTimestamp(instant).slice(0, 10),
};

/** Returns `instant` as an RFC 3339 timestamp with the UTC offset of where the phone is now. */
function getLocalTimestamp(instant) {
	return formatTimestamp(instant, getOffsetMinutes(instant));
}

/** Asks the system for the time zone, since Hermes keeps the offset of the process's start. */
function getOffsetMinutes(instant) {
	const timeZone = getCalendars()[0].timeZone ?? undefined;
	const offsetMatch = timeZone?.match(OFFSET_ZONE);
	if (offsetMatch) {
		const [, sign, hours, minutes = "0"] = offsetMatch;
		return Number(sign + hours) * 60 + Number(sign + minutes);
	}
	const localText = instant.toLocaleString("en-US", { timeZone, ...NUMERIC_FORMAT });
	const [month, day, year, hour, minute] = localText.match(/\d+/g).map(Number);
	// Some engines write the first hour of a day as 24.
	const localMs = Date.UTC(year, month - 1, day, hour % 24, minute);
	return Math.ceil((localMs - instant.getTime()) / 60_000);
}
