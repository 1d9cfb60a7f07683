import { ignoreAppError } from "../../src/domain/appError";

/** @import { QueuedEvent } from "../../src/domain/progressReducer" */
/** @import { Services } from "../createServices" */
/** @import { UserStorage } from "./userStorage" */

const KEY_PREFIX = "event:";
const SEQUENCE_DIGITS = 10;
// Every event repeats the id, which only has to differ among one learner's queues.
const QUEUE_ID_LENGTH = 12;

/**
 * Loads the durable queue of unsynced events. Each event has its own key, so appending costs the
 * same at any length. There is no queue to write to unless the load succeeded.
 *
 * @param {{storage: UserStorage, crypto: Services["crypto"]}} dependencies
 */
export async function openEventQueue({ storage, crypto }) {
	const entriesByEventId = new Map();
	const stepEventIdsByLessonId = new Map();
	let queueId = crypto.createUuid().slice(-QUEUE_ID_LENGTH);
	let nextSequence = 0;

	function trackEvent(key, event) {
		entriesByEventId.set(event.id, { key, event });
		if (event.type === "lesson_step") stepEventIdsByLessonId.set(event.lessonId, event.id);
	}

	function createEntry(event, cursor) {
		const sequence = nextSequence;
		nextSequence += 1;
		const key = KEY_PREFIX + String(sequence).padStart(SEQUENCE_DIGITS, "0");
		return [key, { origin: { queueId, sequence, cursor }, ...event }];
	}

	async function removeEvents(eventIds) {
		const queuedIds = eventIds.filter((id) => entriesByEventId.has(id));
		await storage.removeValues(queuedIds.map((id) => entriesByEventId.get(id).key));
		queuedIds.forEach((id) => entriesByEventId.delete(id));
	}

	const storedEntries = await storage.readEntries(KEY_PREFIX);
	storedEntries.sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1));
	for (const [key, event] of storedEntries) {
		trackEvent(key, event);
		queueId = event.origin?.queueId ?? queueId;
		nextSequence = Number(key.slice(KEY_PREFIX.length)) + 1;
	}

	return {
		removeEvents,

		countEvents: () => entriesByEventId.size,

		/** @returns {QueuedEvent[]} Oldest first. */
		listEvents: () => Array.from(entriesByEventId.values(), ({ event }) => event),

		/**
		 * Stores all of `events` that are not queued yet, or none. It then drops each queued
		 * `lesson_step` that they supersede.
		 *
		 * @param {QueuedEvent[]} events
		 * @param {number} [cursor] The device's cursor.
		 */
		async appendEvents(events, cursor = 0) {
			const newEvents = events.filter(({ id }) => !entriesByEventId.has(id));
			const entries = newEvents.map((event) => createEntry(event, cursor));
			await storage.writeEntries(entries);

			const supersededIds = newEvents.map(({ lessonId }) => stepEventIdsByLessonId.get(lessonId));
			// A step that cannot be removed is harmless: the newer event wins on both sides.
			await removeEvents(supersededIds).catch(ignoreAppError);
			entries.forEach(([key, event]) => trackEvent(key, event));
		},
	};
}
