import { computeRemainingSeconds } from "../../src/domain/assessments";
import { useNow } from "../app/useNow";

/**
 * Returns the seconds left, renewed every second.
 *
 * @param {import("../../src/domain/assessments").Countdown} countdown
 */
export function useCountdown(countdown) {
	return computeRemainingSeconds(countdown, useNow(1000));
}
