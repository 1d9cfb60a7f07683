import { AppError } from "../../src/domain/appError";

const MEDIA_DIRECTORY = "media";
const PARALLEL_DOWNLOAD_COUNT = 4;

/** Returns the path of `/media/<sha256>.<extension>`, both in a pack and on the device. */
export function getMediaPath(url) {
	return url.slice(1);
}

/** Creates the device's copy of pictures and clips. A file is stored only if it matches its digest. */
export function createMediaCache({ storage, api, crypto }) {
	const downloadsByUrl = new Map();

	function findUri(url) {
		return storage.findFileUri(getMediaPath(url));
	}

	async function downloadFile(url) {
		const bytes = await api.catalog.downloadMedia(url);
		const sha256 = await crypto.computeSha256(bytes);
		if (!url.includes(sha256)) {
			throw new AppError("corrupt_download", `${url} arrived with SHA-256 ${sha256}`);
		}
		await storage.writeFile(getMediaPath(url), bytes);
		return findUri(url);
	}

	/** Resolves to the local URI of `url`, and downloads the file if the device lacks it. */
	async function fetchUri(url) {
		const uri = findUri(url);
		if (uri) return uri;
		if (!downloadsByUrl.has(url)) {
			const download = downloadFile(url).finally(() => downloadsByUrl.delete(url));
			downloadsByUrl.set(url, download);
		}
		return downloadsByUrl.get(url);
	}

	return {
		findUri,
		fetchUri,

		/** Downloads a few files at a time, in order, so that the first ones arrive first on a slow connection. */
		async fetchAll(urls) {
			for (let index = 0; index < urls.length; index += PARALLEL_DOWNLOAD_COUNT) {
				await Promise.all(urls.slice(index, index + PARALLEL_DOWNLOAD_COUNT).map(fetchUri));
			}
		},

		async listUrls() {
			const names = await storage.listFileNames(MEDIA_DIRECTORY);
			return names.map((name) => `/${MEDIA_DIRECTORY}/${name}`);
		},

		writeFile: (url, bytes) => storage.writeFile(getMediaPath(url), bytes),

		removeFile: (url) => storage.removeFile(getMediaPath(url)),
	};
}
