import { createStore } from "zustand/vanilla";

/** @import { Services } from "../../services/createServices" */

/**
 * Creates the store of the permission to show the daily reminder.
 *
 * @param {Services} services
 */
export function createReminderStore({ reminders }) {
	return createStore((set, get) => ({
		/** @type {"granted" | "requestable" | "denied" | null} Null until it has been checked. */
		permission: null,

		async checkPermission() {
			const { granted, canAskAgain } = await reminders.getPermission();
			// Android allows a second request after a refusal, which the app does not offer at once.
			const isRequestable = canAskAgain && get().permission !== "denied";
			if (granted) set({ permission: "granted" });
			else set({ permission: isRequestable ? "requestable" : "denied" });
		},

		async requestPermission(channelName) {
			const isGranted = await reminders.requestPermission(channelName);
			set({ permission: isGranted ? "granted" : "denied" });
		},
	}));
}
