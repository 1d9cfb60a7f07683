import { gzipSync, strToU8 } from "fflate";

/** @import { SendRequest } from "./httpClient" */

const SYNC_TIMEOUT_MS = 60_000;
const LIST_FIELDS = [
	"rejectedEvents",
	"lessonProgress",
	"reviewCards",
	"studyDates",
	"phrases",
	"favorites",
];

/**
 * Creates the call that exchanges queued events for the server's changes.
 *
 * @param {SendRequest} sendRequest
 */
export function createSyncService(sendRequest) {
	return {
		/**
		 * @param {import("./schema").SyncRequest} body
		 * @returns {Promise<import("./schema").SyncResponse>}
		 */
		async sendEvents(body) {
			const { data } = await sendRequest("POST", "/sync", {
				body,
				bodySerializer: (value) => gzipSync(strToU8(JSON.stringify(value))),
				headers: { "Content-Encoding": "gzip" },
				timeoutMs: SYNC_TIMEOUT_MS,
				isExpected: isSyncResponse,
			});
			return data;
		},
	};
}

// Events leave the queue only after a response that passes this check.
function isSyncResponse({ data }) {
	return (
		Number.isInteger(data?.cursor) &&
		typeof data.user?.id === "string" &&
		LIST_FIELDS.every((field) => Array.isArray(data[field]))
	);
}
