import { del, delMany, entries, keys, set } from "idb-keyval";
import { createFakeFiles } from "../fakeFiles";

/** Creates the file service in memory, with a copy in IndexedDB that survives a reload. */
export function createBrowserFiles() {
	const contentsByPath = new Map();
	const files = createFakeFiles(contentsByPath);
	const loaded = entries().then((stored) =>
		stored.forEach(([path, content]) => contentsByPath.set(path, content)),
	);

	return {
		getSize: files.getSize,
		findUri: (path) =>
			files.findUri(path) && URL.createObjectURL(new Blob([contentsByPath.get(path)])),
		// The app's first file operation is a read, so only reads wait for the stored copy.
		readText: (path) => loaded.then(() => files.readText(path)),
		listNames: (directory) => loaded.then(() => files.listNames(directory)),
		readBytes: async (uri) => (await fetch(uri)).bytes(),
		write: (path, content) => Promise.all([files.write(path, content), set(path, content)]),
		remove: (path) => Promise.all([files.remove(path), del(path)]),
		async removeDirectory(directory) {
			await files.removeDirectory(directory);
			await delMany((await keys()).filter((path) => !contentsByPath.has(path)));
		},
	};
}
