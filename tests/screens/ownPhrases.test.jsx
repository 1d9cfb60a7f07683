import { screen, waitFor } from "@testing-library/react-native";
import { DAY_MS } from "../../src/domain/dates";
import {
	chooseOption,
	expectText,
	launchApp,
	openTab,
	pressButton,
	restartApp,
	typeText,
} from "../support/appDriver";
import { createFakeDevice, createLearner } from "../support/fakeDevice";
import { setUpServer } from "../support/testServer";

const server = setUpServer();

async function launchAtPhrases(settings) {
	const learner = await createLearner(server, settings);
	launchApp(learner.device);
	await openTab("Phrases");
	await pressButton("Add your own phrases");
	return learner;
}

async function addPhrase(text) {
	await pressButton(/^Add a phrase/);
	await typeText("In English", text);
	await typeText("Meaning", "Basamağa dikkat edin");
	await pressButton("Save");
	await screen.findByLabelText(`Edit ${text}`);
}

async function previewList(text) {
	await pressButton(/^Paste a word list/);
	await typeText("Your list", text);
	await pressButton("Preview");
}

it("shows an edited own phrase on another phone", async () => {
	const { account } = await launchAtPhrases();
	await addPhrase("Mind the stop");
	await pressButton("Edit Mind the stop");
	await typeText("In English", "Mind the step");
	await pressButton("Save");
	await waitFor(async () =>
		expect((await account.getState()).phrases).toMatchObject([{ textTarget: "Mind the step" }]),
	);

	restartApp(createFakeDevice(server, await account.createSession()));
	await openTab("Phrases");
	await chooseOption("Mine");
	await expectText("Mind the step");
});

it("brings an own phrase into the next day's review", async () => {
	const { device } = await launchAtPhrases();
	await addPhrase("Mind the step");
	await server.advanceClock(DAY_MS);
	restartApp(device);
	await pressButton(/^Daily review/);
	await pressButton("Show answer");
	await expectText("Mind the step");
});

it("removes the review card with a deleted phrase", async () => {
	const { account } = await launchAtPhrases();
	await addPhrase("Mind the step");
	await pressButton("Edit Mind the step");
	await pressButton("Delete phrase");
	await pressButton("Delete");
	await waitFor(async () =>
		expect(await account.getState()).toMatchObject({
			phrases: [{ isDeleted: true }],
			reviewCards: [],
		}),
	);
});

it("asks before discarding a typed phrase", async () => {
	await launchAtPhrases();
	await pressButton(/^Add a phrase/);
	await typeText("In English", "Mind the step");
	await pressButton("Back");
	await expectText("Leave without saving?");
});

it("says that the phone has no voice, and shows no play button", async () => {
	await launchAtPhrases();
	await addPhrase("Mind the step");
	await pressButton(/^Mind the step/);
	await screen.findAllByText(/This phone has no English voice/);
	expect(screen.queryByRole("button", { name: /^Play/ })).toBeNull();
});

it("saves a pasted list offline, with the columns that the learner picks", async () => {
	const { account, device } = await launchAtPhrases({ studyLang: "de" });
	device.setConnected(false);
	await previewList("bardak;Glas\nbardak;Glas\ntabak");
	await expectText("1 duplicate skipped");
	await expectText("Row 3: the phrase or its meaning is missing");
	await chooseOption("Glas");
	await pressButton("Add 1 phrase");
	await screen.findByLabelText("Edit Glas");

	restartApp(device);
	device.setConnected(true);
	await waitFor(async () =>
		expect((await account.getState()).phrases).toMatchObject([
			{ studyLang: "de", textTarget: "Glas", explanation: "bardak" },
		]),
	);
});

it("refuses a list of 2,001 rows and keeps its text", async () => {
	await launchAtPhrases();
	const text = "towel;havlu\n".repeat(2_001);
	await previewList(text);
	await expectText(/more than 2,000 rows/);
	expect(screen.getByLabelText("Your list").props.value).toBe(text);
});
