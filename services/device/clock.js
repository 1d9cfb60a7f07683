export const clock = {
	now: () => new Date(),

	/** @returns {import("../../src/domain/assessments").ClockReading} */
	takeReading: () => ({ wallMs: Date.now(), monotonicMs: performance.now() }),
};
