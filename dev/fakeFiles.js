/** Creates the file service on a Map of contents by path. */
export function createFakeFiles(contentsByPath) {
	const listPaths = (directory) =>
		[...contentsByPath.keys()].filter((path) => path.startsWith(`${directory}/`));

	return {
		findUri: (path) => (contentsByPath.has(path) ? `file:///documents/${path}` : null),
		getSize: (path) => contentsByPath.get(path)?.length ?? 0,
		readText: async (path) => contentsByPath.get(path) ?? null,
		readBytes: async (uri) => new TextEncoder().encode(`content of ${uri}`),
		write: async (path, content) => contentsByPath.set(path, content),
		remove: async (path) => contentsByPath.delete(path),
		listNames: async (directory) => listPaths(directory).map((path) => path.split("/").at(-1)),
		removeDirectory: async (directory) =>
			listPaths(directory).forEach((path) => contentsByPath.delete(path)),
	};
}
