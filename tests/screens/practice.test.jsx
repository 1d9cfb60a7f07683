import { screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { listExercises } from "../../src/domain/lessonItems";
import {
	expectLabel,
	expectText,
	launchApp,
	openTab,
	pressButton,
	typeText,
} from "../support/appDriver";
import { takeScreening } from "../support/examSetup";
import { createLearner } from "../support/fakeDevice";
import { playExercises } from "../support/lessonDriver";
import { openStores } from "../support/storeDriver";
import { setUpServer } from "../support/testServer";

const server = setUpServer();
const LESSON_ID = "en-a1-lesson-1";
const FINISHED_LESSON = { type: "lesson_finished", lessonId: LESSON_ID, correctItemIds: [] };

/** Opens the tab on a phone that has synced `events`, with no lesson on it. */
async function openPractice(events = []) {
	const { account, device } = await createLearner(server);
	await account.sendEvents(events);
	await (await openStores(device)).progress.getState().sync();
	launchApp(device);
	await openTab("Practice");
	return { account, device };
}

async function submitText(text) {
	await typeText("Your answer", text);
	await pressButton("Check");
}

it("scores an overruled answer as right, and leaves its card without a lapse", async () => {
	const phrase = {
		phraseId: `phrase-${randomUUID()}`,
		studyLang: "en",
		textTarget: "towel",
		explanation: "havlu",
	};
	const { account } = await openPractice([{ type: "phrase_saved", ...phrase }]);
	await pressButton("1 question · 1 min");
	await submitText("hand towel");
	await pressButton("Mine is right too");
	await expectText("All correct!");
	await pressButton("Done");

	await waitFor(async () => {
		const { user, reviewCards } = await account.getState();
		expect([user.points, reviewCards[0].lapses]).toEqual([10, 0]);
	});
});

it("drops a mistake that is answered right", async () => {
	const { account } = await openPractice([
		{ ...FINISHED_LESSON, missedItemIds: [`${LESSON_ID}.e1`] },
	]);
	await expectText("1 to put right");
	await pressButton(/^My mistakes/);
	await playExercises(listExercises(await account.getLesson(LESSON_ID)).slice(0, 1));
	await expectLabel("+10 points");
	await pressButton("Done");

	await expectText("Nothing to put right");
});

it("dictates offline on a phone without a voice", async () => {
	const { device } = await openPractice();
	device.setConnected(false);
	await pressButton(/^Numbers and names by ear/);
	await pressButton("Prices");

	await waitFor(() =>
		expect(device.services.audio.play).toHaveBeenCalledWith(
			"file:///bundled.mp3",
			expect.anything(),
		),
	);
	expect(screen.queryByText(/dollars|euros|cents/)).toBeNull();
	await submitText("1");
	await expectText(/dollars|euros|cents/);
});

it("opens the grammar card of a lesson that was finished on another phone", async () => {
	await openPractice([FINISHED_LESSON]);
	await expectText("1 card you have studied");
	await pressButton(/^Grammar/);
	await pressButton(/Opens with a connection/);

	await expectText("I would like tea.");
});

it("shows the last result of the screening test", async () => {
	const { account, device } = await createLearner(server);
	await account.grantPlan("premium");
	await takeScreening(server, account);
	launchApp(device);
	await openTab("Practice");

	await expectText("Last results: 98%");
});
