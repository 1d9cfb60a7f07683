import { installNativeModules } from "../../tests/support/nativeModules";

const TAP = { notification: { request: { identifier: "daily-reminder", content: {} } } };

const triggersById = new Map();
let lastResponse = null;
const { ExpoNotificationsEmitter } = installNativeModules({
	ExpoNotificationChannelGroupManager: {},
	ExpoTopicSubscriptionModule: {},
	ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
	ExpoNotificationScheduler: {
		scheduleNotificationAsync: async (id, _content, trigger) => triggersById.set(id, trigger),
		cancelScheduledNotificationAsync: async (id) => triggersById.delete(id),
	},
	ExpoNotificationsEmitter: {
		getLastNotificationResponse: () => lastResponse,
		clearLastNotificationResponse: () => (lastResponse = null),
	},
});
// The library logs that it has no channels on iOS, and no push in Expo Go, which the preset imitates.
jest.spyOn(console, "debug").mockImplementation();
jest.spyOn(console, "warn").mockImplementation();
const { reminders } = require("./reminders");

it("keeps one daily schedule when the time changes", async () => {
	await reminders.schedule({ time: "21:00" });
	await reminders.schedule({ time: "22:00" });

	expect([...triggersById.values()]).toMatchObject([{ type: "daily", hour: 22, minute: 0 }]);
});

it("cancels the schedule", async () => {
	await reminders.schedule({ time: "21:00" });

	await reminders.cancel();

	expect(triggersById.size).toBe(0);
});

it("reports the tap that launched the app to the first subscriber only", () => {
	const listener = jest.fn();
	lastResponse = TAP;

	reminders.subscribeToTaps(listener)();
	reminders.subscribeToTaps(listener)();

	expect(listener).toHaveBeenCalledTimes(1);
});

it("reports a tap on the running app until it is unsubscribed", () => {
	const listener = jest.fn();
	const unsubscribe = reminders.subscribeToTaps(listener);

	ExpoNotificationsEmitter.emit("onDidReceiveNotificationResponse", TAP);
	unsubscribe();
	ExpoNotificationsEmitter.emit("onDidReceiveNotificationResponse", TAP);

	expect(listener).toHaveBeenCalledTimes(1);
});
