import { createProgress, mergeChanges } from "../domain/progressState";

/** @import { RejectedEvent, SyncResponse } from "../../services/api/schema" */
/** @import { QueuedEvent } from "../domain/progressReducer" */
/** @typedef {{cursor?: number, progress: import("../domain/progressState").Progress}} ServerState */

/**
 * Creates the function that sends a batch and merges every page of the answer into `start`. The
 * pages before a failure stay in memory, and the next call continues after them.
 *
 * @param {(events: QueuedEvent[], cursor?: number) => Promise<SyncResponse>} sendEvents
 * @returns {(batch: QueuedEvent[], start: ServerState) =>
 *   Promise<ServerState & {isFullCopy: boolean, isReset: boolean, rejectedEvents: RejectedEvent[]}>}
 */
export function createChangeFetcher(sendEvents) {
	let partialState = null;

	async function fetchPage(events) {
		const { cursor, progress, isFullCopy, isReset } = partialState;
		const page = await sendEvents(events, cursor);
		partialState = {
			cursor: page.cursor,
			progress: mergeChanges(page.isReset ? createProgress(page.user) : progress, page),
			isFullCopy: page.isReset ?? isFullCopy,
			isReset: page.isReset ?? isReset,
		};
		return page;
	}

	return async function fetchChanges(batch, { cursor, progress }) {
		partialState ??= { cursor, progress, isFullCopy: cursor === undefined, isReset: false };
		let page = await fetchPage(batch);
		const { rejectedEvents } = page;
		while (page.hasMore) page = await fetchPage([]);

		const result = { ...partialState, rejectedEvents };
		partialState = null;
		return result;
	};
}
