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

async function launchAtPhrases(settings) {
	const learner = await createLearner(server, settings);
	launchApp(learner.device);
	await openTab("Phrases");
	await screen.findByText("Courtesies");
	return learner;
}

async function launchWithLessons(lessonIds) {
	const learner = await createLearner(server);
	const { lessons } = await openStores(learner.device);
	for (const lessonId of lessonIds) await lessons.getState().installLesson(lessonId);
	launchApp(learner.device);
	await openTab("Phrases");
	return learner;
}

async function restartOffline(device) {
	device.setConnected(false);
	restartApp(device);
	await openTab("Phrases");
}

it.each([
	["en", "You're welcome."],
	["de", "Gern geschehen."],
])("shows a guest a phrase in %s offline, without any download", async (studyLang, text) => {
	const { device } = await launchAtPhrases({ studyLang });
	await restartOffline(device);
	await pressButton("Courtesies");
	await pressButton(`Show a guest: ${text}`);
	expect(await screen.findByRole("heading", { name: text })).toBeOnTheScreen();
});

it("adds the situations of the learner's position when a subscription starts", async () => {
	const { account } = await launchAtPhrases();
	await expectText("Restaurant phrases");
	await account.grantSubscription("premium");
	await expectText("AT BREAKFAST");
});

it("finds and plays a shift phrase offline once its sound is downloaded", async () => {
	const { device } = await launchAtPhrases({ studyLang: "de", tier: "premium" });
	await expectText("AT BREAKFAST");
	await pressButton(/^Download the sound/);
	// A failed assertion on an element would format its whole tree in each poll, and stall the app.
	await waitFor(() => expect(screen.queryAllByText(/^Download/).length).toBe(0));

	await restartOffline(device);
	await typeText("Search phrases", "Fruehstueck");
	await pressButton("Play Frühstück gibt es bis zehn.");
	expect(device.services.audio.play).toHaveBeenCalledWith(expect.stringContaining(".mp3"), {
		rate: 1,
	});
});

it("brings a shift phrase into the next day's review on request, offline", async () => {
	const { device } = await launchAtPhrases();
	device.setConnected(false);
	await pressButton(/^More slowly, please/);
	await pressButton("Add to review");
	await expectText("In your review");

	await server.advanceClock(DAY_MS);
	restartApp(device);
	await pressButton(/^Daily review/);
	await pressButton("Show answer");
	expect(await screen.findAllByText("More slowly, please.")).not.toHaveLength(0);
});

it("asks for a connection while the shift phrases have never arrived", async () => {
	const { device } = await createLearner(server);
	device.setConnected(false);
	launchApp(device);
	await openTab("Phrases");
	await expectText("Connect to continue.");
});

it("lists a line of two lessons once, marked as the guest's", async () => {
	await launchWithLessons(["en-restaurant-lesson-1", "en-restaurant-lesson-2"]);
	await chooseOption("Lessons");
	expect(await screen.findAllByText("GUEST SAYS")).toHaveLength(1);
});

it("says so when nothing matches", async () => {
	await launchAtPhrases();
	await typeText("Search phrases", "(zzz*");
	await expectText("Nothing found");
});

it("lists a favourite of an unfinished lesson on a second phone, and nothing else", async () => {
	const { account } = await launchWithLessons(["en-restaurant-lesson-1"]);
	await typeText("Search phrases", "grapes");
	await pressButton(/^wine/);
	await pressControl("checkbox", "Favourite");
	await waitFor(async () => expect((await account.getState()).favorites).toHaveLength(1));

	restartApp(createFakeDevice(server, await account.createSession()));
	await openTab("Phrases");
	await chooseOption("Favourites");
	expect(await screen.findByRole("button", { name: /^Play / })).toHaveAccessibleName("Play wine");
});
