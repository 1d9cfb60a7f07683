import { ignoreAppError } from "../../src/domain/appError";
import { listMediaUrls } from "../../src/domain/lessonItems";
import { selectIsOnline } from "../../src/stores/connectionStore";
import { createLearner } from "../support/fakeDevice";
import { listLessonIds } from "../support/serverClient";
import { openStores, recordFinishedLesson } from "../support/storeDriver";
import { setUpServer } from "../support/testServer";
import { refuseConnection, replyWithPortalPage, routeRequests } from "../support/transports";

const server = setUpServer();
const LESSON_IDS = listLessonIds("en-restaurant", 3);
const [LESSON_ID] = LESSON_IDS;

async function openLearner() {
	const { device } = await createLearner(server);
	const stores = await openStores(device);
	await stores.catalog.getState().refresh();
	device.requestedPaths = [];
	return { device, stores };
}

async function downloadLessons({ downloads }, lessonIds) {
	await downloads.getState().enqueue(lessonIds);
	await downloads.getState().processQueue().catch(ignoreAppError);
}

/** Makes the catalog announce a new version of the first lesson. */
function announceUpdate({ catalog }, packBytes) {
	catalog.setState({
		catalogs: { en: { courses: [{ lessons: [{ id: LESSON_ID, version: "new", packBytes }] }] } },
	});
}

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

const listInstalledIds = ({ lessons }) => Object.keys(lessons.getState().index);

it("stores nothing of a captive portal's reply and keeps the lesson queued", async () => {
	const { device, stores } = await openLearner();
	const expectedPaths = [...device.fileContents.keys()];
	device.transport = replyWithPortalPage;
	await downloadLessons(stores, [LESSON_ID]);
	expect([...device.fileContents.keys()]).toEqual(expectedPaths);
	expect(stores.downloads.getState().queuedIds).toEqual([LESSON_ID]);
});

it("refuses a corrupt pack and keeps the installed lessons", async () => {
	const { device, stores } = await openLearner();
	device.transport = routeRequests(LESSON_IDS[1], corruptBody);
	await downloadLessons(stores, LESSON_IDS);
	expect(stores.downloads.getState().error.code).toBe("corrupt_download");
	expect(listInstalledIds(stores)).toEqual([LESSON_ID]);
});

it("refuses a clip that does not match its digest", async () => {
	const { device, stores } = await openLearner();
	const { api, media } = stores.session.getState().learner;
	const [{ audioUrl }] = (await api.catalog.getLesson(LESSON_ID)).items;
	device.transport = corruptBody;
	await expect(media.fetchUri(audioUrl)).rejects.toMatchObject({ code: "corrupt_download" });
});

it("fetches only the remaining packs after a dropped connection and a restart", async () => {
	const { device, stores } = await openLearner();
	device.transport = routeRequests(LESSON_IDS[2], refuseConnection);
	await downloadLessons(stores, LESSON_IDS);

	Object.assign(device, { transport: fetch, requestedPaths: [] });
	await (await openStores(device)).downloads.getState().processQueue();
	expect(device.requestedPaths).toEqual([`/lessons/${LESSON_IDS[2]}/pack`]);
});

it("skips a lesson that the plan does not cover", async () => {
	const { stores } = await openLearner();
	await downloadLessons(stores, ["en-restaurant-lesson-4", LESSON_ID]);
	expect(listInstalledIds(stores)).toEqual([LESSON_ID]);
});

it("opens an installed lesson without a request", async () => {
	const { device, stores } = await openLearner();
	await downloadLessons(stores, [LESSON_ID]);
	device.requestedPaths = [];
	await stores.lessons.getState().openLesson(LESSON_ID);
	expect(device.requestedPaths).toEqual([]);
});

it("updates a changed lesson without fetching its unchanged media", async () => {
	const { device, stores } = await openLearner();
	await downloadLessons(stores, [LESSON_ID]);
	announceUpdate(stores, 100_000);
	device.requestedPaths = [];
	await stores.downloads.getState().enqueueSmallUpdates();
	await stores.downloads.getState().processQueue();
	expect(device.requestedPaths).toEqual([`/lessons/${LESSON_ID}`]);
});

