import { screen } from "@testing-library/react-native";
import { addDays, toLocalDate } from "../../src/domain/dates";
import {
	expectText,
	launchApp,
	openProfileLink,
	pressButton,
	restartApp,
} from "../support/appDriver";
import { replyWithNotFound } from "../support/downloadDriver";
import { createLearner } from "../support/fakeDevice";
import { setUpServer } from "../support/testServer";
import { routeRequests } from "../support/transports";

const server = setUpServer();

it("leads from Home to one download, and still says ready after a restart offline", async () => {
	const today = toLocalDate(server.getNow());
	const { account, device } = await createLearner(server, {
		tier: "premium",
		targetKind: "joining",
		targetDate: addDays(today, 5),
		planStartDate: today,
	});
	await account.finishLessons(["en-bar-lesson-4"]);
	launchApp(device);
	await pressButton(/^Get ready for sea/);
	await expectText("Shift phrases");
	await pressButton(/^Download everything · \d+\skB/);
	await expectText(/^Everything for your job is on this phone/);

	device.setConnected(false);
	restartApp(device);
	await expectText("Ready for sea");
});

it("names a lesson that failed, and is not ready", async () => {
	const { device } = await createLearner(server);
	device.transport = routeRequests("en-restaurant-lesson-2", replyWithNotFound);
	launchApp(device);
	await openProfileLink("Downloads");
	await pressButton(/^Download everything/);
	await expectText(/^1 lesson could not be downloaded in full/);
	expect(screen.getByText("Get ready for sea")).toBeOnTheScreen();
});
