import { hasField } from "./httpClient";

/** @import { SendRequest } from "./httpClient" */

/**
 * Creates the calls behind the Billing interface.
 *
 * @param {SendRequest} sendRequest
 */
export function createBillingService(sendRequest) {
	return {
		/** @returns {Promise<import("./schema").PlanList>} */
		async listPlans() {
			return (await sendRequest("GET", "/billing/plans", { isExpected: hasField("plans") })).data;
		},

		/** @returns {Promise<import("./schema").Entitlement>} */
		async getEntitlement() {
			const options = { isExpected: hasField("upcomingPeriods") };
			return (await sendRequest("GET", "/billing/entitlement", options)).data;
		},

		/** @returns {Promise<import("./schema").Checkout>} */
		async createCheckout(tier, planMonths) {
			const options = { body: { tier, planMonths }, isExpected: hasField("returnUrl") };
			return (await sendRequest("POST", "/billing/checkouts", options)).data;
		},
	};
}
