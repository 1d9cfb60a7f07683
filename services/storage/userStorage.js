import { AppError } from "../../src/domain/appError";

/** @import { Services } from "../createServices" */
/** @typedef {ReturnType<typeof createUserStorage>} UserStorage */

// Part of every key and path. A change to a stored shape needs a new version and a migration.
const FORMAT_VERSION = "v1";

/**
 * Scopes the key-value store and the document directory to one user, and turns every failure into
 * the AppError `storage_failed`.
 *
 * @param {Services} services
 * @param {string} userId
 */
export function createUserStorage({ keyValue, files }, userId) {
	const keyPrefix = `${FORMAT_VERSION}:${userId}:`;
	const directory = `${FORMAT_VERSION}/${userId}`;
	const toKey = (name) => keyPrefix + name;
	const toPath = (path) => `${directory}/${path}`;
	let isClosed = false;

	async function runOperation(description, operation) {
		try {
			if (isClosed) throw new Error("the storage is closed");
			return await operation();
		} catch (cause) {
			throw new AppError("storage_failed", `${description} failed`, { cause });
		}
	}

	async function listKeys(namePrefix) {
		return (await keyValue.getAllKeys()).filter((key) => key.startsWith(toKey(namePrefix)));
	}

	return {
		readValue: (name) =>
			runOperation(`reading key ${name}`, async () =>
				JSON.parse(await keyValue.getItem(toKey(name))),
			),

		/** @returns {Promise<[string, unknown][]>} The entries whose name starts with `namePrefix`. */
		readEntries: (namePrefix) =>
			runOperation(`reading keys ${namePrefix}*`, async () => {
				const entries = await keyValue.multiGet(await listKeys(namePrefix));
				return entries.map(([key, json]) => [key.slice(keyPrefix.length), JSON.parse(json)]);
			}),

		writeValue: (name, value) =>
			runOperation(`writing key ${name}`, () =>
				keyValue.setItem(toKey(name), JSON.stringify(value)),
			),

		/** @param {[string, unknown][]} entries They are written in one transaction. */
		writeEntries: (entries) =>
			runOperation(`writing ${entries.length} keys`, async () => {
				const pairs = entries.map(([name, value]) => [toKey(name), JSON.stringify(value)]);
				if (pairs.length > 0) await keyValue.multiSet(pairs);
			}),

		removeValues: (names) =>
			runOperation(`removing ${names.length} keys`, async () => {
				// AsyncStorage rejects an empty list.
				if (names.length > 0) await keyValue.multiRemove(names.map(toKey));
			}),

		/** Every JSON file is a copy of server data, so a damaged one reads as null, like a missing one. */
		async readJsonFile(path) {
			const text = await runOperation(`reading file ${path}`, () => files.readText(toPath(path)));
			try {
				return JSON.parse(text);
			} catch {
				return null;
			}
		},

		/** @param {string | Uint8Array} content */
		writeFile: (path, content) =>
			runOperation(`writing file ${path}`, () => files.write(toPath(path), content)),

		removeFile: (path) => runOperation(`removing file ${path}`, () => files.remove(toPath(path))),

		listFileNames: (path) =>
			runOperation(`listing directory ${path}`, () => files.listNames(toPath(path))),

		/** @returns {string | null} */
		findFileUri: (path) => files.findUri(toPath(path)),

		/** @returns {number} 0 when the file does not exist. */
		getFileSize: (path) => files.getSize(toPath(path)),

		/** Makes later operations fail, so that a request that outlives its session writes nothing. */
		close() {
			isClosed = true;
		},

		/** Removes all of the user's data from the device. It works after `close`. */
		async erase() {
			const keys = await listKeys("");
			if (keys.length > 0) await keyValue.multiRemove(keys);
			await files.removeDirectory(directory);
		},
	};
}
