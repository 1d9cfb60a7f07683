import { DOWNLOAD_TIMEOUT_MS, hasField } from "./httpClient";

/** @import { DataExport, Session } from "./schema" */
/** @import { SendRequest } from "./httpClient" */

/**
 * Creates the calls that open and close sessions, and export and delete accounts.
 *
 * @param {SendRequest} sendRequest
 */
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

		/** @returns {Promise<DataExport>} */
		async exportData() {
			const options = { isExpected: hasField("account"), timeoutMs: DOWNLOAD_TIMEOUT_MS };
			return (await sendRequest("GET", "/me/export", options)).data;
		},

		deleteAccount: () => sendRequest("DELETE", "/me"),
	};
}
