import { screen, waitFor } from "@testing-library/react-native";
import {
	chooseOption,
	expectLabel,
	expectText,
	launchApp,
	openTab,
	pressButton,
	typeText,
} from "../support/appDriver";
import { createFakeDevice } from "../support/fakeDevice";
import { buildPhraseEvent, LESSON_ID, PHRASE_ID } from "../support/progressDriver";
import { openStores } from "../support/storeDriver";
import { setUpServer } from "../support/testServer";
import { neverReply, refuseConnection, routeRequests } from "../support/transports";

const server = setUpServer();

/** Starts a new phone of a learner with a streak of 1. Its syncs go through `syncTransport`. */
async function launchNewPhone(syncTransport) {
	const account = await server.createAccount();
	await account.finishLessons([LESSON_ID]);
	const device = createFakeDevice(server, await account.createSession());
	device.transport = routeRequests("/sync", syncTransport);
	launchApp(device);
	return device;
}

it("shows that progress is loading, instead of an empty Home, while the first sync is slow", async () => {
	await launchNewPhone(neverReply);
	await expectText("Loading your progress");
	expect(screen.queryByRole("tab")).toBeNull();
});

it("offers a retry when the first sync fails, and then shows the streak", async () => {
	const device = await launchNewPhone(refuseConnection);
	await expectText("Your progress has not loaded yet");
	device.transport = fetch;
	await pressButton("Try again");
	await expectLabel(/^1 .*streak/i);
});

it("says on Home that progress is missing when the learner does not wait", async () => {
	await launchNewPhone(refuseConnection);
	await pressButton("Continue without waiting");
	await expectText(/Your earlier progress is safe in your account/);
});

it("keeps a phrase in its language when another phone deletes it and switches language during the edit", async () => {
	const account = await server.createAccount();
	await account.sendEvents([buildPhraseEvent("Mind the step", PHRASE_ID)]);
	const device = createFakeDevice(server, await account.createSession());
	launchApp(device);
	await openTab("Phrases");
	await chooseOption("Mine");
	await pressButton("Edit Mind the step");
	await typeText("In English", "Mind your head");

	await account.sendEvents([
		{ type: "phrase_deleted", phraseId: PHRASE_ID },
		{ type: "settings_changed", settings: { studyLang: "de" } },
	]);
	await waitFor(async () => {
		const { progress } = (await openStores(device)).progress.getState();
		expect(progress.user.studyLang).toBe("de");
	});
	await pressButton("Save");

	const expected = { textTarget: "Mind your head", studyLang: "en", isDeleted: false };
	await waitFor(async () => expect((await account.getState()).phrases).toMatchObject([expected]));
});
