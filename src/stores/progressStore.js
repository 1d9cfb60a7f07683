import { createStore } from "zustand/vanilla";
import { openEventQueue } from "../../services/storage/eventQueue";
import { readSnapshot, writeSnapshot } from "../../services/storage/snapshotFile";
import { applyEvent } from "../domain/progressReducer";
import { createProgress, mergeChanges } from "../domain/progressState";
import { createMutex } from "./mutex";

// Below the server's limit of 500, so that a batch fits the timeout on a slow connection.
const SYNC_BATCH_SIZE = 200;
// These occur in the middle of a lesson or a review, whose end requests the sync.
const DEFERRED_EVENT_TYPES = ["lesson_step", "card_reviewed"];

/** Loads the store whose `progress` is the server's snapshot with the queued events applied. */
export async function openProgressStore({
	storage,
	api,
	clock,
	crypto,
	user,
	saveToken,
	requestSync,
}) {
	const queue = await openEventQueue(storage);
	let snapshot = await readSnapshot(storage, user);
	const runWrite = createMutex();
	const runSync = createMutex();

	function listPendingEvents() {
		const acknowledgedIds = new Set(snapshot.acknowledgedEventIds);
		return queue.listEvents().filter(({ id }) => !acknowledgedIds.has(id));
	}

	function replayEvents() {
		const events = listPendingEvents();
		return { progress: events.reduce(applyEvent, snapshot.progress), pendingCount: events.length };
	}

	function sendEvents(queuedEvents) {
		const now = clock.now();
		return api.sync.sendEvents({
			sentAt: now.toISOString(),
			localDate: clock.getLocalDate(now),
			cursor: snapshot.cursor,
			events: queuedEvents.map(({ cardItemIds, ...event }) => event),
		});
	}

	return createStore((set, get) => {
		/**
		 * Stores one page of changes. Until the last page the batch stays queued and the old user is
		 * kept: replaying the batch then adds its points once, and its other effects are idempotent.
		 */
		async function commitPage(page, batch) {
			const known = snapshot.progress;
			const isUnchanged =
				batch.length === 0 &&
				page.cursor === snapshot.cursor &&
				JSON.stringify(page.user) === JSON.stringify(known.user);
			if (isUnchanged) return;

			const changes = page.hasMore ? { ...page, user: known.user } : page;
			const nextSnapshot = {
				cursor: page.cursor,
				progress: mergeChanges(page.isReset ? createProgress(known.user) : known, changes),
				acknowledgedEventIds: page.hasMore ? [] : batch.map(({ id }) => id),
			};
			await writeSnapshot(storage, nextSnapshot);
			snapshot = nextSnapshot;
			set(replayEvents());
			await queue.removeEvents(snapshot.acknowledgedEventIds);
		}

		async function syncBatch() {
			// Completes a removal that a crash or a storage failure interrupted.
			await queue.removeEvents(snapshot.acknowledgedEventIds);
			const batch = queue.listEvents().slice(0, SYNC_BATCH_SIZE);
			const firstPage = await sendEvents(batch);
			if (firstPage.token) await saveToken(firstPage.token);

			let page = firstPage;
			await runWrite(() => commitPage(firstPage, batch));
			while (page.hasMore) {
				const nextPage = await sendEvents([]);
				await runWrite(() => commitPage(nextPage, batch));
				page = nextPage;
			}
			set({ rejectedCount: get().rejectedCount + firstPage.rejectedEvents.length });
			return batch.length;
		}

		return {
			...replayEvents(),
			/** The events that the server has refused since the learner was last told. */
			rejectedCount: 0,

			/**
			 * The only way in which progress is written. Resolves once the event is durable.
			 *
			 * @param {import("../../services/api/schema").SyncEvent["type"]} type
			 */
			recordEvent(type, fields) {
				const now = clock.now();
				const occurrence = { occurredAt: now.toISOString(), localDate: clock.getLocalDate(now) };
				const event = { id: crypto.createUuid(), type, ...occurrence, ...fields };
				return runWrite(async () => {
					await queue.appendEvent(event);
					set({ progress: applyEvent(get().progress, event), pendingCount: queue.countEvents() });
					if (!DEFERRED_EVENT_TYPES.includes(type)) requestSync();
				});
			},

			/** Asks background sync to run `sync`, with retries. */
			requestSync,

			clearRejections: () => set({ rejectedCount: 0 }),

			/** Sends the whole queue and fetches the server's changes. */
			sync: () =>
				runSync(async () => {
					let sentCount;
					do sentCount = await syncBatch();
					while (sentCount === SYNC_BATCH_SIZE);
				}),
		};
	});
}
