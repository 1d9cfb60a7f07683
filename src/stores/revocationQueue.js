import { isSessionEndCode } from "../../services/api/httpClient";
import { selectIsActive } from "./connectionStore";
import { createRetryingTask } from "./retryingTask";

/** @import { Services } from "../../services/createServices" */
/** @import { StoreDependencies } from "./dependencies" */

/**
 * Creates the queue of signed-out tokens that the server has yet to revoke. A failure of secure
 * storage blocks neither the app's start nor a sign-out: the queue then lasts until the app closes.
 *
 * @param {Services} services
 * @param {StoreDependencies["connection"]} connection
 */
export function createRevocationQueue({ credentials, createApi }, connection) {
	let tokens = [];
	let task = null;

	async function saveTokens(newTokens) {
		tokens = newTokens;
		await credentials.writeSignedOutTokens(tokens).catch(() => {});
	}

	async function revokeTokens() {
		for (const token of tokens) {
			const { account } = createApi({ getToken: () => token, onReachabilityChange() {} });
			try {
				await account.revokeSession();
			} catch (error) {
				if (!isSessionEndCode(error.code)) throw error;
			}
			await saveTokens(tokens.filter((queuedToken) => queuedToken !== token));
		}
	}

	return {
		async load() {
			tokens = await credentials.readSignedOutTokens().catch(() => []);
			task?.trigger();
		},

		/** @param {string} token */
		async add(token) {
			await saveTokens([...tokens, token]);
			task?.trigger();
		},

		/** Revokes the queued tokens, with retries, until the returned function is called. */
		start() {
			task = createRetryingTask(revokeTokens);
			const unsubscribe = connection.subscribe((state) => selectIsActive(state) && task.trigger());
			task.trigger();
			return function stop() {
				unsubscribe();
				task.stop();
			};
		},
	};
}
