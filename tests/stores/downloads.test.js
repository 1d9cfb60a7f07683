import { waitFor } from "@testing-library/react-native";
import { AppError, ignoreAppError } from "../../src/domain/appError";
import { listMediaUrls } from "../../src/domain/lessonItems";
import { selectIsOnline } from "../../src/stores/connectionStore";
import {
	downloadLessons,
	getQueueSummary,
	listInstalledIds,
	listMissingUrls,
	openLearnerWithCatalog,
	processQueue,
	replyWithNotFound,
	stallNextRequest,
} from "../support/downloadDriver";
import { listLessonIds } from "../support/serverClient";
import { openStores } from "../support/storeDriver";
import { setUpServer } from "../support/testServer";
import { refuseConnection, replyWithPortalPage, routeRequests } from "../support/transports";

const server = setUpServer();
const LESSON_IDS = listLessonIds("en-restaurant", 3);
const [LESSON_ID, SECOND_ID, THIRD_ID] = LESSON_IDS;
const PAID_ID = "en-restaurant-lesson-4";

const openLearner = (settings) => openLearnerWithCatalog(server, settings);

/** Creates a transport that passes each response body through `changeBytes`. */
function createBodyTransport(changeBytes) {
	return async (request) => {
		const response = await fetch(request);
		return new Response(changeBytes(new Uint8Array(await response.arrayBuffer())), {
			headers: response.headers,
		});
	};
}

const truncateBody = createBodyTransport((bytes) => bytes.slice(0, -1));
const corruptBody = createBodyTransport((bytes) => bytes.reverse());

describe("a pack", () => {
	it("brings all of a lesson's media in one request", async () => {
		const { device, stores } = await openLearner();
		await downloadLessons(stores, [LESSON_ID]);
		expect(device.requestedPaths).toEqual([`/lessons/${LESSON_ID}/pack`]);
		expect(await listMissingUrls(stores, LESSON_ID)).toEqual([]);
	});

	it("opens without a request after a restart", async () => {
		const { device, stores } = await openLearner();
		await downloadLessons(stores, [LESSON_ID]);
		device.requestedPaths = [];
		const restarted = await openStores(device);
		expect(listInstalledIds(restarted)).toEqual([LESSON_ID]);
		await restarted.lessons.getState().openLesson(LESSON_ID);
		await processQueue(restarted);
		expect(device.requestedPaths).toEqual([]);
	});

	it("is not read when the app starts", async () => {
		const { device, stores } = await openLearner();
		await downloadLessons(stores, [LESSON_ID]);
		const readText = jest.spyOn(device.services.files, "readText");
		await openStores(device);
		expect(readText).not.toHaveBeenCalledWith(expect.stringContaining(LESSON_ID));
	});

	it("is listed again after a restore that brought the files but not the index", async () => {
		const { device, stores } = await openLearner();
		await downloadLessons(stores, [LESSON_ID]);
		await stores.lessons.getState().openLesson(SECOND_ID);
		const { keyValue } = device.services;
		await keyValue.multiRemove(await keyValue.getAllKeys());
		const restored = await openStores(device);
		expect(restored.lessons.getState().index).toEqual(stores.lessons.getState().index);
	});

	it("stays queued after a captive portal's reply, of which nothing is stored", async () => {
		const { device, stores } = await openLearner();
		const expectedPaths = [...device.fileContents.keys()];
		device.transport = replyWithPortalPage;
		await downloadLessons(stores, [LESSON_ID]);
		expect([...device.fileContents.keys()]).toEqual(expectedPaths);
		expect(getQueueSummary(stores).pendingIds).toEqual([LESSON_ID]);
	});

	it("is refused and reported when it is corrupt, while the others are installed", async () => {
		const { device, stores } = await openLearner();
		device.transport = routeRequests(SECOND_ID, corruptBody);
		await downloadLessons(stores, LESSON_IDS);
		expect(getQueueSummary(stores)).toMatchObject({
			failedIds: [SECOND_ID],
			errorCode: "corrupt_download",
		});
		expect(listInstalledIds(stores)).toEqual([LESSON_ID, THIRD_ID]);
	});

	it("is retried after a body that ends early without an error", async () => {
		const { device, stores } = await openLearner();
		device.transport = truncateBody;
		await downloadLessons(stores, [LESSON_ID]);
		device.transport = fetch;
		await processQueue(stores);
		expect(listInstalledIds(stores)).toEqual([LESSON_ID]);
	});

	it("is reported when the subscription does not cover it", async () => {
		const { stores } = await openLearner();
		await downloadLessons(stores, [PAID_ID, LESSON_ID]);
		expect(getQueueSummary(stores)).toMatchObject({
			failedIds: [PAID_ID],
			errorCode: "plan_required",
		});
		expect(listInstalledIds(stores)).toEqual([LESSON_ID]);
	});

	it("is free for a position whose choice is still queued", async () => {
		const { stores } = await openLearner();
		await stores.progress
			.getState()
			.recordEvent("settings_changed", { settings: { position: "bar" } });
		await downloadLessons(stores, ["en-bar-lesson-1"]);
		expect(listInstalledIds(stores)).toEqual(["en-bar-lesson-1"]);
	});

	it("is replaced by the other files, and reported, when the server lacks a clip", async () => {
		const { account, device, stores } = await openLearner();
		const [missingUrl] = listMediaUrls(await account.getLesson(LESSON_ID));
		device.transport = (request) =>
			request.url.endsWith("/pack") || request.url.endsWith(missingUrl)
				? replyWithNotFound()
				: fetch(request);
		await downloadLessons(stores, [LESSON_ID]);
		expect(await listMissingUrls(stores, LESSON_ID)).toEqual([missingUrl]);
		expect(getQueueSummary(stores).failedIds).toEqual([LESSON_ID]);
		expect(listInstalledIds(stores)).toEqual([]);
	});
});

