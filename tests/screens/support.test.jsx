import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
	expectText,
	launchApp,
	openCourse,
	openProfileLink,
	pressButton,
} from "../support/appDriver";
import { createFakeDevice, createLearner } from "../support/fakeDevice";
import { setUpServer } from "../support/testServer";
import { routeRequests } from "../support/transports";

const server = setUpServer();

async function expectOpenedPage({ services }, path) {
	await waitFor(() => expect(services.links.openUrl).toHaveBeenCalledWith(server.url + path));
}

it("opens the privacy page from Welcome in the interface language", async () => {
	const device = createFakeDevice(server);
	device.services.deviceLanguage = "tr";
	launchApp(device);
	fireEvent.press(await screen.findByRole("link", { name: "Gizlilik" }));
	await expectOpenedPage(device, "/privacy?lang=tr");
});

it("shares the learner's data as a file from Settings", async () => {
	const { account, device } = await createLearner(server);
	const { shareJsonFile } = device.services.links;
	launchApp(device);
	await openProfileLink("Settings");
	await pressButton(/^Export my data/);
	await waitFor(() => expect(shareJsonFile).toHaveBeenCalled());

	const path = shareJsonFile.mock.lastCall[0].replace("file:///documents/", "");
	expect(JSON.parse(device.fileContents.get(path)).account.user.email).toBe(account.email);
});

it("offers the support contact and no purchase controls without a provider", async () => {
	const { device } = await createLearner(server);
	const priceList = { purchasesAvailable: false, plans: [], supportEmail: "help@example.com" };
	device.transport = routeRequests("/billing/plans", async () => Response.json(priceList));
	launchApp(device);
	await openCourse("C2, locked");
	await expectText(/write to help@example.com/);
	expect(screen.queryByRole("radio")).toBeNull();
	expect(screen.queryByText("Restore purchases")).toBeNull();

	await pressButton("Contact support");
	await expectOpenedPage(device, "/support?lang=en");
});
