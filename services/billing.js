/** @import { Entitlement, PlanList } from "./api/schema" */
/** @import { Api } from "./api/createApi" */
/** @import { Services } from "./createServices" */

/**
 * @typedef {object} Billing
 * @property {() => Promise<PlanList>} getPriceList
 * @property {(tier: string, months: number) => Promise<"completed" | "canceled" | "failed">} startCheckout
 *   The outcome is only a hint: the entitlement changes when the provider tells the server.
 * @property {() => Promise<Entitlement>} restore
 * @property {() => Promise<Entitlement>} getEntitlement
 */

/**
 * @param {{api: Api, webSheet: Services["webSheet"]}} dependencies
 * @returns {Billing}
 */
export function createBilling({ api, webSheet }) {
	return {
		getPriceList: api.billing.listPlans,
		getEntitlement: api.billing.getEntitlement,
		// Purchases belong to the account, so restoring them is reading the server's record.
		restore: api.billing.getEntitlement,

		async startCheckout(tier, months) {
			const { url, returnUrl } = await api.billing.createCheckout(tier, months);
			const finalUrl = await webSheet.open({ url, returnUrl });
			if (finalUrl === null) return "canceled";
			const status = new URL(finalUrl).searchParams.get("status");
			return status === "canceled" || status === "failed" ? status : "completed";
		},
	};
}
