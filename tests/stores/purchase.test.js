import { DAY_MS } from "../../src/domain/dates";
import { createLearner } from "../support/fakeDevice";
import { openStores } from "../support/storeDriver";
import { setUpServer } from "../support/testServer";

const server = setUpServer();

/** Resolves to the outcome of a checkout that fails after `runDuringCheckout`. */
async function failCheckout(device, runDuringCheckout) {
	const { createBilling } = device.services;
	const startCheckout = () => runDuringCheckout().then(() => "failed");
	device.services.createBilling = (api) => ({ ...createBilling(api), startCheckout });
	const { entitlement } = await openStores(device);
	return entitlement.getState().purchaseSubscription("premium", 1);
}

it("reports the failure when the old subscription expires during the checkout", async () => {
	const { device } = await createLearner(server, { tier: "premium" });
	expect(await failCheckout(device, () => server.advanceClock(40 * DAY_MS))).toBe("failed");
});

it("reports the failure when Gold gives way to Premium during the checkout", async () => {
	const { account, device } = await createLearner(server, { tier: "gold" });
	await account.grantSubscription("premium", 6);
	expect(await failCheckout(device, () => server.advanceClock(40 * DAY_MS))).toBe("failed");
});

it("confirms a payment that extends a running subscription", async () => {
	const { account, device } = await createLearner(server, { tier: "gold" });
	expect(await failCheckout(device, () => account.grantSubscription("premium"))).toBe("confirmed");
});
