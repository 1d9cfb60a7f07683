import { createBilling } from "../services/billing";

const CHECKOUT_DELAY_MS = 500;

/**
 * Creates a Billing that needs no web sheet: after a short delay it has the dev server's provider
 * end the checkout with `outcome`, through the real webhook.
 *
 * @param {{api: object, apiUrl: string, outcome: "completed" | "canceled" | "failed"}} options
 * @returns {import("../services/billing").Billing}
 */
export function createFakeBilling({ api, apiUrl, outcome }) {
	return {
		...createBilling({ api }),

		async startCheckout(tier, months) {
			const { id } = await api.billing.createCheckout(tier, months);
			await new Promise((resolve) => setTimeout(resolve, CHECKOUT_DELAY_MS));
			const response = await fetch(`${apiUrl}/dev/checkouts/${id}`, {
				method: "POST",
				headers: { "Content-Type": "application/json" },
				body: JSON.stringify({ outcome }),
			});
			return response.ok ? outcome : "failed";
		},
	};
}
