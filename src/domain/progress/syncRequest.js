import { compareTimestamps, DAY_MS } from "../dates";

/** @import { QueuedEvent } from "../progressReducer" */

// A phone whose battery ran out can restart at its factory date, long before the account existed.
const MIN_CLOCK_RESET_MS = 300 * DAY_MS;
// Below the server's limit of 500, so that a batch fits the timeout on a slow connection.
const MAX_BATCH_EVENT_COUNT = 200;
// A UTF-16 code unit takes at most 3 bytes, so this stays below the server's body limit of 1 MiB.
const MAX_BATCH_JSON_LENGTH = 300_000;

/**
 * Returns the oldest of `events` that fit into one request, and at least one.
 *
 * @param {QueuedEvent[]} events
 */
export function takeBatch(events) {
	const batch = [];
	let jsonLength = 0;
	for (const event of events.slice(0, MAX_BATCH_EVENT_COUNT)) {
		jsonLength += JSON.stringify(event).length;
		if (jsonLength > MAX_BATCH_JSON_LENGTH && batch.length > 0) break;
		batch.push(event);
	}
	return batch;
}

/**
 * Returns the body of POST /sync. The server corrects a clock that is still wrong or was ahead.
 * An event from a clock that was reset, and has been set since, is dated now.
 *
 * @param {QueuedEvent[]} events
 * @param {object} context
 * @param {number} [context.cursor]
 * @param {{occurredAt: string, localDate: string}} context.now
 * @param {import("../../../services/api/schema").User} context.user
 * @returns {import("../../../services/api/schema").SyncRequest}
 */
export function buildSyncRequest(events, { cursor, now, user }) {
	const hasResetClock = ({ occurredAt }) =>
		compareTimestamps(user.createdAt, occurredAt) > MIN_CLOCK_RESET_MS;
	return {
		sentAt: now.occurredAt,
		localDate: now.localDate,
		cursor,
		events: events.map(({ cardItemIds, previousCard, ...event }) =>
			hasResetClock(event) && !hasResetClock(now) ? { ...event, ...now } : event,
		),
	};
}
