import {
	expectLabel,
	expectText,
	launchApp,
	openTab,
	pickValue,
	pressButton,
} from "../support/appDriver";
import { createLearner } from "../support/fakeDevice";
import { listLessonIds } from "../support/serverClient";
import { setUpServer } from "../support/testServer";

const server = setUpServer();

it("shows the daily pace on Home for a chosen interview date", async () => {
	await server.setClock("2027-03-01T12:00:00Z");
	launchApp((await createLearner(server)).device);
	await pressButton("Set your interview or joining date");
	await pressButton(/^Interview date/);
	await pickValue("Month", "2027-03-12");
	await pressButton("Save");
	await pressButton("Save plan");

	// The fixture has 52 lessons in the learner's position, track, level and interview courses.
	await expectText("5 lessons a day · 11 days left");
	await expectText("You are on schedule");
});

it("marks a study day in Profile's calendar", async () => {
	await server.setClock("2027-03-10T12:00:00Z");
	const { account, device } = await createLearner(server);
	await account.finishLessons(["en-a1-lesson-1"], 2);
	launchApp(device);
	await openTab("Profile");
	await expectLabel("8 March 2027: studied");
});

it("shows the progress of each course in Profile", async () => {
	const { account, device } = await createLearner(server);
	await account.finishLessons(listLessonIds("en-a1", 3));
	launchApp(device);
	await openTab("Profile");
	await expectText("3 of 40");
});

it("tells the two cruise tracks' courses apart in Profile", async () => {
	const { account, device } = await createLearner(server);
	await account.finishLessons(["en-life-ocean-lesson-1"]);
	await account.callApi("PATCH", "/me", { track: "river" });
	launchApp(device);
	await openTab("Profile");
	await expectText("Life on Board · Ocean cruise");
	await expectText("Life on Board · River cruise");
});
