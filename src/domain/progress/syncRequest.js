import { compareTimestamps, DAY_MS } from "../dates";

/** @import { QueuedEvent } from "../progressReducer" */

// A phone whose battery ran out can restart at its factory date, long before the account existed.
const MIN_CLOCK_RESET_MS = 300 * DAY_MS;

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
