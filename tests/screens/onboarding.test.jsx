import { screen } from "@testing-library/react-native";
import {
	chooseOption,
	expectText,
	launchApp,
	openProfileLink,
	openTab,
	pressButton,
} from "../support/appDriver";
import { createLearner } from "../support/fakeDevice";
import { setUpServer } from "../support/testServer";

const server = setUpServer();

async function openJobStep() {
	await pressButton("Continue");
	await screen.findByText("Which language should we explain in?");
	await pressButton("Continue");
}

async function chooseJob() {
	const learner = await createLearner(server, { track: undefined, position: undefined });
	launchApp(learner.device);
	await openJobStep();
	await chooseOption("Hotel");
	await chooseOption("Bar");
	return learner;
}

it("keeps the track and the position after going back to the first step", async () => {
	await chooseJob();
	await pressButton("Back");
	await pressButton("Back");
	await openJobStep();
	expect(await screen.findByRole("radio", { name: "Hotel" })).toBeChecked();
	expect(screen.getByRole("radio", { name: "Bar" })).toBeChecked();
});

it("asks a new learner for a goal, which can be skipped", async () => {
	await chooseJob();
	await pressButton("Start at A1");
	await pressButton("Not now");
	expect(screen.queryByText("What is your goal?")).toBeNull();
	await expectText("STARTER · LESSON 1");
});

async function finishOnboarding() {
	const learner = await chooseJob();
	await pressButton("Start at A1");
	await pressButton("Not now");
	await expectText("STARTER · LESSON 1");
	return learner;
}

it("downloads nothing unasked before a new learner's first lesson", async () => {
	const { device } = await finishOnboarding();
	await openTab("Courses");
	expect(device.requestedPaths.filter((path) => path.startsWith("/lessons/"))).toEqual([]);
});

it("fetches the shift phrases for a new learner who opens them first", async () => {
	await finishOnboarding();
	await openTab("Phrases");
	await expectText("Courtesies");
});

it("returns to the phone's language when a learner signs out", async () => {
	const { device } = await createLearner(server, { explainLang: "en" });
	device.services.deviceLanguage = "tr";
	launchApp(device);
	await openProfileLink("Settings");
	await pressButton("Sign out");
	await pressButton("Yes, sign out");
	await expectText("Kod gönder");
});