describe("an opened lesson", () => {
	it("is not marked as downloaded while its media fails", async () => {
		const { device, stores } = await openLearner();
		device.transport = routeRequests("/media/", refuseConnection);
		await stores.lessons.getState().openLesson(LESSON_ID);
		await processQueue(stores);
		expect(listInstalledIds(stores)).toEqual([]);
	});

	it("is completed after a restart that preceded its media", async () => {
		const { device, stores } = await openLearner();
		await stores.lessons.getState().openLesson(LESSON_ID);
		const restarted = await openStores(device);
		await processQueue(restarted);
		expect(listInstalledIds(restarted)).toEqual([LESSON_ID]);
		expect(await listMissingUrls(restarted, LESSON_ID)).toEqual([]);
	});

	it("gets its media before the queued packs", async () => {
		const { device, stores } = await openLearner();
		await stores.downloads.getState().enqueue([SECOND_ID]);
		await stores.lessons.getState().openLesson(LESSON_ID);
		await processQueue(stores);
		expect(device.requestedPaths.at(-1)).toBe(`/lessons/${SECOND_ID}/pack`);
	});

	it("is not downloaded a second time by its queued pack", async () => {
		const { device, stores } = await openLearner();
		await stores.downloads.getState().enqueue([LESSON_ID]);
		await stores.lessons.getState().openLesson(LESSON_ID);
		await processQueue(stores);
		expect(device.requestedPaths).not.toContain(`/lessons/${LESSON_ID}/pack`);
	});

	it("with a missing clip is reported, and does not block another lesson's media", async () => {
		const { device, stores } = await openLearner();
		await stores.lessons.getState().openLesson(SECOND_ID);
		const { items } = await stores.lessons.getState().openLesson(LESSON_ID);
		device.transport = routeRequests(items[1].audioUrl, replyWithNotFound);
		await processQueue(stores);
		expect(listInstalledIds(stores)).toEqual([SECOND_ID]);
		expect(getQueueSummary(stores).failedIds).toEqual([LESSON_ID]);
	});

	it("is no longer reported once its pack has brought the failed file", async () => {
		const { device, stores } = await openLearner();
		device.transport = routeRequests("/media/", replyWithNotFound);
		await stores.lessons.getState().openLesson(LESSON_ID);
		await processQueue(stores);
		await downloadLessons(stores, [LESSON_ID]);
		expect(getQueueSummary(stores).failedIds).toEqual([]);
	});

	it("does not delay packs on a network that blocks media files", async () => {
		const { device, stores } = await openLearner();
		device.transport = routeRequests("/media/", replyWithPortalPage);
		await stores.lessons.getState().openLesson(LESSON_ID);
		await processQueue(stores);
		await downloadLessons(stores, [SECOND_ID]);
		expect(listInstalledIds(stores)).toEqual([SECOND_ID]);
	});

	it("stops after four requests while the connection is down", async () => {
		const { device, stores } = await openLearner();
		await stores.lessons.getState().openLesson(LESSON_ID);
		Object.assign(device, { transport: refuseConnection, requestedPaths: [] });
		await processQueue(stores);
		expect(device.requestedPaths).toHaveLength(4);
	});
});

