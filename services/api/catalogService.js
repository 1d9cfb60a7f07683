import { DOWNLOAD_TIMEOUT_MS, hasField } from "./httpClient";

/** @import { Course, Lesson } from "./schema" */
/** @import { SendRequest } from "./httpClient" */

const BINARY_CONTENT_TYPE = /^(application\/zip|audio\/|image\/)/;

/**
 * Creates the calls that read courses, lessons and media.
 *
 * @param {SendRequest} sendRequest
 */
export function createCatalogService(sendRequest) {
	async function downloadBytes(path, options) {
		const { data, response } = await sendRequest("GET", path, {
			...options,
			parseAs: "arrayBuffer",
			timeoutMs: DOWNLOAD_TIMEOUT_MS,
			isExpected: isCompleteFile,
		});
		return { bytes: new Uint8Array(data), headers: response.headers };
	}

	return {
		/** @returns {Promise<{courses: Course[], etag: string, isOutline: boolean} | null>} Null while `etag` is current. */
		async getCatalog({ studyLang, isOutline, etag }) {
			const { data, response } = await sendRequest("GET", "/courses", {
				params: { query: { studyLang, isOutline }, header: { "If-None-Match": etag } },
				timeoutMs: DOWNLOAD_TIMEOUT_MS,
				isExpected: (reply) => reply.response.status === 304 || hasField("courses")(reply),
			});
			return data ? { courses: data.courses, etag: response.headers.get("ETag"), isOutline } : null;
		},

		/** @returns {Promise<Lesson>} */
		async getLesson(id, signal) {
			const options = { params: { path: { id } }, signal, isExpected: hasField("items") };
			return (await sendRequest("GET", "/lessons/{id}", options)).data;
		},

		/** @returns {Promise<{bytes: Uint8Array, sha256: string}>} */
		async downloadPack(id, signal) {
			const { bytes, headers } = await downloadBytes("/lessons/{id}/pack", {
				params: { path: { id } },
				signal,
			});
			return { bytes, sha256: headers.get("X-Content-SHA256") };
		},

		/** @returns {Promise<Uint8Array>} */
		async downloadMedia(url, signal) {
			// Some ship networks block media files while the API works.
			return (await downloadBytes(url, { signal, reportsUnreachable: false })).bytes;
		},
	};
}

// On Android, a connection that drops during the body gives a short body and no error.
function isCompleteFile({ data, response: { ok, headers } }) {
	return (
		ok &&
		BINARY_CONTENT_TYPE.test(headers.get("Content-Type")) &&
		data.byteLength >= Number(headers.get("Content-Length"))
	);
}
