import { strToU8 } from "fflate";
import { createStore } from "zustand/vanilla";
import { createCardContentCache } from "../../services/storage/cardContentCache";
import { openEventQueue } from "../../services/storage/eventQueue";
import { readSnapshot, SNAPSHOT_VERSION, writeSnapshot } from "../../services/storage/snapshotFile";
import { AppError } from "../domain/appError";
import { listLostEvents } from "../domain/progress/lostEvents";
import { exceedsPhraseLimit, MAX_PHRASE_COUNT } from "../domain/progress/phraseEvents";
import { buildSyncRequest, takeBatch } from "../domain/progress/syncRequest";
import { updateUser } from "../domain/progress/userEvents";
import { applyEvent } from "../domain/progressReducer";
import { createProgress } from "../domain/progressState";
import { createChangeFetcher } from "./changeFetcher";
import { createMutex } from "./mutex";

/** @import { QueuedEvent } from "../domain/progressReducer" */
/** @import { StoreDependencies } from "./dependencies" */

// These occur in the middle of a lesson, a review or a practice round, whose end requests the sync.
const DEFERRED_EVENT_TYPES = [
	"lesson_step",
	"card_reviewed",
	"card_review_undone",
	"practice_answered",
];

/**
 * Loads the store whose `progress` is the server's snapshot with the queued events applied.
 *
 * @param {StoreDependencies} dependencies
 */
