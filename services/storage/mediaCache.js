import { AppError } from "../../src/domain/appError";

/** @import { Api } from "../api/createApi" */
/** @import { Services } from "../createServices" */
/** @import { UserStorage } from "./userStorage" */
/** @typedef {ReturnType<typeof createMediaCache>} MediaCache */

const MEDIA_DIRECTORY = "media";
const PARALLEL_DOWNLOAD_COUNT = 4;
// These concern one file. Any other error is likely to fail the following files too.
const FILE_ERROR_CODES = ["not_found", "corrupt_download"];

const isGeneralError = ({ code }) => !FILE_ERROR_CODES.includes(code);

/**
 * Returns the path of `/media/<sha256>.<extension>`, both in a pack and on the device.
 *
 * @param {string} url
 */
export function getMediaPath(url) {
	return url.slice(1);
}

/**
 * Creates the device's copy of pictures and clips. A file is stored only if it matches its digest.
 *
 * @param {{storage: UserStorage, api: Api, crypto: Services["crypto"]}} dependencies
 */
export function createMediaCache({ storage, api, crypto }) {
	const downloadsByUrl = new Map();

	function findUri(url) {
		return storage.findFileUri(getMediaPath(url));
	}

	async function downloadFile(url, signal) {
		const bytes = await api.catalog.downloadMedia(url, signal);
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
			const controller = new AbortController();
			const result = downloadFile(url, controller.signal).finally(() => downloadsByUrl.delete(url));
			downloadsByUrl.set(url, { controller, result });
		}
		return downloadsByUrl.get(url).result;
	}

	return {
		findUri,
		fetchUri,

		/**
		 * Downloads the missing files a few at a time, in order, so that the first ones arrive first on
		 * a slow connection. After a single file's failure it fetches the others, and then rejects.
		 *
		 * @param {string[]} urls
		 * @param {AbortSignal} [signal]
		 */
		async fetchAll(urls, signal) {
			const missingUrls = urls.filter((url) => !findUri(url));
			signal?.addEventListener("abort", () =>
				missingUrls.forEach((url) => downloadsByUrl.get(url)?.controller.abort()),
			);

			const errors = [];
			for (let index = 0; index < missingUrls.length; index += PARALLEL_DOWNLOAD_COUNT) {
				if (signal?.aborted) throw new AppError("canceled", "the media download was aborted");
				const batch = missingUrls.slice(index, index + PARALLEL_DOWNLOAD_COUNT);
				const results = await Promise.allSettled(batch.map(fetchUri));
				const batchErrors = results.flatMap(({ reason }) => reason ?? []);
				errors.push(...batchErrors);
				if (batchErrors.filter(isGeneralError).length === batch.length) break;
			}
			if (errors.length > 0) throw errors.find(isGeneralError) ?? errors[0];
		},

		async listUrls() {
			const names = await storage.listFileNames(MEDIA_DIRECTORY);
			return names.map((name) => `/${MEDIA_DIRECTORY}/${name}`);
		},

		/** @returns {number} 0 when the device lacks the file. */
		getByteCount: (url) => storage.getFileSize(getMediaPath(url)),

		writeFile: (url, bytes) => storage.writeFile(getMediaPath(url), bytes),

		removeFile: (url) => storage.removeFile(getMediaPath(url)),
	};
}
