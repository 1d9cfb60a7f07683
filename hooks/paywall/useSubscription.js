import { getEffectiveEntitlement, getEntitlementAt } from "../../src/domain/access";
import { getEndedAt } from "../../src/domain/paywall";
import { useAppContext, useAppStore } from "../app/useAppContext";
import { useLocale } from "../app/useLocale";
import { useNow } from "../app/useNow";

/**
 * Returns the purchased subscription as of now.
 *
 * @returns {{entitlement: import("../../services/api/schema").Entitlement, isPaid: boolean, isUnverified: boolean, isPastDue: boolean, endedAt: string | null, formatEnd: (timestamp: string) => string}}
 */
export function useSubscription() {
	const { clock } = useAppContext().services;
	const { formatDate } = useLocale();
	const cached = useAppStore("entitlement", (state) => state.cached);
	const nowMs = useNow().wallMs;
	const entitlement = getEntitlementAt(cached.entitlement, nowMs);
	const isPaid = entitlement.tier !== "free";

	return {
		entitlement,
		isPaid,
		isUnverified: isPaid && getEffectiveEntitlement(cached, nowMs).tier === "free",
		isPastDue: cached.entitlement.status === "past_due",
		endedAt: getEndedAt(cached.entitlement, nowMs),
		formatEnd: (timestamp) => formatDate(clock.getLocalDate(new Date(timestamp))),
	};
}
