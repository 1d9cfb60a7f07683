import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

/** @import { Session } from "../api/schema" */

const SESSION_KEY = "v1.session";
const SIGNED_OUT_TOKENS_KEY = "v1.signedOutTokens";

export const credentials = {
	/** @returns {Promise<Session | null>} */
	read: async () => JSON.parse(await getItemAsync(SESSION_KEY)),

	/** @param {Session} session */
	write: (session) => setItemAsync(SESSION_KEY, JSON.stringify(session)),

	remove: () => deleteItemAsync(SESSION_KEY),

	/** @returns {Promise<string[]>} The tokens that the server has yet to revoke. */
	readSignedOutTokens: async () => JSON.parse(await getItemAsync(SIGNED_OUT_TOKENS_KEY)) ?? [],

	/** @param {string[]} tokens */
	writeSignedOutTokens: (tokens) => setItemAsync(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens)),
};