it("does not queue more than 1 MB of updates unasked", async () => {
	const { stores } = await openLearner();
	await downloadLessons(stores, [LESSON_ID]);
	announceUpdate(stores, 1_000_001);
	await stores.downloads.getState().enqueueSmallUpdates();
	expect(stores.downloads.getState().queuedIds).toEqual([]);
});

it("keeps a finished lesson playable offline after its download is removed", async () => {
	const { device, stores } = await openLearner();
	await downloadLessons(stores, [LESSON_ID]);
	await recordFinishedLesson(stores, LESSON_ID);
	await stores.lessons.getState().removeLessons([LESSON_ID]);
	device.setConnected(false);
	expect((await stores.lessons.getState().openLesson(LESSON_ID)).id).toBe(LESSON_ID);
});

it("resumes by itself after a body that ends early without an error", async () => {
	const { device, stores } = await openLearner();
	device.transport = truncateBody;
	await downloadLessons(stores, [LESSON_ID]);
	device.transport = fetch;
	await stores.downloads.getState().processQueue();
	expect(listInstalledIds(stores)).toEqual([LESSON_ID]);
});

it("downloads a free lesson of a position whose choice is still queued", async () => {
	const { stores } = await openLearner();
	await stores.progress
		.getState()
		.recordEvent("settings_changed", { settings: { position: "bar" } });
	await downloadLessons(stores, ["en-bar-lesson-1"]);
	expect(listInstalledIds(stores)).toEqual(["en-bar-lesson-1"]);
});

it("stays online when only media is blocked", async () => {
	const { device, stores } = await openLearner();
	device.transport = replyWithPortalPage;
	await stores.session.getState().learner.media.fetchUri("/media/0.mp3").catch(ignoreAppError);
	expect(selectIsOnline(stores.connection.getState())).toBe(true);
});

it("does not list a lesson that was removed while its media was arriving", async () => {
	const { stores } = await openLearner();
	const lesson = await stores.lessons.getState().openLesson(LESSON_ID);
	await stores.lessons.getState().removeLessons([LESSON_ID]);
	await stores.session.getState().learner.media.fetchAll(listMediaUrls(lesson));
	await downloadLessons(stores, [LESSON_IDS[1]]);
	expect(listInstalledIds(stores)).toEqual([LESSON_IDS[1]]);
});

it("does not bring back a removed download when its lesson changes", async () => {
	const { stores } = await openLearner();
	await downloadLessons(stores, [LESSON_ID]);
	await recordFinishedLesson(stores, LESSON_ID);
	await stores.lessons.getState().removeLessons([LESSON_ID]);
	announceUpdate(stores, 100_000);
	await stores.downloads.getState().enqueueSmallUpdates();
	expect(stores.downloads.getState().queuedIds).toEqual([]);
});

it("keeps the text of a removed lesson that has a favorite", async () => {
	const { stores } = await openLearner();
	await downloadLessons(stores, [LESSON_ID]);
	await stores.progress
		.getState()
		.recordEvent("favorite_changed", { itemId: `${LESSON_ID}.w1`, isFavorite: true });
	await stores.lessons.getState().removeLessons([LESSON_ID]);
	expect(await stores.lessons.getState().readLesson(LESSON_ID)).toMatchObject({ id: LESSON_ID });
});

it("completes an opened lesson whose media failed at first", async () => {
	const { device, stores } = await openLearner();
	device.transport = routeRequests("/media/", refuseConnection);
	await stores.lessons.getState().openLesson(LESSON_ID);
	await expect(stores.lessons.getState().fetchMissingMedia()).rejects.toThrow();

	device.transport = fetch;
	await stores.lessons.getState().fetchMissingMedia();
	expect(listInstalledIds(stores)).toEqual([LESSON_ID]);
});

it("downloads a pack that was queued after a failing update", async () => {
	const { device, stores } = await openLearner();
	await downloadLessons(stores, [LESSON_ID]);
	device.transport = routeRequests(LESSON_ID, refuseConnection);
	announceUpdate(stores, 100_000);
	await stores.downloads.getState().enqueueSmallUpdates();
	await downloadLessons(stores, [LESSON_IDS[1]]);
	expect(listInstalledIds(stores)).toContain(LESSON_IDS[1]);
});
