import { createProgress, mergeChanges, serializeProgress } from "../../src/domain/progressState";

/** @import { UserStorage } from "./userStorage" */

/**
 * The server's state as of `cursor`.
 *
 * @typedef {object} Snapshot
 * @property {number} [version] The SNAPSHOT_VERSION at which everything was last fetched.
 * @property {number} [cursor] Absent before the first sync.
 * @property {import("../../src/domain/progressState").Progress} progress
 * @property {string[]} acknowledgedEventIds The last batch. After a crash between writing the
 *   snapshot and shortening the queue, it keeps those events from counting twice.
 */

const SNAPSHOT_PATH = "snapshot.json";

/**
 * Increment this when the app starts to keep more of the server's data. A snapshot of another
 * version still opens, and the next sync replaces it with a full copy.
 */
export const SNAPSHOT_VERSION = 3;

/**
 * @param {import("../api/schema").User} signedInUser Used until the first sync.
 * @returns {Promise<Snapshot>}
 */
export async function readSnapshot(storage, signedInUser) {
	const emptyProgress = createProgress(signedInUser);
	const stored = await storage.readJsonFile(SNAPSHOT_PATH);
	if (!stored) return { progress: emptyProgress, acknowledgedEventIds: [] };
	return { ...stored, progress: mergeChanges(emptyProgress, stored.progress) };
}

/** @param {Snapshot} snapshot */
export function writeSnapshot(storage, snapshot) {
	const stored = { ...snapshot, progress: serializeProgress(snapshot.progress) };
	return storage.writeFile(SNAPSHOT_PATH, JSON.stringify(stored));
}

/**
 * Makes the next session load everything from the server.
 *
 * @param {UserStorage} storage
 */
export function removeSnapshot(storage) {
	return storage.removeFile(SNAPSHOT_PATH);
}
