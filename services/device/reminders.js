import * as Notifications from "expo-notifications";

// One identifier for the channel and the notification: scheduling again replaces the old time.
const REMINDER_ID = "daily-reminder";

export const reminders = {
	/** @returns {Promise<{granted: boolean, canAskAgain: boolean}>} */
	getPermission: () => Notifications.getPermissionsAsync(),

	/** @param {string} channelName The name that Android's settings show for the reminder. */
	async requestPermission(channelName) {
		// Android 13 shows its prompt only once a channel exists.
		await createChannel(channelName);
		return (await Notifications.requestPermissionsAsync()).granted;
	},

	/** Schedules the reminder for `time` ("HH:MM", local) on every day. */
	async schedule({ time, title, body, channelName }) {
		const [hour, minute] = time.split(":").map(Number);
		await createChannel(channelName);
		await Notifications.scheduleNotificationAsync({
			identifier: REMINDER_ID,
			content: { title, body },
			trigger: {
				type: Notifications.SchedulableTriggerInputTypes.DAILY,
				channelId: REMINDER_ID,
				hour,
				minute,
			},
		});
	},

	cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),

	/** Calls `listener` once for each tap on the reminder, including the tap that launched the app. */
	subscribeToTaps(listener) {
		function handleTap() {
			Notifications.clearLastNotificationResponse();
			listener();
		}
		if (Notifications.getLastNotificationResponse()) handleTap();
		const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
		return () => subscription.remove();
	},
};

function createChannel(name) {
	const importance = Notifications.AndroidImportance.DEFAULT;
	return Notifications.setNotificationChannelAsync(REMINDER_ID, { name, importance });
}
