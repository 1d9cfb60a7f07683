import { Directory, Paths } from "expo-file-system";
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

/** @import { Session } from "../api/schema" */

const SESSION_KEY = "v1.session";
const SIGNED_OUT_TOKENS_KEY = "v1.signedOutTokens";

// iOS keeps the keychain when the app is uninstalled, but not this directory of the learners' data.
const getDataDirectory = () => new Directory(Paths.document, "v1");

export const credentials = {
	/** @returns {Promise<Session | null>} Null too for a session of an earlier installation, which is signed out. */
	async read() {
		const session = JSON.parse(await getItemAsync(SESSION_KEY));
		if (!session || getDataDirectory().exists) return session;
		const signedOutTokens = await credentials.readSignedOutTokens();
		await credentials.writeSignedOutTokens([...signedOutTokens, session.token]);
		await credentials.remove();
		return null;
	},

	/** @param {Session} session */
	async write(session) {
		getDataDirectory().create({ idempotent: true });
		await setItemAsync(SESSION_KEY, JSON.stringify(session));
	},

	remove: () => deleteItemAsync(SESSION_KEY),

	/** @returns {Promise<string[]>} The tokens that the server has yet to revoke. */
	readSignedOutTokens: async () => JSON.parse(await getItemAsync(SIGNED_OUT_TOKENS_KEY)) ?? [],

	/** @param {string[]} tokens */
	writeSignedOutTokens: (tokens) => setItemAsync(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens)),
};