describe("a media file", () => {
	it("is refused when it does not match its digest", async () => {
		const { account, device, stores } = await openLearner();
		const { media } = stores.session.getState().learner;
		const [{ audioUrl }] = (await account.getLesson(LESSON_ID)).items;
		device.transport = corruptBody;
		await expect(media.fetchUri(audioUrl)).rejects.toMatchObject({ code: "corrupt_download" });
	});

	it("leaves the app online when it is blocked", async () => {
		const { device, stores } = await openLearner();
		device.transport = replyWithPortalPage;
		await stores.session.getState().learner.media.fetchUri("/media/0.mp3").catch(ignoreAppError);
		expect(selectIsOnline(stores.connection.getState())).toBe(true);
	});
});

describe("the queue", () => {
	it("fetches only the remaining packs after a dropped connection and a restart", async () => {
		const { device, stores } = await openLearner();
		device.transport = routeRequests(THIRD_ID, refuseConnection);
		await downloadLessons(stores, LESSON_IDS);

		Object.assign(device, { transport: fetch, requestedPaths: [] });
		await processQueue(await openStores(device));
		expect(device.requestedPaths).toEqual([`/lessons/${THIRD_ID}/pack`]);
	});

	it("continues the list of lesson ids that version 1.0 stored", async () => {
		const { device } = await openLearner();
		const key = `v1:${device.session.user.id}:downloads`;
		await device.services.keyValue.setItem(key, JSON.stringify(LESSON_IDS));
		const upgraded = await openStores(device);
		expect(getQueueSummary(upgraded).pendingBytes).toBeGreaterThan(0);
		await processQueue(upgraded);
		expect(listInstalledIds(upgraded)).toEqual(LESSON_IDS);
	});

	it("reports each installed pack before a failure, so that the backoff is reset", async () => {
		const { device, stores } = await openLearner();
		const { enqueue, processQueue } = stores.downloads.getState();
		const resetBackoff = jest.fn();
		device.transport = routeRequests(THIRD_ID, truncateBody);
		await enqueue(LESSON_IDS);
		await expect(processQueue(resetBackoff)).rejects.toMatchObject({ code: "offline" });
		expect(resetBackoff).toHaveBeenCalledTimes(2);
	});

	it("is waiting only between a transient failure and the next attempt", async () => {
		const { device, stores } = await openLearner();
		device.transport = refuseConnection;
		await downloadLessons(stores, [LESSON_ID]);
		expect(stores.downloads.getState().isWaiting).toBe(true);
		device.transport = fetch;
		await processQueue(stores);
		expect(stores.downloads.getState().isWaiting).toBe(false);
	});

	it("pauses at the first pack that the disk cannot hold", async () => {
		const { device, stores } = await openLearner();
		jest.spyOn(device.services.files, "write").mockRejectedValue(new Error("ENOSPC"));
		await downloadLessons(stores, LESSON_IDS);
		expect(stores.downloads.getState().error.code).toBe("storage_failed");
		expect(device.requestedPaths).toHaveLength(1);
	});

	it("runs a failed job again on retry", async () => {
		const { account, stores } = await openLearner();
		await downloadLessons(stores, [PAID_ID]);
		await account.grantSubscription("premium");
		await stores.downloads.getState().retry();
		await processQueue(stores);
		expect(listInstalledIds(stores)).toEqual([PAID_ID]);
	});

	it("runs a failed job again after a restart", async () => {
		const { account, device, stores } = await openLearner();
		await downloadLessons(stores, [PAID_ID]);
		await account.grantSubscription("premium");
		const restarted = await openStores(device);
		await processQueue(restarted);
		expect(listInstalledIds(restarted)).toEqual([PAID_ID]);
	});

	it("aborts a stalled pack on cancel, and continues with the next", async () => {
		const { device, stores } = await openLearner();
		const stalledRequest = stallNextRequest(device, LESSON_ID);
		const download = downloadLessons(stores, [LESSON_ID, SECOND_ID]);
		const { signal } = await stalledRequest;
		await stores.downloads.getState().cancel([LESSON_ID]);
		expect(signal.aborted).toBe(true);
		await download;
		expect(listInstalledIds(stores)).toEqual([SECOND_ID]);
	});

	it("requests no further media after a cancel", async () => {
		const { device, stores } = await openLearner();
		await stores.lessons.getState().openLesson(LESSON_ID);
		stallNextRequest(device, "/media/");
		const download = processQueue(stores);
		await waitFor(async () => expect(await listMissingUrls(stores, LESSON_ID)).toHaveLength(3));

		device.requestedPaths = [];
		await Promise.all([stores.downloads.getState().cancel([LESSON_ID]), download]);
		expect(device.requestedPaths).toEqual([]);
	});

	it("is retried every few seconds for as long as each attempt installs a pack", async () => {
		const { device, stores } = await openLearner();
		const { api, backgroundSync } = stores.session.getState().learner;
		const processQueue = jest.fn(async (onJobCompleted) => {
			onJobCompleted?.();
			throw new AppError("offline", "the next pack was cut");
		});
		stores.downloads.setState({ processQueue });
		device.transport = refuseConnection;
		jest.spyOn(api.liveUpdates, "subscribe").mockReturnValue(() => {});

		jest.useFakeTimers();
		const stopBackgroundSync = backgroundSync.start({ stores, connection: stores.connection });
		await jest.advanceTimersByTimeAsync(60_000);
		stopBackgroundSync();
		jest.useRealTimers();
		expect(processQueue.mock.calls.length).toBeGreaterThanOrEqual(13);
	});

	it("leaves the app online after a cancel", async () => {
		const { device, stores } = await openLearner();
		const stalledRequest = stallNextRequest(device, LESSON_ID);
		const download = downloadLessons(stores, [LESSON_ID]);
		await stalledRequest;
		await Promise.all([stores.downloads.getState().cancel([LESSON_ID]), download]);
		expect(selectIsOnline(stores.connection.getState())).toBe(true);
	});

	it("starts the progress of a second download at zero", async () => {
		const { stores } = await openLearner();
		await downloadLessons(stores, LESSON_IDS);
		await stores.downloads.getState().enqueue(["en-a1-lesson-1"]);
		expect(getQueueSummary(stores).completedBytes).toBe(0);
	});

	it("counts an installed pack in the progress of its own course only", async () => {
		const { device, stores } = await openLearner();
		device.transport = routeRequests(SECOND_ID, refuseConnection);
		await downloadLessons(stores, [LESSON_ID, SECOND_ID, "en-a1-lesson-1"]);
		expect(getQueueSummary(stores, LESSON_IDS).completedBytes).toBeGreaterThan(0);
		expect(getQueueSummary(stores, ["en-a1-lesson-1"]).completedBytes).toBe(0);
	});
});
