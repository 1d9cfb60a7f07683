import { createStore } from "zustand/vanilla";
import { HOUR_MS } from "../domain/dates";

/** @import { Services } from "../../services/createServices" */
/** @import { StoreDependencies } from "./dependencies" */

const CODE_REQUEST_KEY = "v1:codeRequest";
const CODE_REQUEST_LIFETIME_MS = HOUR_MS;

/**
 * @typedef {object} CodeRequest
 * @property {string} email
 * @property {number} requestedAtMs
 * @property {"sent" | "unconfirmed" | "rate_limited"} outcome
 * @property {number} [retryAtMs] When the rate limit ends, by the device's clock.
 */

/**
 * Creates the store of the last request for a sign-in code, which survives a restart of the app.
 *
 * @param {Services} services
 * @param {Pick<StoreDependencies, "connection" | "session">} stores
 */
export function createSignInStore({ keyValue, clock }, { connection, session }) {
	// Sign-in also works on a full phone, where the request then lasts until the app closes.
	const writeRequest = (request) =>
		keyValue.setItem(CODE_REQUEST_KEY, JSON.stringify(request)).catch(() => {});

	/** Rejects only if the learner has no reason to expect or hold a code. */
	async function sendRequest(email, language) {
		const { isConnected } = connection.getState();
		try {
			await session.getState().sendSignInCode(email, language);
			return { outcome: "sent" };
		} catch (error) {
			if (error.code === "offline" && isConnected) return { outcome: "unconfirmed" };
			if (error.code !== "rate_limited") throw error;
			const retryAtMs = clock.now().getTime() + error.retrySeconds * 1000;
			return { outcome: "rate_limited", retryAtMs };
		}
	}

	const store = createStore((set, get) => ({
		/** @type {CodeRequest | null} */
		codeRequest: null,

		async load() {
			const stored = JSON.parse(await keyValue.getItem(CODE_REQUEST_KEY));
			if (stored && clock.now() - stored.requestedAtMs < CODE_REQUEST_LIFETIME_MS) {
				set({ codeRequest: stored });
			}
		},

		/** @returns {Promise<CodeRequest["outcome"]>} */
		async requestCode(email, language) {
			const request = { email, requestedAtMs: clock.now().getTime(), outcome: "unconfirmed" };
			// The learner may switch to the mail app, and this app be killed, before the reply arrives.
			await writeRequest(request);
			try {
				const result = await sendRequest(email, language);
				// The learner may have signed in with an earlier code meanwhile.
				if (!session.getState().learner) set({ codeRequest: { ...request, ...result } });
				return result.outcome;
			} finally {
				await writeRequest(get().codeRequest);
			}
		},
	}));

	session.subscribe(({ learner }) => {
		if (!learner || !store.getState().codeRequest) return;
		store.setState({ codeRequest: null });
		writeRequest(null);
	});
	return store;
}
