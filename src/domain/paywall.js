import { hasSubscription } from "./access";
import { addMonths, getMonth } from "./dates";

/** @import { Entitlement } from "../../services/api/schema" */

const MONTH_COUNTS = [1, 3, 6];
// What only Gold gives.
const GOLD_REASONS = ["pdf", "retry"];

/**
 * Returns when the paid time ends, upcoming periods included, or `nowMs` if none is running.
 *
 * @param {Entitlement} entitlement
 * @param {number} nowMs
 */
export function getPaidUntilMs(entitlement, nowMs) {
	const lastPeriod = entitlement.upcomingPeriods.at(-1);
	if (lastPeriod) return Math.max(Date.parse(lastPeriod.endsAt), nowMs);
	return hasSubscription(entitlement, nowMs) ? Date.parse(entitlement.periodEnd) : nowMs;
}

/**
 * Returns the timestamp at which the subscription ended, or null if it runs or never existed.
 *
 * @param {Entitlement} entitlement
 * @param {number} nowMs
 * @returns {string | null}
 */
export function getEndedAt({ periodEnd, upcomingPeriods }, nowMs) {
	const endsAt = upcomingPeriods.at(-1)?.endsAt ?? periodEnd;
	return Date.parse(endsAt) <= nowMs ? endsAt : null;
}

/**
 * Reports whether `monthCount` more months, which follow the paid time, last until `localDate`.
 *
 * @param {{entitlement: Entitlement, nowMs: number, monthCount: number, localDate: string}} purchase
 */
export function coversDate({ entitlement, nowMs, monthCount, localDate }) {
	const startDate = new Date(getPaidUntilMs(entitlement, nowMs)).toISOString().slice(0, 10);
	// Compared as text, since the day may not exist in the last month.
	return addMonths(getMonth(startDate), monthCount) + startDate.slice(7) >= localDate;
}

/**
 * Returns what the Paywall preselects: the lowest tier that gives what the learner came for and is
 * not below their own, and the shortest length that covers their date, or else the longest.
 *
 * @param {{reason: string, ownTier: string, entitlement: Entitlement, targetDate: string | null, nowMs: number}} learner
 * @returns {{tier: "premium" | "gold", planMonths: number}}
 */
export function getDefaultSelection({ reason, ownTier, entitlement, targetDate, nowMs }) {
	const coveringMonthCount = MONTH_COUNTS.find(
		(monthCount) =>
			targetDate && coversDate({ entitlement, nowMs, monthCount, localDate: targetDate }),
	);
	return {
		tier: ownTier === "gold" || GOLD_REASONS.includes(reason) ? "gold" : "premium",
		planMonths: coveringMonthCount ?? MONTH_COUNTS.at(-1),
	};
}
