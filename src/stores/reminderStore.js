import { createStore } from "zustand/vanilla";

/** Creates the store of the permission to show the daily reminder. */
export function createReminderStore({ reminders }) {
	return createStore((set) => ({
		/** Null until it has been checked. */
		hasPermission: null,

		async checkPermission() {
			set({ hasPermission: await reminders.hasPermission() });
		},

		async requestPermission(channelName) {
			set({ hasPermission: await reminders.requestPermission(channelName) });
		},
	}));
}
