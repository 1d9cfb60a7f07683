import { createConnectionStore } from "./connectionStore";
import { createPlaybackStore } from "./playbackStore";
import { createReminderStore } from "./reminderStore";
import { createSessionStore } from "./sessionStore";
import { createSettingsStore } from "./settingsStore";
import { createSignInStore } from "./signInStore";
import { createToastStore } from "./toastStore";

/** @import { Services } from "../../services/createServices" */

/**
 * Builds the stores that exist without a session. `session` opens the learner's own stores.
 *
 * @param {Services} services
 */
export function createStores(services) {
	const connection = createConnectionStore(services);
	const session = createSessionStore(services, connection);
	const settings = createSettingsStore(services);
	// The next learner on this phone must not inherit the language of the account that leaves.
	session.subscribe(({ learner }, previousState) => {
		if (previousState.learner && !learner) settings.getState().resetLanguage().catch(console.warn);
	});
	return {
		connection,
		playback: createPlaybackStore(services),
		reminder: createReminderStore(services),
		session,
		settings,
		signIn: createSignInStore(services, { connection, session }),
		toast: createToastStore(),
	};
}
