import { Directory, File, Paths } from "expo-file-system";

// Paths are relative to the document directory, whose location can change with an app update.
export const files = {
	/** @returns {string | null} Null when the file does not exist. */
	findUri(path) {
		const file = new File(Paths.document, path);
		return file.exists ? file.uri : null;
	},

	/** @returns {number} The size in bytes, or 0 when the file does not exist. */
	getSize: (path) => new File(Paths.document, path).size,

	/** @returns {Promise<string | null>} Null when the file does not exist. */
	async readText(path) {
		const file = new File(Paths.document, path);
		return file.exists ? file.text() : null;
	},

	/** Reads any local `uri`. The read is synchronous, since the file's owner may delete it next. */
	readBytes: async (uri) => new File(uri).bytesSync(),

	/** Writes through a temporary file, so that a full disk leaves the previous content whole. */
	async write(path, content) {
		const temporaryFile = new File(Paths.document, `${path}.tmp`);
		temporaryFile.create({ intermediates: true, overwrite: true });
		temporaryFile.write(content);
		temporaryFile.moveSync(new File(Paths.document, path), { overwrite: true });
	},

	async remove(path) {
		const file = new File(Paths.document, path);
		if (file.exists) file.delete();
	},

	async listNames(path) {
		const directory = new Directory(Paths.document, path);
		return directory.exists ? directory.list().map(({ name }) => name) : [];
	},

	async removeDirectory(path) {
		const directory = new Directory(Paths.document, path);
		if (directory.exists) directory.delete();
	},
};
