import { getCalendars } from "expo-localization";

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
		const options = { timeZone, year: "numeric", month: "2-digit", day: "2-digit" };
		const [month, day, year] = instant.toLocaleDateString("en-US", options).split("/");
		return `${year}-${month}-${day}`;
	},
};
