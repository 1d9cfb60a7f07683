import { scheduleNotificationAsync } from "expo-notifications";
import { reminders } from "./reminders";

jest.mock("expo-notifications", () => ({
	AndroidImportance: {},
	SchedulableTriggerInputTypes: { DAILY: "daily" },
	setNotificationChannelAsync: jest.fn(),
	scheduleNotificationAsync: jest.fn(),
}));

it("keeps one daily schedule when the time changes", async () => {
	const triggersById = new Map();
	scheduleNotificationAsync.mockImplementation(({ identifier, trigger }) =>
		triggersById.set(identifier ?? Symbol(), trigger),
	);
	await reminders.schedule({ time: "21:00" });
	await reminders.schedule({ time: "22:00" });
	expect([...triggersById.values()]).toMatchObject([{ type: "daily", hour: 22, minute: 0 }]);
});
