import { hasField } from "./httpClient";

/** @import { Session } from "./schema" */

/** Creates the calls that open and close sessions and accounts. */
export function createAccountService(sendRequest) {
	async function createSession(path, body) {
		return (await sendRequest("POST", path, { body, isExpected: hasField("token") })).data;
	}

	return {
		sendSignInCode: (email, explainLang) =>
			sendRequest("POST", "/auth/email/start", { body: { email, explainLang } }),

		/** @returns {Promise<Session>} */
		verifySignInCode: (email, code) => createSession("/auth/email/verify", { email, code }),

		/** @returns {Promise<Session>} */
		verifyGoogleToken: (idToken) => createSession("/auth/social", { provider: "google", idToken }),

		revokeSession: () => sendRequest("DELETE", "/auth/session"),

		deleteAccount: () => sendRequest("DELETE", "/me"),
	};
}
