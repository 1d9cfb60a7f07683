import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

/** @import { Session } from "../api/schema" */

const SESSION_KEY = "v1.session";

export const credentials = {
	/** @returns {Promise<Session | null>} */
	read: async () => JSON.parse(await getItemAsync(SESSION_KEY)),

	/** @param {Session} session */
	write: (session) => setItemAsync(SESSION_KEY, JSON.stringify(session)),

	remove: () => deleteItemAsync(SESSION_KEY),
};
