import { getCalendars } from "expo-localization";

// A phone that has only an offset from its network reports a zone such as GMT+03:00, on which
// Hermes throws.
const OFFSET_ZONE = /^(?:GMT|UTC)([+-])(\d{1,2}):?(\d{2})?$/;

export const clock = {
	now: () => new Date(),

	/** @returns {import("../../src/domain/assessments").ClockReading} */
	takeReading: () => ({ wallMs: Date.now(), monotonicMs: performance.now() }),

	/**
	 * Returns the "YYYY-MM-DD" date of `instant` where the phone is now. It asks the system for the
	 * time zone, since Hermes keeps the offset of the process's start after the learner travels.
	 */
	getLocalDate(instant) {
		const timeZone = getCalendars()[0].timeZone ?? undefined;
		const offsetMatch = timeZone?.match(OFFSET_ZONE);
		if (offsetMatch) {
			const [, sign, hours, minutes = "0"] = offsetMatch;
			const offsetMinutes = Number(sign + hours) * 60 + Number(sign + minutes);
			return new Date(instant.getTime() + offsetMinutes * 60_000).toISOString().slice(0, 10);
		}
		const options = { timeZone, year: "numeric", month: "2-digit", day: "2-digit" };
		const [month, day, year] = instant.toLocaleDateString("en-US", options).split("/");
		return `${year}-${month}-${day}`;
	},
};
