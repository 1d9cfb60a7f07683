import { randomUUID } from "node:crypto";
import { ignoreAppError } from "../../src/domain/appError";
import { DAY_MS, HOUR_MS, toLocalDate } from "../../src/domain/dates";
import { NEW_RUN } from "../../src/domain/lessonRun";
import { computeStreak } from "../../src/domain/streak";
import { createLearner } from "../support/fakeDevice";
import { openStores, recordFinishedLesson, recordReview } from "../support/storeDriver";
import { setUpServer } from "../support/testServer";
import {
	loseResponse,
	refuseConnection,
	replyWithPortalPage,
	replyWithRedirect,
} from "../support/transports";

const server = setUpServer();
const LESSON_ID = "en-a1-lesson-1";

const getProgress = (stores) => stores.progress.getState().progress;
const syncProgress = (stores) => stores.progress.getState().sync();
const recordStep = (stores, stepIndex) =>
	stores.progress
		.getState()
		.recordEvent("lesson_step", { ...NEW_RUN, lessonId: LESSON_ID, stepIndex });

async function openLearner(settings) {
	const learner = await createLearner(server, settings);
	return { ...learner, stores: await openStores(learner.device) };
}

/** Finishes a lesson at each of `timestamps`, syncs, and returns the streak on both sides. */
async function computeStreaksAfter(timestamps, syncTimestamp) {
	await server.setClock(timestamps[0]);
	const { stores } = await openLearner();
	for (const timestamp of timestamps) {
		await server.setClock(timestamp);
		await recordFinishedLesson(stores, LESSON_ID);
	}
	await server.setClock(syncTimestamp);
	const deviceStreak = computeStreak(getProgress(stores).studyDates, toLocalDate(server.getNow()));
	await syncProgress(stores);
	return { deviceStreak, serverStreak: getProgress(stores).user.streakDays };
}

describe("streak", () => {
	it("counts Istanbul's dates for lessons that were finished offline", async () => {
		global.setTimeZone("Europe/Istanbul");
		const timestamps = [
			"2027-01-07T02:00+03:00",
			"2027-01-08T22:00+03:00",
			"2027-01-09T02:00+03:00",
		];
		expect(await computeStreaksAfter(timestamps, "2027-01-09T12:00+03:00")).toEqual({
			deviceStreak: 3,
			serverStreak: 3,
		});
	});

	it("counts Berlin's 25-hour day once", async () => {
		global.setTimeZone("Europe/Berlin");
		const earlierDays = [27, 28, 29, 30].map((day) => `2027-10-${day}T12:00+02:00`);
		const timestamps = [...earlierDays, "2027-10-31T00:10+02:00", "2027-10-31T23:50+01:00"];
		expect(await computeStreaksAfter(timestamps, "2027-10-31T23:55+01:00")).toEqual({
			deviceStreak: 5,
			serverStreak: 5,
		});
	});

	it("dates work by the server when the device's clock is a year behind", async () => {
		const { device, stores } = await openLearner();
		device.clockErrorMs = -365 * DAY_MS;
		await recordFinishedLesson(stores, LESSON_ID);
		await syncProgress(stores);
		expect([...getProgress(stores).studyDates]).toEqual([toLocalDate(server.getNow())]);
	});
});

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
		"keeps the queue, the session and the plan when a captive portal sends %s",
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
			rejectedCount: 1,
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

describe("with 5,000 cards", () => {
	async function addPhraseCards(account) {
		for (let batchIndex = 0; batchIndex < 10; batchIndex += 1) {
			const phrase = {
				type: "phrase_saved",
				studyLang: "en",
				textTarget: "Mind the step",
				explanation: "Basamağa dikkat",
			};
			await account.sendEvents(
				Array.from({ length: 500 }, () => ({ ...phrase, phraseId: `phrase-${randomUUID()}` })),
			);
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
		}

		const { pendingCount, progress } = (await openStores(device)).progress.getState();
		expect(pendingCount).toBe(210 * 22);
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
});
