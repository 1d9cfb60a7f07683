import { listMediaUrls } from "../../src/domain/lessonItems";
import {
	downloadLessons,
	listInstalledIds,
	listMissingUrls,
	openLearnerWithCatalog,
	processQueue,
	stallNextRequest,
} from "../support/downloadDriver";
import { listLessonIds } from "../support/serverClient";
import { openStores, recordFinishedLesson } from "../support/storeDriver";
import { setUpServer } from "../support/testServer";

const server = setUpServer();
const LESSON_IDS = listLessonIds("en-restaurant", 3);
const [LESSON_ID, SECOND_ID] = LESSON_IDS;
const PHRASEBOOK_ID = "en-phrasebook-common";

async function openLearnerWithDownload() {
	const learner = await openLearnerWithCatalog(server);
	await downloadLessons(learner.stores, [LESSON_ID]);
	return learner;
}

/** Gives the learner the cards of the second lesson, with their media but without the lesson. */
async function downloadCardMedia({ account, stores }) {
	await account.finishLessons([SECOND_ID]);
	await stores.progress.getState().sync();
	await stores.downloads
		.getState()
		.enqueueJobs([{ lessonId: SECOND_ID, kind: "cards", byteCount: 1 }]);
	await processQueue(stores);
}

const removeLessons = ({ downloads }, lessonIds) => downloads.getState().removeLessons(lessonIds);
const listClips = ({ fileContents }) =>
	[...fileContents].filter(([path]) => path.endsWith(".mp3")).map(([, bytes]) => bytes);

it("deletes the text and the media of an unfinished lesson", async () => {
	const { device, stores } = await openLearnerWithDownload();
	await removeLessons(stores, [LESSON_ID]);
	expect(stores.lessons.getState().index).toEqual({});
	expect(await stores.lessons.getState().readLesson(LESSON_ID)).toBeNull();
	expect(listClips(device)).toEqual([]);
});

it("keeps the files that another downloaded lesson shares", async () => {
	const { stores } = await openLearnerWithDownload();
	await downloadLessons(stores, [SECOND_ID]);
	await removeLessons(stores, [LESSON_ID]);
	expect(await listMissingUrls(stores, SECOND_ID)).toEqual([]);
});

it("completes an opened lesson whose media was arriving during a removal", async () => {
	const { account, device, stores } = await openLearnerWithDownload();
	const { items } = await account.getLesson(SECOND_ID);
	const stalledRequest = stallNextRequest(device, items[1].audioUrl);
	await stores.lessons.getState().openLesson(SECOND_ID);
	const download = processQueue(stores);
	await stalledRequest;
	device.requestedPaths = [];

	await Promise.all([removeLessons(stores, [LESSON_ID]), download]);
	expect(listInstalledIds(stores)).toEqual([SECOND_ID]);
	expect(await listMissingUrls(stores, SECOND_ID)).toEqual([]);
	expect(device.requestedPaths).toEqual([items[1].audioUrl]);
});

it("does not bring back a course that is removed during its download", async () => {
	const { device, stores } = await openLearnerWithCatalog(server);
	const stalledRequest = stallNextRequest(device, SECOND_ID);
	const download = downloadLessons(stores, LESSON_IDS);
	const { signal } = await stalledRequest;

	const removal = removeLessons(stores, LESSON_IDS);
	expect(signal.aborted).toBe(true);
	await Promise.all([removal, download]);
	expect(listInstalledIds(stores)).toEqual([]);
	expect(listClips(device)).toEqual([]);
});

it("does not bring back a lesson whose pack had already arrived", async () => {
	const { device, stores } = await openLearnerWithCatalog(server);
	const { crypto } = device.services;
	const { computeSha256 } = crypto;
	let removal;
	jest.spyOn(crypto, "computeSha256").mockImplementationOnce(async (bytes) => {
		removal = removeLessons(stores, [LESSON_ID]);
		await new Promise((resolve) => setTimeout(resolve));
		return computeSha256(bytes);
	});
	await downloadLessons(stores, [LESSON_ID]);
	await removal;
	expect(listInstalledIds(stores)).toEqual([]);
});

it("finishes an interrupted removal after a restart, without a connection", async () => {
	const { device, stores } = await openLearnerWithDownload();
	jest.spyOn(device.services.files, "remove").mockRejectedValueOnce(new Error("killed"));
	await expect(removeLessons(stores, [LESSON_ID])).rejects.toThrow();

	device.setConnected(false);
	await processQueue(await openStores(device));
	expect(listClips(device)).toEqual([]);
});

