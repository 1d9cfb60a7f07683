import { screen, waitFor } from "@testing-library/react-native";
import { DAY_MS } from "../../src/domain/dates";
import {
	expectLabel,
	expectText,
	launchApp,
	openCourse,
	openProfileLink,
	openTab,
	pressButton,
	restartApp,
	runInBackground,
	switchStudyLanguage,
} from "../support/appDriver";
import { createLearner } from "../support/fakeDevice";
import { playLesson } from "../support/lessonDriver";
import { openStores, recordFinishedLesson } from "../support/storeDriver";
import { setUpServer } from "../support/testServer";
import { neverReply, refuseConnection, routeRequests } from "../support/transports";

const server = setUpServer();

async function launchAtRestaurantCourse(settings) {
	const learner = await createLearner(server, settings);
	launchApp(learner.device);
	await openCourse(/restaurant/i);
	return learner;
}

async function downloadCourse() {
	await pressButton(/^Download course · \d+\skB/);
	await expectText("This course works offline.");
}

it("syncs a downloaded lesson that was finished offline once the connection returns", async () => {
	const { account, device } = await launchAtRestaurantCourse();
	const lesson = await account.getLesson("en-restaurant-lesson-1");
	await pressButton(/^Download free lessons · \d+\skB/);
	await expectText("Your open lessons work offline.");

	device.setConnected(false);
	restartApp(device);
	await pressButton("Continue");
	await playLesson(lesson);
	await pressButton("Done");
	await expectText("Offline · Progress waiting to sync");

	device.setConnected(true);
	await waitFor(async () => {
		expect((await account.getState()).lessonProgress).toMatchObject([
			{ lessonId: lesson.id, status: "done" },
		]);
	});
});

it("reaches Home while no request is ever answered", async () => {
	const { device } = await launchAtRestaurantCourse();
	device.transport = neverReply;
	restartApp(device);
	await expectText(/LESSON 1/);
});

it("keeps a lesson that was opened online playable offline, with sound", async () => {
	const { device } = await launchAtRestaurantCourse();
	await pressButton(/^Lesson 1,/);
	await screen.findByText("NEW WORD");
	await pressButton("Close");
	await pressButton("Leave");
	await expectLabel("Lesson 1 is downloaded");

	device.setConnected(false);
	restartApp(device);
	await pressButton("Continue");
	expect(await screen.findByRole("button", { name: "Play" })).toBeEnabled();
});

it("switches the study language offline", async () => {
	const { device } = await createLearner(server);
	await (await openStores(device)).catalog.getState().refresh();
	device.setConnected(false);
	launchApp(device);
	await switchStudyLanguage("de");
	await openTab("Courses");
	await expectText("GENERAL GERMAN");
});

it("plays a downloaded paid lesson after 60 days without a connection", async () => {
	const { device } = await launchAtRestaurantCourse({ tier: "premium" });
	await downloadCourse();
	device.setConnected(false);
	await server.advanceClock(60 * DAY_MS);

	restartApp(device);
	await openCourse(/restaurant/i);
	await pressButton(/^Lesson 4,/);
	await expectText("NEW WORD");
});

it("resumes a queued download after a restart", async () => {
	const { device } = await launchAtRestaurantCourse({ tier: "premium" });
	await screen.findByText(/^Download course/);
	device.setConnected(false);
	await pressButton(/^Download course/);
	await expectText("Waiting for a connection");

	restartApp(device);
	await openCourse(/restaurant/i);
	device.setConnected(true);
	await expectText("This course works offline.");
});

it("keeps a paid download waiting after 72 hours offline, and says why its lessons lock", async () => {
	const { device } = await launchAtRestaurantCourse({ tier: "premium" });
	await screen.findByText(/^Download course/);
	device.transport = routeRequests("lesson-4/pack", refuseConnection);
	await pressButton(/^Download course/);
	await expectLabel("Lesson 3 is downloaded");
	device.setConnected(false);
	await server.advanceClock(4 * DAY_MS);

	restartApp(device);
	await openCourse(/restaurant/i);
	await expectText("Waiting for a connection");
	await expectText(/lessons that are not on this phone are locked/);
});

it("pauses a download on a full disk and finishes it on retry", async () => {
	const { device } = await launchAtRestaurantCourse({ tier: "premium" });
	await screen.findByText(/^Download course/);
	const writeFile = jest
		.spyOn(device.services.files, "write")
		.mockRejectedValue(new Error("ENOSPC"));
	await pressButton(/^Download course/);
	await expectText(/Free up some space/);

	writeFile.mockRestore();
	await pressButton("Try again");
	await expectText("This course works offline.");
});

it("keeps only the interview questions' clips when downloads are removed", async () => {
	const { device } = await launchAtRestaurantCourse({ tier: "premium" });
	await downloadCourse();
	await pressButton("Back");
	await openProfileLink("Downloads");
	await pressButton(/^Remove all downloads/);
	await pressButton("Remove");

	await expectText("Nothing downloaded yet");
	const files = [...device.fileContents];
	const questionClipUrls = files
		.filter(([path]) => path.includes("interview-questions"))
		.map(([, json]) => JSON.parse(json).items[0].audioUrl);
	const clipUrls = files.flatMap(([path]) => path.match(/\/media\/.*\.mp3$/) ?? []);
	expect(clipUrls.sort()).toEqual(questionClipUrls.sort());
});

it("shows another phone's progress through a live update", async () => {
	const { account, device } = await createLearner(server);
	launchApp(device);
	await screen.findByText(/LESSON 1/);
	await account.finishLessons(["en-a1-lesson-1"]);
	await expectLabel("50 points");
});

it("signs out an open app whose account is deleted on another phone", async () => {
	const { account, device } = await createLearner(server);
	launchApp(device);
	await screen.findByText(/LESSON 1/);
	// The points arrive through a live update, so the WebSocket is open and no request is pending.
	await account.finishLessons(["en-a1-lesson-1"]);
	await expectLabel("50 points");

	await account.callApi("DELETE", "/me");
	await waitFor(() => expect(device.session).toBeNull());
});

it("syncs on return to the foreground", async () => {
	const { account, device } = await createLearner(server);
	launchApp(device);
	await screen.findByText(/LESSON 1/);
	await runInBackground(device, () => account.finishLessons(["en-a1-lesson-1"]));
	await expectLabel("50 points");
});

it("keeps the queue when reading it fails at start", async () => {
	const { device } = await createLearner(server);
	device.setConnected(false);
	await recordFinishedLesson(await openStores(device), "en-a1-lesson-1");
	jest.spyOn(device.services.keyValue, "multiGet").mockRejectedValueOnce(new Error("I/O error"));

	launchApp(device);
	await expectText(/could not save or read data/);
	await pressButton("Try again");
	await expectLabel("90 points");
});
