import { screen, waitFor } from "@testing-library/react-native";
import { DAY_MS } from "../../src/domain/dates";
import {
	chooseOption,
	expectText,
	launchApp,
	openTab,
	pressButton,
	pressControl,
	restartApp,
	typeText,
} from "../support/appDriver";
import { createFakeDevice, createLearner } from "../support/fakeDevice";
import { openStores } from "../support/storeDriver";
import { setUpServer } from "../support/testServer";

const server = setUpServer();

async function launchAtPhrases() {
	const learner = await createLearner(server, { explainLang: "en" });
	const { lessons } = await openStores(learner.device);
	await lessons.getState().installLesson("en-restaurant-lesson-1");
	const { items } = await lessons.getState().readLesson("en-restaurant-lesson-1");
	launchApp(learner.device);
	await openTab("Phrases");
	return { ...learner, word: items.find(({ explanationTr }) => explanationTr.includes("şarap")) };
}

async function addPhrase(text) {
	await pressButton("Add a phrase");
	await typeText("In English", text);
	await typeText("Meaning", "Basamağa dikkat edin");
	await pressButton("Save");
	await screen.findByLabelText(`Edit ${text}`);
}

it("finds and plays a word offline by its Turkish meaning without diacritics", async () => {
	const { device, word } = await launchAtPhrases();
	device.setConnected(false);
	await typeText("Search phrases", "SARAP");
	await pressButton(`Play ${word.textTarget}`);
	expect(device.services.audio.play).toHaveBeenCalledWith(expect.stringContaining(word.audioUrl), {
		rate: 1,
	});
});

it("says so when nothing matches", async () => {
	await launchAtPhrases();
	await typeText("Search phrases", "(zzz*");
	await expectText("Nothing found");
});

it("lists only the marked phrases under Favourites", async () => {
	const { word } = await launchAtPhrases();
	await pressControl("checkbox", `Favourite: ${word.textTarget}`);
	await chooseOption("Favourites");
	expect(screen.getByRole("checkbox")).toHaveAccessibleName(`Favourite: ${word.textTarget}`);
});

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
	await pressButton("Add a phrase");
	await typeText("In English", "Mind the step");
	await pressButton("Back");
	await expectText("Leave without saving?");
});
