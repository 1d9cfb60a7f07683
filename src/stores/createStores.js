import { createConnectionStore } from "./connectionStore";
import { createPlaybackStore } from "./playbackStore";
import { createReminderStore } from "./reminderStore";
import { createSessionStore } from "./sessionStore";
import { createSettingsStore } from "./settingsStore";
import { createToastStore } from "./toastStore";

/** Builds the stores that exist without a session. `session` opens the learner's own stores. */
export function createStores(services) {
	const connection = createConnectionStore(services);
	return {
		connection,
		playback: createPlaybackStore(services),
		reminder: createReminderStore(services),
		session: createSessionStore(services, connection),
		settings: createSettingsStore(services),
		toast: createToastStore(),
	};
}
