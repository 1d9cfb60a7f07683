import { screen, waitFor } from "@testing-library/react-native";
import {
	chooseOption,
	expectLabel,
	expectText,
	launchApp,
	openProfileLink,
	openTab,
	pickValue,
	pressButton,
} from "../support/appDriver";
import { takeScreening } from "../support/examSetup";
import { createLearner } from "../support/fakeDevice";
import { listLessonIds } from "../support/serverClient";
import { setUpServer } from "../support/testServer";

const server = setUpServer();

const INTERVIEW_SETTINGS = {
	targetKind: "interview",
	planStartDate: "2027-03-01",
	targetDate: "2027-03-12",
};

it("keeps a picked date when the goal sheet is dismissed", async () => {
	await server.setClock("2027-03-01T12:00:00Z");
	const { account, device } = await createLearner(server);
	launchApp(device);
	await pressButton(/^Set your goal/);
	await chooseOption(/^Interview/);
	await chooseOption("30");
	await pressButton(/^Interview date/);
	await pickValue("Day", "2027-03-12");
	await pressButton("Save");
	await pressButton("Dismiss");

	await expectText("Interview in 11 days");
	await waitFor(async () =>
		expect(await account.callApi("GET", "/me")).toMatchObject({
			...INTERVIEW_SETTINGS,
			dailyMinutes: 30,
			plannedLessonCount: 22,
		}),
	);
});

it("says which lessons do not fit before the date", async () => {
	await server.setClock("2027-03-01T12:00:00Z");
	launchApp((await createLearner(server, INTERVIEW_SETTINGS)).device);
	await pressButton(/^Interview in 11 days/);
	// The fixture's path has 56 lessons.
	await expectText("LEFT OUT · 45 LESSONS");
});

it("shows today's date on the day of the interview", async () => {
	await server.setClock("2027-03-12T12:00:00Z");
	launchApp((await createLearner(server, INTERVIEW_SETTINGS)).device);
	await openProfileLink("Study plan");
	await pressButton(/^Interview today/);
	expect(await screen.findByRole("button", { name: /^Interview date/ })).toHaveTextContent(
		/12 March 2027/,
	);
});

it("shows a screening result against the position's practice target", async () => {
	const { account, device } = await createLearner(server, { tier: "premium" });
	await takeScreening(server, account);
	launchApp(device);
	await openProfileLink("Study plan");
	await expectText(/^The line is our practice target for your position: 80%/);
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
