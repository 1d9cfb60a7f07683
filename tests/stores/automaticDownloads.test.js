import { DAY_MS } from "../../src/domain/dates";
import { enqueueAutomaticDownloads } from "../../src/stores/automaticDownloads";
import {
	downloadLessons,
	listInstalledIds,
	openLearnerWithCatalog,
	processQueue,
	replyWithNotFound,
} from "../support/downloadDriver";
import { recordFinishedLesson } from "../support/storeDriver";
import { setUpServer } from "../support/testServer";
import { refuseConnection, routeRequests } from "../support/transports";

const server = setUpServer();
const LESSON_ID = "en-restaurant-lesson-1";

/** Runs the automatic downloads, and resolves to the paths that they requested. */
async function runAutomaticDownloads({ device, stores }) {
	device.requestedPaths = [];
	await enqueueAutomaticDownloads(stores, device.services.clock);
	await processQueue(stores);
	return device.requestedPaths;
}

async function openLearnerWithDownload(settings, lessonId = LESSON_ID) {
	const learner = await openLearnerWithCatalog(server, settings);
	await runAutomaticDownloads(learner);
	await downloadLessons(learner.stores, [lessonId]);
	return learner;
}

/** Makes the catalog announce a new version of a lesson. */
function announceUpdate({ stores: { catalog } }, lessonId, packBytes = 100_000) {
	const catalogs = structuredClone(catalog.getState().catalogs);
	const lessons = catalogs.en.courses.flatMap((course) => course.lessons);
	const lesson = lessons.find(({ id }) => id === lessonId);
	Object.assign(lesson, { version: "new", packBytes });
	catalog.setState({ catalogs });
}

function listStoredIds({ stores }, collectionName) {
	const lessonIds = Object.keys(stores.lessons.getState().index);
	return lessonIds.filter((id) => id.includes(collectionName)).sort();
}

describe("interview questions", () => {
	it("arrive for the learner's language, position and track", async () => {
		const learner = await openLearnerWithCatalog(server, {
			tier: "premium",
			position: "bar",
			track: "hotel",
		});
		await runAutomaticDownloads(learner);
		const names = ["about-yourself", "full-bar", "night-shifts", "strength", "teamwork", "why-you"];
		expect(listStoredIds(learner, "interview-questions")).toEqual(
			names.map((name) => `en-interview-questions-${name}`),
		);
	});

	it("bring the question's clip, and no other", async () => {
		const learner = await openLearnerWithCatalog(server);
		const paths = await runAutomaticDownloads(learner);
		const { readLesson } = learner.stores.lessons.getState();
		const { items } = await readLesson("en-interview-questions-about-yourself");
		expect(paths.filter((path) => path.endsWith(".mp3"))).toEqual([items[0].audioUrl]);
	});
});

describe("shift phrases", () => {
	const listTextIds = (learner) => listStoredIds(learner, "phrasebook");

	it("arrive in both languages, without their clips", async () => {
		const learner = await openLearnerWithCatalog(server);
		const paths = await runAutomaticDownloads(learner);
		expect(paths.filter((path) => path.includes("phrasebook")).sort()).toEqual([
			"/lessons/de-phrasebook-common",
			"/lessons/en-phrasebook-common",
		]);
		expect(listInstalledIds(learner.stores)).toEqual([]);
	});

	it("include the learner's own position with a subscription", async () => {
		const learner = await openLearnerWithCatalog(server, { tier: "premium", position: "bar" });
		await runAutomaticDownloads(learner);
		expect(listTextIds(learner)).toEqual([
			"de-phrasebook-bar",
			"de-phrasebook-common",
			"en-phrasebook-bar",
			"en-phrasebook-common",
		]);
	});

	it("arrive although the download of their clips is canceled", async () => {
		const learner = await openLearnerWithCatalog(server);
		await enqueueAutomaticDownloads(learner.stores, learner.device.services.clock);
		await learner.stores.downloads.getState().cancel(["en-phrasebook-common"]);
		await runAutomaticDownloads(learner);
		expect(listTextIds(learner)).toContain("en-phrasebook-common");
	});

	it("are fetched again when they change", async () => {
		const learner = await openLearnerWithDownload();
		announceUpdate(learner, "en-phrasebook-common");
		expect(await runAutomaticDownloads(learner)).toEqual(["/lessons/en-phrasebook-common"]);
	});
});

describe("an update", () => {
	it("fetches no unchanged media", async () => {
		const learner = await openLearnerWithDownload();
		announceUpdate(learner, LESSON_ID);
		expect(await runAutomaticDownloads(learner)).toEqual([`/lessons/${LESSON_ID}`]);
	});

	it("above 1 MB is not fetched unasked", async () => {
		const learner = await openLearnerWithDownload();
		announceUpdate(learner, LESSON_ID, 1_000_001);
		expect(await runAutomaticDownloads(learner)).toEqual([]);
	});

	it("does not bring back a removed download", async () => {
		const learner = await openLearnerWithDownload();
		await recordFinishedLesson(learner.stores, LESSON_ID);
		await learner.stores.downloads.getState().removeLessons([LESSON_ID]);
		announceUpdate(learner, LESSON_ID);
		expect(await runAutomaticDownloads(learner)).toEqual([]);
	});

	it("is not requested after the subscription has ended", async () => {
		const learner = await openLearnerWithDownload({ tier: "premium" }, "en-bar-lesson-4");
		await server.advanceClock(40 * DAY_MS);
		announceUpdate(learner, "en-bar-lesson-4");
		expect(await runAutomaticDownloads(learner)).toEqual([]);
	});

	it("is not requested again after the server has refused it", async () => {
		const learner = await openLearnerWithDownload();
		learner.device.transport = replyWithNotFound;
		announceUpdate(learner, LESSON_ID);
		await runAutomaticDownloads(learner);
		expect(await runAutomaticDownloads(learner)).toEqual([]);
	});

	it("that keeps failing does not block a pack", async () => {
		const learner = await openLearnerWithDownload();
		learner.device.transport = routeRequests(LESSON_ID, refuseConnection);
		announceUpdate(learner, LESSON_ID);
		await runAutomaticDownloads(learner);
		await downloadLessons(learner.stores, ["en-a1-lesson-1"]);
		expect(listInstalledIds(learner.stores)).toEqual([LESSON_ID, "en-a1-lesson-1"]);
	});
});