it("does not repeat an interrupted removal once the lesson is downloaded again", async () => {
	const { device, stores } = await openLearnerWithDownload();
	jest.spyOn(device.services.files, "remove").mockRejectedValueOnce(new Error("I/O error"));
	await expect(removeLessons(stores, [LESSON_ID])).rejects.toThrow();
	await downloadLessons(stores, [LESSON_ID]);

	const restarted = await openStores(device);
	await processQueue(restarted);
	expect(listInstalledIds(restarted)).toEqual([LESSON_ID]);
});

it("does not repeat a finished removal after a restart", async () => {
	const { device, stores } = await openLearnerWithDownload();
	await removeLessons(stores, [LESSON_ID]);
	await stores.lessons.getState().openLesson(LESSON_ID);
	await processQueue(stores);

	const restarted = await openStores(device);
	await processQueue(restarted);
	expect(listInstalledIds(restarted)).toEqual([LESSON_ID]);
});

it("frees a disk that is too full to record the removal", async () => {
	const { device, stores } = await openLearnerWithDownload();
	jest.spyOn(device.services.keyValue, "setItem").mockImplementation(async () => {
		if (listClips(device).length > 0) throw new Error("ENOSPC");
	});
	await removeLessons(stores, [LESSON_ID]);
	expect(listClips(device)).toEqual([]);
	expect(listInstalledIds(stores)).toEqual([]);
});

it("keeps a finished lesson playable offline, but not marked as downloaded", async () => {
	const { device, stores } = await openLearnerWithDownload();
	await recordFinishedLesson(stores, LESSON_ID);
	await removeLessons(stores, [LESSON_ID]);
	device.setConnected(false);
	expect((await stores.lessons.getState().openLesson(LESSON_ID)).id).toBe(LESSON_ID);
	expect(listInstalledIds(stores)).toEqual([]);
});

it("keeps the text of a lesson that has a favorite", async () => {
	const { stores } = await openLearnerWithDownload();
	await stores.progress
		.getState()
		.recordEvent("favorite_changed", { itemId: `${LESSON_ID}.w1`, isFavorite: true });
	await removeLessons(stores, [LESSON_ID]);
	expect(await stores.lessons.getState().readLesson(LESSON_ID)).toMatchObject({ id: LESSON_ID });
});

it("keeps the text of a lesson from which a card was added", async () => {
	const { stores } = await openLearnerWithDownload();
	await stores.progress.getState().recordEvent("card_added", { itemId: `${LESSON_ID}.w1` });
	await removeLessons(stores, [LESSON_ID]);
	expect(await stores.lessons.getState().readLesson(LESSON_ID)).toMatchObject({ id: LESSON_ID });
});

it("keeps the text and the pictures of the shift phrases", async () => {
	const { stores } = await openLearnerWithCatalog(server);
	await downloadLessons(stores, [PHRASEBOOK_ID]);
	await removeLessons(stores, [PHRASEBOOK_ID]);
	const urls = listMediaUrls(await stores.lessons.getState().readLesson(PHRASEBOOK_ID));
	expect(await listMissingUrls(stores, PHRASEBOOK_ID)).toEqual(
		urls.filter((url) => url.endsWith(".mp3")),
	);
});

describe("the media of review cards", () => {
	it("is counted with its size on the device", async () => {
		const learner = await openLearnerWithCatalog(server);
		await downloadCardMedia(learner);
		const storedBytes = listClips(learner.device).reduce((sum, { length }) => sum + length, 0);
		expect(await learner.stores.lessons.getState().measureCardMedia()).toEqual([
			{ lessonId: SECOND_ID, storedBytes, missingCount: 0 },
		]);
	});

	it("is counted without the files of downloaded lessons", async () => {
		const learner = await openLearnerWithDownload();
		await downloadCardMedia(learner);
		const [{ storedBytes }] = await learner.stores.lessons.getState().measureCardMedia();
		expect(storedBytes).toBe(listClips(learner.device).at(-1).length);
	});

	it("stays when another lesson is removed", async () => {
		const learner = await openLearnerWithDownload();
		await downloadCardMedia(learner);
		await removeLessons(learner.stores, [LESSON_ID]);
		const [{ missingCount }] = await learner.stores.lessons.getState().measureCardMedia();
		expect(missingCount).toBe(0);
	});

	it("is freed with its own lesson", async () => {
		const learner = await openLearnerWithCatalog(server);
		await downloadCardMedia(learner);
		await removeLessons(learner.stores, [SECOND_ID]);
		expect(listClips(learner.device)).toEqual([]);
		expect(learner.stores.lessons.getState().index).toEqual({});
	});
});
