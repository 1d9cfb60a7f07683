import { gunzipSync, gzipSync } from "node:zlib";
import { ignoreAppError } from "../../src/domain/appError";
import { HOUR_MS } from "../../src/domain/dates";
import { NEW_RUN } from "../../src/domain/lessonRun";
import { createLearner } from "../support/fakeDevice";
import { addPhone, buildPhraseEvent, LESSON_ID } from "../support/progressDriver";
import { openStores, recordFinishedLesson, recordReview } from "../support/storeDriver";
import { setUpServer } from "../support/testServer";
import {
	loseResponse,
	refuseConnection,
	replyWithPortalPage,
	replyWithRedirect,
} from "../support/transports";

const server = setUpServer();

const getProgress = (stores) => stores.progress.getState().progress;
const syncProgress = (stores) => stores.progress.getState().sync();
const recordStep = (stores, stepIndex) =>
	stores.progress
		.getState()
		.recordEvent("lesson_step", { ...NEW_RUN, lessonId: LESSON_ID, stepIndex });

const buildPhraseEvents = (length) =>
	Array.from({ length }, () => buildPhraseEvent("Mind the step"));

async function openLearner(settings) {
	const learner = await createLearner(server, settings);
	return { ...learner, stores: await openStores(learner.device) };
}

describe("sync", () => {
	it("keeps a lesson done when another phone saves a later step of it", async () => {
		const { account, stores } = await openLearner();
		await account.finishLessons([LESSON_ID]);
		await server.advanceClock(HOUR_MS);
		await recordStep(stores, 2);
		await syncProgress(stores);
		expect(getProgress(stores).lessons.get(LESSON_ID).status).toBe("done");
	});

	it("awards 90 points once when the response is lost 3 times", async () => {
		const { device, stores } = await openLearner();
		await recordFinishedLesson(stores, LESSON_ID);
		device.transport = loseResponse;
		for (let tryIndex = 0; tryIndex < 3; tryIndex += 1)
			await syncProgress(stores).catch(ignoreAppError);
		device.transport = fetch;
		await syncProgress(stores);
		expect(getProgress(stores).user.points).toBe(90);
	});

	it.each([
		["a page", replyWithPortalPage],
		["a redirect", replyWithRedirect],
	])(
		"keeps the queue, the session and the entitlement when a captive portal sends %s",
		async (_, transport) => {
			const { device, stores } = await openLearner({ tier: "gold" });
			await stores.entitlement.getState().refresh();
			await recordFinishedLesson(stores, LESSON_ID);
			device.transport = transport;
			await Promise.allSettled([syncProgress(stores), stores.entitlement.getState().refresh()]);

			const { progress, entitlement } = await openStores(device);
			expect(progress.getState().pendingCount).toBe(1);
			expect(entitlement.getState().cached.entitlement.tier).toBe("gold");
		},
	);

	it("counts points once after a crash between the snapshot and the queue's removal", async () => {
		const { device, stores } = await openLearner();
		await recordFinishedLesson(stores, LESSON_ID);
		jest.spyOn(device.services.keyValue, "multiRemove").mockRejectedValueOnce(new Error("killed"));
		await syncProgress(stores).catch(ignoreAppError);
		expect(getProgress(await openStores(device)).user.points).toBe(90);
	});

	it("keeps the queue when the snapshot cannot be written", async () => {
		const { device, stores } = await openLearner();
		await recordFinishedLesson(stores, LESSON_ID);
		jest.spyOn(device.services.files, "write").mockRejectedValueOnce(new Error("ENOSPC"));
		await expect(syncProgress(stores)).rejects.toMatchObject({ code: "storage_failed" });
		expect(getProgress(await openStores(device)).user.points).toBe(90);
	});

	it("keeps an event that is recorded while a sync is in flight", async () => {
		const { device, stores } = await openLearner();
		await recordFinishedLesson(stores, LESSON_ID);
		device.transport = async (request) => {
			await recordFinishedLesson(stores, "en-a1-lesson-2");
			return fetch(request);
		};
		await syncProgress(stores);
		expect(stores.progress.getState()).toMatchObject({
			pendingCount: 1,
			progress: { user: { points: 180 } },
		});
	});

	it("drops a rejected event and applies the others", async () => {
		const { stores } = await openLearner();
		await recordFinishedLesson(stores, "en-a1-unknown");
		await recordFinishedLesson(stores, LESSON_ID);
		await syncProgress(stores);
		expect(stores.progress.getState()).toMatchObject({
			pendingCount: 0,
			rejectionCodes: ["not_found"],
			progress: { user: { points: 90 } },
		});
	});

	it("queues only the newest step of a lesson", async () => {
		const { device, stores } = await openLearner();
		for (const stepIndex of [1, 2, 3]) await recordStep(stores, stepIndex);
		expect((await openStores(device)).progress.getState().pendingCount).toBe(1);
	});

	it("downloads everything again when the snapshot file is damaged", async () => {
		const { device, stores } = await openLearner();
		await recordFinishedLesson(stores, LESSON_ID);
		await syncProgress(stores);
		for (const path of device.fileContents.keys()) device.fileContents.set(path, '{"cursor":');

		const reopened = await openStores(device);
		await syncProgress(reopened);
		expect(getProgress(reopened).cards.size).toBe(4);
	});

	it("keeps the queue and drops the snapshot on signing out", async () => {
		const { account, device, stores } = await openLearner();
		await recordFinishedLesson(stores, "en-a1-lesson-2");
		await syncProgress(stores);
		await recordFinishedLesson(stores, LESSON_ID);
		await stores.session.getState().signOut();

		device.session = await account.createSession();
		expect([...getProgress(await openStores(device)).lessons.keys()]).toEqual([LESSON_ID]);
	});

	it("shows another account on the same phone none of the queued work", async () => {
		const { device, stores } = await openLearner();
		await recordFinishedLesson(stores, LESSON_ID);
		device.session = await (await server.createAccount()).createSession();
		expect((await openStores(device)).progress.getState().pendingCount).toBe(0);
	});
});

