/** Creates a reminder service that keeps its schedule in memory and notifies nobody. */
export function createFakeReminders({ grantsPermission = true } = {}) {
	const tapListeners = new Set();
	const reminders = {
		permissionRequestCount: 0,
		scheduledTime: null,
		getPermission: async () => ({
			granted: grantsPermission && reminders.permissionRequestCount > 0,
			// Android stops showing the request after two refusals.
			canAskAgain: reminders.permissionRequestCount < 2,
		}),
		async requestPermission() {
			reminders.permissionRequestCount += 1;
			return grantsPermission;
		},
		async schedule({ time }) {
			reminders.scheduledTime = time;
		},
		async cancel() {
			reminders.scheduledTime = null;
		},
		subscribeToTaps(listener) {
			tapListeners.add(listener);
			return () => tapListeners.delete(listener);
		},
		emitTap: () => tapListeners.forEach((listener) => listener()),
	};
	return reminders;
}
