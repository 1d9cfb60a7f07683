import { createStore } from "zustand/vanilla";
import { FREE_ENTITLEMENT } from "../domain/access";
import { ignoreAppError } from "../domain/appError";
import { getPaidUntilMs } from "../domain/paywall";
import { createMutex } from "./mutex";

/** @import { StoreDependencies } from "./dependencies" */

const ENTITLEMENT_KEY = "entitlement";
const CONFIRMATION_POLL_COUNT = 10;
const CONFIRMATION_POLL_INTERVAL_MS = 1_000;

/**
 * Loads the store of the last known entitlement and the time of its refresh.
 *
 * @param {Pick<StoreDependencies, "storage" | "billing" | "clock">} dependencies
 */
export async function openEntitlementStore({ storage, billing, clock }) {
	const stored = await storage.readValue(ENTITLEMENT_KEY);
	// Keeps a slow, older response from replacing a newer one.
	const runRefresh = createMutex();

	return createStore((set, get) => {
		function refreshFrom(getEntitlement) {
			return runRefresh(async () => {
				const entitlement = await getEntitlement();
				const cached = { entitlement, refreshedAtMs: clock.now().getTime() };
				set({ cached });
				await storage.writeValue(ENTITLEMENT_KEY, cached);
			});
		}

		// Only a payment adds paid time. Any other change, such as an expiry, confirms nothing.
		async function checkForPayment(previous) {
			await get().refresh();
			const { entitlement, refreshedAtMs } = get().cached;
			return getPaidUntilMs(entitlement, refreshedAtMs) > getPaidUntilMs(previous, refreshedAtMs);
		}

		// The provider's webhook can reach the server after the learner has returned.
		async function pollForPayment(previous) {
			for (let pollIndex = 0; pollIndex < CONFIRMATION_POLL_COUNT; pollIndex += 1) {
				if (await checkForPayment(previous)) return true;
				await new Promise((resolve) => setTimeout(resolve, CONFIRMATION_POLL_INTERVAL_MS));
			}
			return false;
		}

		return {
			/** @type {import("../domain/access").CachedEntitlement} */
			cached: stored ?? { entitlement: FREE_ENTITLEMENT, refreshedAtMs: 0 },

			refresh: () => refreshFrom(billing.getEntitlement),

			restore: () => refreshFrom(billing.restore),

			/** @returns {Promise<"confirmed" | "unconfirmed" | "canceled" | "failed">} */
			async purchaseSubscription(tier, months) {
				await get().refresh();
				const previous = get().cached.entitlement;
				const outcome = await billing.startCheckout(tier, months);
				if (outcome !== "completed") {
					// The learner may have paid, and closed a sheet that never reached the return URL.
					return (await checkForPayment(previous).catch(ignoreAppError)) ? "confirmed" : outcome;
				}
				const isConfirmed = await pollForPayment(previous).catch(ignoreAppError);
				return isConfirmed ? "confirmed" : "unconfirmed";
			},
		};
	});
}
