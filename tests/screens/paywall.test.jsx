import { act, fireEvent, screen } from "@testing-library/react-native";
import { createBilling } from "../../services/billing";
import { addDays, DAY_MS, toLocalDate } from "../../src/domain/dates";
import {
	chooseOption,
	expectLabel,
	expectText,
	launchApp,
	openCourse,
	openProfileLink,
	pressButton,
} from "../support/appDriver";
import { createLearner } from "../support/fakeDevice";
import { setUpServer } from "../support/testServer";

const server = setUpServer();

async function buyPremium(device) {
	launchApp(device);
	await openCourse("C2, locked");
	await chooseOption(/^3 months/);
	// pressButton would wait for the checkout to end.
	fireEvent.press(screen.getByRole("button", { name: "Get Premium for 3 months" }));
}

function installRealBilling({ services }) {
	services.createBilling = (api) => createBilling({ api, webSheet: services.webSheet });
}

it("unlocks every position and level after a 3-month Premium checkout", async () => {
	await buyPremium((await createLearner(server)).device);
	await screen.findByLabelText("C2, open", {}, { timeout: 10_000 });
	expect(screen.queryAllByLabelText(/locked/)).toEqual([]);
});

it.each([
	["canceled", "Checkout was cancelled."],
	["failed", /The payment did not go through/],
])("returns to the Paywall unchanged when the checkout is %s", async (outcome, expectedText) => {
	const { account, device } = await createLearner(server);
	device.checkoutOutcome = outcome;
	await buyPremium(device);
	await expectText(expectedText);
	await expectText("Get Premium for 3 months");
	expect((await account.callApi("GET", "/billing/entitlement")).tier).toBe("free");
});

it("unlocks through the real Billing when the web sheet reaches the return URL", async () => {
	const { device } = await createLearner(server);
	installRealBilling(device);
	await buyPremium(device);
	await screen.findByText("Payment");

	const { source, onShouldStartLoadWithRequest } = screen.UNSAFE_getByType("RNCWebView").props;
	const url = await server.payOnProviderPage(source.uri);
	await act(async () => onShouldStartLoadWithRequest({ nativeEvent: { url } }));
	await expectLabel("C2, open");
});

it("treats closing the web sheet as a cancelled checkout", async () => {
	const { device } = await createLearner(server);
	installRealBilling(device);
	await buyPremium(device);
	await pressButton("Cancel payment");
	await expectText("Checkout was cancelled.");
});

it("confirms the account's subscription on restore", async () => {
	launchApp((await createLearner(server, { tier: "gold" })).device);
	await openProfileLink("Manage subscription");
	await pressButton("Restore purchases");
	await expectText("Your plan is active.");
	await expectText(/^Active until/);
});

it("asks for a connection when offline", async () => {
	const { device } = await createLearner(server);
	device.setConnected(false);
	launchApp(device);
	await openProfileLink("Manage subscription");
	await pressButton("See plans");
	await expectText("Connect to continue.");
});

it("confirms a payment whose web sheet was closed before the return URL", async () => {
	const { device } = await createLearner(server);
	installRealBilling(device);
	await buyPremium(device);
	await screen.findByText("Payment");
	await server.payOnProviderPage(screen.UNSAFE_getByType("RNCWebView").props.source.uri);
	await pressButton("Cancel payment");
	await expectText("Your plan is active.");
});

it("names a locked course and lists its lesson titles", async () => {
	const { account, device } = await createLearner(server);
	const { courses } = await account.callApi("GET", "/courses?studyLang=en");
	launchApp(device);
	await openCourse("C2, locked");
	await expectText("Unlock C2");
	await pressButton(/See all/);
	await expectText(courses.find(({ level }) => level === "C2").lessons.at(-1).titleEn);
});

it("preselects the length that covers the learner's interview", async () => {
	const targetDate = addDays(toLocalDate(server.getNow()), 45);
	launchApp((await createLearner(server, { targetDate })).device);
	await openCourse("C2, locked");
	await expectText("Get Premium for 3 months");
	await expectText(/^Covers your interview on/);
});

it("states the total under the buy button", async () => {
	launchApp((await createLearner(server)).device);
	await openCourse("C2, locked");
	await chooseOption(/^Gold/);
	await expectText(/^You pay €59.99 once/);
});

it("preselects Gold for a learner who has Gold", async () => {
	launchApp((await createLearner(server, { tier: "gold" })).device);
	await openProfileLink("Manage subscription");
	await pressButton("Extend or upgrade");
	await expectText("Get Gold for 6 months");
});

it("says when a subscription ended", async () => {
	await server.setClock("2027-03-10T12:00:00Z");
	const { device } = await createLearner(server, { tier: "premium" });
	await server.advanceClock(40 * DAY_MS);
	launchApp(device);
	await openProfileLink("Manage subscription");
	await expectText("Your plan ended on 10 April 2027.");
});