export async function openProgressStore(dependencies) {
	const { storage, lessonFiles, api, clock, crypto, user, saveToken, requestSync } = dependencies;
	const queue = await openEventQueue({ storage, crypto });
	let snapshot = await readSnapshot(storage, user);
	const { loadContents, addContents } = createCardContentCache(lessonFiles);
	await loadContents(queue.listEvents());
	const fetchChanges = createChangeFetcher(sendEvents);
	const runWrite = createMutex();
	const runSync = createMutex();

	function readClock() {
		const now = clock.now();
		return { occurredAt: clock.getLocalTimestamp(now), localDate: clock.getLocalDate(now) };
	}

	function applyEvents(progress, events) {
		return events.map(addContents).reduce(applyEvent, progress);
	}

	function listPendingEvents() {
		const acknowledgedIds = new Set(snapshot.acknowledgedEventIds);
		return queue.listEvents().filter(({ id }) => !acknowledgedIds.has(id));
	}

	function deriveState() {
		const events = listPendingEvents();
		return {
			progress: applyEvents(snapshot.progress, events),
			pendingCount: events.length,
			/** False while the account has progress that this device has not received yet. */
			isLoaded: snapshot.cursor !== undefined || user.points === 0,
		};
	}

	async function saveSnapshot(changes) {
		await writeSnapshot(storage, { ...snapshot, ...changes });
		snapshot = { ...snapshot, ...changes };
		store.setState(deriveState());
	}

	function recordEvents(fieldsList) {
		const now = readClock();
		const events = fieldsList.map((fields) => ({ id: crypto.createUuid(), ...now, ...fields }));
		return runWrite(async () => {
			await loadContents(events);
			const previous = store.getState().progress;
			const progress = applyEvents(previous, events);
			if (exceedsPhraseLimit(previous, progress)) {
				throw new AppError("phrase_limit_reached", `the limit is ${MAX_PHRASE_COUNT} phrases`);
			}
			await queue.appendEvents(events, snapshot.cursor);
			store.setState({ progress, pendingCount: queue.countEvents() });
			if (events.some(({ type }) => !DEFERRED_EVENT_TYPES.includes(type))) requestSync();
			return events;
		});
	}

	async function sendEvents(events, cursor) {
		const page = await api.sync.sendEvents(
			buildSyncRequest(events, { cursor, now: readClock(), user }),
		);
		if (page.token) await saveToken(page.token);
		return page;
	}

	async function queueLostEvents(restoredProgress) {
		const events = [];
		for (const event of listLostEvents(snapshot.progress, restoredProgress, clock.getLocalDate)) {
			// With its hash as the id, the event counts once although every device may send it.
			const id = await crypto.computeSha256(strToU8(JSON.stringify(event)));
			// It is older than the queued events, so it must not follow them in their sequence.
			const origin = { queueId: crypto.createUuid(), sequence: 0, cursor: snapshot.cursor };
			events.push({ ...event, id, origin });
		}
		await loadContents(events);
		await queue.appendEvents(events);
	}

	async function commitChanges({ cursor, progress, isFullCopy, isReset }, acknowledgedEventIds) {
		const version = isFullCopy ? SNAPSHOT_VERSION : snapshot.version;
		const isUnchanged =
			acknowledgedEventIds.length === 0 &&
			cursor === snapshot.cursor &&
			version === snapshot.version &&
			JSON.stringify(progress.user) === JSON.stringify(snapshot.progress.user);
		if (isUnchanged) return;

		if (isReset) await queueLostEvents(progress);
		await saveSnapshot({ version, cursor, progress, acknowledgedEventIds });
	}

	/** Sends each queued event once. Resolves to whether the server was restored from a backup. */
	async function sendQueue() {
		const keptIds = new Set();
		const isSettled = ({ id }) => !keptIds.has(id);
		let wasReset = false;
		let hasMore = true;
		while (hasMore) {
			const unsentEvents = queue.listEvents().filter(isSettled);
			const batch = takeBatch(unsentEvents);
			const { rejectedEvents, ...changes } = await fetchChanges(batch, snapshot);
			wasReset ||= changes.isReset;
			// A later server may know the event's type, and a restored one gets the lost rows first.
			for (const { id, field } of rejectedEvents) if (field === "type" || wasReset) keptIds.add(id);

			const settledIds = batch.filter(isSettled).map(({ id }) => id);
			await runWrite(async () => {
				await commitChanges(changes, settledIds);
				rejectedEvents.filter(isSettled).forEach(addRejection);
				await queue.removeEvents(settledIds);
			});
			hasMore = batch.length < unsentEvents.length || changes.isReset;
		}
		return wasReset;
	}

	function addRejection({ code }) {
		store.setState(({ rejectionCodes }) => ({ rejectionCodes: [...rejectionCodes, code] }));
	}

	async function syncQueue() {
		// Completes a removal that a crash or a storage failure interrupted.
		await queue.removeEvents(snapshot.acknowledgedEventIds);
		const wasReset = await sendQueue();
		if (wasReset) await sendQueue();

		if (snapshot.version === SNAPSHOT_VERSION) return;
		const fullCopy = await fetchChanges([], { progress: createProgress(user) });
		await runWrite(() => commitChanges(fullCopy, []));
	}

	const store = createStore((set) => ({
		...deriveState(),
		/** The code of each event that the server has refused since the learner was last told. */
		rejectionCodes: [],

		/**
		 * The only way in which progress is written. It stores all events or none, and resolves to
		 * them once they are durable.
		 *
		 * @type {(fieldsList: Partial<QueuedEvent>[]) => Promise<QueuedEvent[]>}
		 */
		recordEvents,

		/** @type {(type: QueuedEvent["type"], fields: Partial<QueuedEvent>) => Promise<QueuedEvent>} */
		recordEvent: async (type, fields) => (await recordEvents([{ type, ...fields }]))[0],

		/** Stores the level that a test result announces, without waiting for a sync. */
		receiveLevel: ({ studyLang, level, placementRetryAt }) =>
			runWrite(() => {
				const known = snapshot.progress.user;
				const changedUser = updateUser(known, {
					levels: { ...known.levels, [studyLang]: level },
					placementRetryAt: {
						...known.placementRetryAt,
						...(placementRetryAt && { [studyLang]: placementRetryAt }),
					},
				});
				return saveSnapshot({ progress: { ...snapshot.progress, user: changedUser } });
			}),

		/** Asks background sync to run `sync`, with retries. */
		requestSync,

		clearRejections: () => set({ rejectionCodes: [] }),

		/** Sends the whole queue and fetches the server's changes. */
		sync: () => runSync(syncQueue),
	}));
	return store;
}
