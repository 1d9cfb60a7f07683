import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createFakeReminders } from "../../dev/fakeReminders";
import {
	expectText,
	launchApp,
	openProfileLink,
	pickValue,
	pressButton,
	runInBackground,
} from "../support/appDriver";
import { createLearner } from "../support/fakeDevice";
import { setUpServer } from "../support/testServer";

const server = setUpServer();

async function enableReminder(time) {
	await openProfileLink("Settings");
	fireEvent(await screen.findByLabelText("Daily reminder"), "valueChange", true);
	await saveTime(time);
}

async function saveTime(time) {
	await pickValue("Hour", time);
	await pressButton("Save");
}

it("asks for no permission until a time is set", async () => {
	const { device } = await createLearner(server);
	launchApp(device);
	await openProfileLink("Settings");
	await screen.findByText("Daily reminder");
	expect(device.services.reminders.permissionRequestCount).toBe(0);
});

it("schedules the newest time again after a change of time zone", async () => {
	const { device } = await createLearner(server);
	const { reminders } = device.services;
	global.setTimeZone("Europe/Istanbul");
	launchApp(device);
	await enableReminder("21:00");
	await pressButton(/^Reminder time/);
	await saveTime("22:00");
	await waitFor(() => expect(reminders.scheduledTime).toBe("22:00"));

	const schedule = jest.spyOn(reminders, "schedule");
	await runInBackground(device, () => global.setTimeZone("America/New_York"));
	expect(schedule.mock.calls).toMatchObject([[{ time: "22:00" }]]);
});

it("shows the settings hint when permission is denied", async () => {
	const { device } = await createLearner(server);
	device.services.reminders = createFakeReminders({ grantsPermission: false });
	launchApp(device);
	await enableReminder("21:00");
	await runInBackground(device, () => {});
	await expectText(/Notifications are off for Gangway/);
});

it("asks with one tap on a phone that got the reminder from the account", async () => {
	const { device } = await createLearner(server, { reminderTime: "21:00" });
	launchApp(device);
	await pressButton("Turn it on for this phone");
	await waitFor(() => expect(device.services.reminders.scheduledTime).toBe("21:00"));
});

it("shows no settings hint on a phone that was never asked", async () => {
	launchApp((await createLearner(server, { reminderTime: "21:00" })).device);
	await openProfileLink("Settings");
	await expectText("Turn it on for this phone");
	expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

it.each([
	["the review when cards are due", 1, "DAILY REVIEW"],
	["the next lesson when no card is due", 0, "NEW WORD"],
])("opens %s on a tap", async (_, daysAgo, expectedText) => {
	const { account, device } = await createLearner(server);
	await account.finishLessons(["en-starter-lesson-1"], daysAgo);
	launchApp(device);
	await screen.findByText(/LESSON 2/);
	await openProfileLink("Settings");
	act(device.services.reminders.emitTap);
	await expectText(expectedText);
});
