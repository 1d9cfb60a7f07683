import { useEffect, useMemo, useState } from "react";
import { useAppContext } from "./useAppContext";

const MINUTE_MS = 60_000;

/**
 * Returns a clock reading that is renewed every `intervalMs` and on return to the foreground.
 *
 * @param {number} [intervalMs]
 * @returns {import("../../src/domain/assessments").ClockReading}
 */
export function useNow(intervalMs = MINUTE_MS) {
	const { clock, foreground } = useAppContext().services;
	const [reading, setReading] = useState(clock.takeReading);

	useEffect(() => {
		const renewReading = () => setReading(clock.takeReading());
		const timer = setInterval(renewReading, intervalMs);
		const unsubscribe = foreground.subscribe(renewReading);
		return () => {
			clearInterval(timer);
			unsubscribe();
		};
	}, [clock, foreground, intervalMs]);

	return reading;
}

/** Returns the device's local date, which follows midnight. */
export function useToday() {
	const { clock } = useAppContext().services;
	const { wallMs } = useNow();
	return useMemo(() => clock.getLocalDate(new Date(wallMs)), [clock, wallMs]);
}
