import { screen } from "@testing-library/react-native";
import { NO_ANSWER } from "../../src/domain/assessments";
import { DAY_MS, HOUR_MS } from "../../src/domain/dates";
import {
	answerQuestions,
	chooseOption,
	expectLabel,
	expectText,
	launchApp,
	openProfileLink,
	openTab,
	pressButton,
	restartApp,
} from "../support/appDriver";
import { createLearner } from "../support/fakeDevice";
import { setUpServer } from "../support/testServer";

const server = setUpServer();

async function openPlacementFromSettings() {
	await openProfileLink("Settings");
	await pressButton(/^Placement test/);
	await pressButton("Start");
}

it("marks B2 as current after 13 correct answers at the end of onboarding", async () => {
	const { device } = await createLearner(server, { track: undefined, position: undefined });
	launchApp(device);
	await pressButton("Continue");
	await screen.findByText("Which language should we explain in?");
	await pressButton("Continue");
	await chooseOption("Hotel");
	await chooseOption("Reception");
	await pressButton("Take placement test");

	await answerQuestions({ questionCount: 20, correctCount: 13 });
	await expectText("Your level is B2");
	await pressButton("Done");
	await pressButton("Not now");
	await openTab("Courses");
	await expectLabel("B2, current level");
});

it("leads from Home back to the next question after an offline restart", async () => {
	const { device } = await createLearner(server);
	launchApp(device);
	await openPlacementFromSettings();
	await pressButton("I don't know");
	await pressButton("I don't know");

	device.setConnected(false);
	restartApp(device);
	await pressButton(/^Finish your placement test/);
	await pressButton("Resume");
	await expectText("3/20");
});

it("starts no test from the Settings row before its introduction", async () => {
	const { device } = await createLearner(server);
	launchApp(device);
	await openProfileLink("Settings");
	await pressButton(/^Placement test/);
	await expectText(/^The result replaces your current level, A1/);
	expect(device.requestedPaths).not.toContain("/placements");
});

it("offers a retake only after 7 days", async () => {
	const { account, device } = await createLearner(server);
	const { id } = await account.callApi("POST", "/placements", { studyLang: "en" });
	await account.callApi("POST", `/placements/${id}/submit`, { answers: Array(20).fill(NO_ANSWER) });
	launchApp(device);
	await openProfileLink("Settings");
	await expectText(/Next try:/);
	expect(screen.queryByRole("button", { name: /^Placement test/ })).toBeNull();

	await server.advanceClock(7 * DAY_MS + HOUR_MS);
	restartApp(device);
	await openPlacementFromSettings();
	await expectText("1/20");
});

it("asks for a connection when offline", async () => {
	const { device } = await createLearner(server);
	device.setConnected(false);
	launchApp(device);
	await openPlacementFromSettings();
	await expectText("Connect to continue.");
});