describe("an event of a type that the server does not know", () => {
	const UNKNOWN_EVENT = { type: "badge_earned", answeredCount: 1 };

	/** Stands in for a later server, which takes the type for a finished review. */
	async function sendToLaterServer(request) {
		const body = gunzipSync(await request.arrayBuffer()).toString();
		return fetch(request, { body: gzipSync(body.replace("badge_earned", "review_finished")) });
	}

	it("stays queued until the server knows it", async () => {
		const phone = await addPhone(server, await server.createAccount());
		await phone.getState().recordEvents([UNKNOWN_EVENT]);
		await phone.syncProgress();
		expect(phone.getState()).toMatchObject({ pendingCount: 1, rejectionCodes: [] });

		phone.device.transport = sendToLaterServer;
		await phone.syncProgress();
		expect(phone.getState()).toMatchObject({ pendingCount: 0, progress: { user: { points: 20 } } });
	});

	it("does not block later events, even as a whole batch", async () => {
		const { account, stores } = await openLearner();
		await stores.progress.getState().recordEvents(Array(200).fill(UNKNOWN_EVENT));
		await recordFinishedLesson(stores, LESSON_ID);
		await syncProgress(stores);
		expect((await account.getState()).user.points).toBe(90);
	});
});

describe("recording many events", () => {
	it("stores and sends 2,000 phrases", async () => {
		const { account, device, stores } = await openLearner();
		await stores.progress.getState().recordEvents(buildPhraseEvents(2000));
		await syncProgress(await openStores(device));
		expect((await addPhone(server, account)).getProgress().phrases.size).toBe(2000);
	});

	it("sends 200 events that together exceed the server's body limit", async () => {
		const { stores } = await openLearner();
		const text = "ş".repeat(1500);
		const event = {
			type: "interview_answer_saved",
			lessonId: "en-interview-questions-about-yourself",
			answerText: text,
			blankValues: { story: text },
		};
		await stores.progress.getState().recordEvents(Array(200).fill(event));
		await syncProgress(stores);
		expect(stores.progress.getState()).toMatchObject({ pendingCount: 0, rejectionCodes: [] });
	});

	it("shows none of them when storage fails", async () => {
		const { device, stores } = await openLearner();
		jest.spyOn(device.services.keyValue, "multiSet").mockRejectedValueOnce(new Error("ENOSPC"));
		const recording = stores.progress.getState().recordEvents(buildPhraseEvents(2));
		await expect(recording).rejects.toMatchObject({ code: "storage_failed" });
		expect(getProgress(stores).phrases.size).toBe(0);
	});
});

describe("with 5,000 cards", () => {
	async function addPhraseCards(account) {
		for (let batchIndex = 0; batchIndex < 10; batchIndex += 1) {
			await account.sendEvents(buildPhraseEvents(500));
		}
	}

	it("loads 210 days of queued events within the storage limits", async () => {
		const { account, device, stores } = await openLearner();
		await addPhraseCards(account);
		await syncProgress(stores);
		const itemIds = [...getProgress(stores).cards.keys()];
		for (let dayIndex = 0; dayIndex < 210; dayIndex += 1) {
			await recordFinishedLesson(stores, LESSON_ID);
			await recordReview(stores, itemIds.splice(0, 20));
			const answers = itemIds
				.slice(0, 30)
				.map((itemId) => ({ type: "practice_answered", itemId, isCorrect: true }));
			await stores.progress.getState().recordEvents(answers);
		}

		const { pendingCount, progress } = (await openStores(device)).progress.getState();
		expect(pendingCount).toBe(210 * 52);
		expect(progress.cards.size).toBe(5004);
	});

	it("counts points once when the connection drops between two pages of changes", async () => {
		const { account, device, stores } = await openLearner();
		await addPhraseCards(account);
		await recordFinishedLesson(stores, LESSON_ID);
		device.transport = jest.fn(refuseConnection).mockImplementationOnce(fetch);
		await expect(syncProgress(stores)).rejects.toMatchObject({ code: "offline" });
		expect(getProgress(await openStores(device)).user.points).toBe(90);
	});

	it("continues after the last page that arrived", async () => {
		const { account, device, stores } = await openLearner();
		await addPhraseCards(account);
		device.transport = jest
			.fn(fetch)
			.mockImplementationOnce(fetch)
			.mockImplementationOnce(refuseConnection);
		await syncProgress(stores).catch(ignoreAppError);
		await syncProgress(stores);
		const uninterruptedPhone = await addPhone(server, account);
		expect(device.requestedPaths).toHaveLength(uninterruptedPhone.device.requestedPaths.length + 1);
	});

	it("refuses one more phrase, but not an edit", async () => {
		const { account, stores } = await openLearner();
		await addPhraseCards(account);
		await syncProgress(stores);
		const { recordEvents, progress } = stores.progress.getState();
		await expect(recordEvents(buildPhraseEvents(1))).rejects.toMatchObject({
			code: "phrase_limit_reached",
		});
		await recordEvents([buildPhraseEvent("Edited", progress.phrases.first().id)]);
		expect(stores.progress.getState().pendingCount).toBe(1);
	});
});
