import { ignoreAppError } from "../../src/domain/appError";

/** @import { QueuedEvent } from "../../src/domain/progressReducer" */

const KEY_PREFIX = "event:";
const SEQUENCE_DIGITS = 10;

/**
 * Loads the durable queue of unsynced events. Each event has its own key, so appending costs the
 * same at any length. There is no queue to write to unless the load succeeded.
 */
export async function openEventQueue(storage) {
	const entriesByEventId = new Map();
	const stepEventIdsByLessonId = new Map();
	let nextSequence = 0;

	function trackEvent(key, event) {
		entriesByEventId.set(event.id, { key, event });
		if (event.type === "lesson_step") stepEventIdsByLessonId.set(event.lessonId, event.id);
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
		nextSequence = Number(key.slice(KEY_PREFIX.length)) + 1;
	}

	return {
		removeEvents,

		countEvents: () => entriesByEventId.size,

		/** @returns {QueuedEvent[]} Oldest first. */
		listEvents: () => Array.from(entriesByEventId.values(), ({ event }) => event),

		/**
		 * Stores `event`, then drops the lesson's queued `lesson_step`, which it supersedes.
		 *
		 * @param {QueuedEvent} event
		 */
		async appendEvent(event) {
			const key = KEY_PREFIX + String(nextSequence).padStart(SEQUENCE_DIGITS, "0");
			nextSequence += 1;
			await storage.writeValue(key, event);

			const supersededId = stepEventIdsByLessonId.get(event.lessonId);
			// A step that cannot be removed is harmless: the newer event wins on both sides.
			if (supersededId) await removeEvents([supersededId]).catch(ignoreAppError);
			trackEvent(key, event);
		},
	};
}
