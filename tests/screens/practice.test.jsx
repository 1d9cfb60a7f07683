import { act, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { NO_ANSWER } from "../../src/domain/assessments";
import { listExercises } from "../../src/domain/lessonItems";
import {
	answerExercise,
	expectLabel,
	expectText,
	launchApp,
	openProfileLink,
	openTab,
	pressButton,
	pressControl,
	typeText,
} from "../support/appDriver";
import { downloadLessons, openLearnerWithCatalog } from "../support/downloadDriver";
import { takeScreening } from "../support/examSetup";
import { createLearner } from "../support/fakeDevice";
import { playExercises, startLesson } from "../support/lessonDriver";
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

function createPhraseEvent() {
	return {
		type: "phrase_saved",
		phraseId: `phrase-${randomUUID()}`,
		studyLang: "en",
		textTarget: "towel",
		explanation: "havlu",
	};
}

it("scores an overruled answer as right, and leaves its card without a lapse", async () => {
	const { account } = await openPractice([createPhraseEvent()]);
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

it("leads from a lesson's summary to its mistakes, offline", async () => {
	const { device, lesson, item } = await startLesson(server, { step: "multiple_choice" });
	await answerExercise(item.exercise, "bread");
	await act(async () => device.setConnected(false));
	await pressButton("Continue");
	await playExercises([...listExercises(lesson).slice(1), item]);
	await pressButton("I can't speak now");
	await pressButton("Practise my mistakes");
	await playExercises([item]);

	await expectText("All correct!");
});

it("stays muted in the next round", async () => {
	await openPractice([createPhraseEvent()]);
	await pressButton("1 question · 1 min");
	await pressControl("switch", "I can't listen now");
	await submitText("towel");
	await pressButton("Continue");
	await pressButton("Another round");

	expect(await screen.findByRole("switch", { name: "I can't listen now" })).toBeChecked();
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
	await account.grantSubscription("premium");
	await takeScreening(server, account);
	launchApp(device);
	await openTab("Practice");

	await expectText("Last results: 98%");
});

it("practises listening after a screening test, and shows the text when it is muted", async () => {
	const { account, device, stores } = await openLearnerWithCatalog(server, { tier: "premium" });
	const { id } = await account.callApi("POST", "/screenings", { studyLang: "en" });
	const [, ...laterAnswers] = await server.getAnswerKey(id);
	await account.callApi("POST", `/exams/${id}/submit`, { answers: [NO_ANSWER, ...laterAnswers] });
	// The phrase is the second distractor for the lesson's two words.
	await account.sendEvents([FINISHED_LESSON, createPhraseEvent()]);
	await stores.progress.getState().sync();
	await downloadLessons(stores, [LESSON_ID]);
	launchApp(device);
	await openProfileLink("Study plan");
	await pressButton(/^Practise: Listening/);

	await waitFor(() => expect(device.services.audio.play).toHaveBeenCalled());
	expect(screen.queryByText(/^(wine|table 1)$/)).toBeNull();
	await pressControl("switch", "I can't listen now");
	await expectText(/^(wine|table 1)$/);
});
