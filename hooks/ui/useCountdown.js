import { computeRemainingSeconds } from "../../src/domain/assessments";
import { useNow } from "../app/useNow";

/** Returns the seconds left of `anchor.remainingSeconds`, renewed every second. */
export function useCountdown(anchor) {
	return computeRemainingSeconds(anchor, useNow(1000));
}
