import { screen, waitFor } from "@testing-library/react-native";
import { listDialogueLines, listExercises } from "../../src/domain/lessonItems";
import {
	answerExercise,
	chooseOption,
	expectLabel,
	expectText,
	launchApp,
	openCourse,
	pressButton,
	restartApp,
	typeText,
} from "../support/appDriver";
import { createFakeDevice, createLearner } from "../support/fakeDevice";
import { playExercises, playLesson, playSpeakingTurns, startLesson } from "../support/lessonDriver";
import { listLessonIds } from "../support/serverClient";
import { setUpServer } from "../support/testServer";
import { neverReply, refuseConnection, routeRequests } from "../support/transports";

const server = setUpServer();

it("celebrates 4 correct exercises with 90 points, and leads to the next lesson", async () => {
	const { device, lesson } = await startLesson(server);
	await playLesson(lesson);
	await expectText("Perfect lesson!");
	await expectLabel("+90 points");
	await pressButton("Next lesson");
	await expectText("NEW WORD");
	expect(device.requestedPaths).toContain("/lessons/en-starter-lesson-1");
});

it("shows the same points, streak and tick on a second device", async () => {
	const { account, lesson } = await startLesson(server);
	await playLesson(lesson);
	await waitFor(async () => expect((await account.getState()).user.points).toBe(90));

	restartApp(createFakeDevice(server, await account.createSession()));
	await expectLabel("90 points");
	await expectLabel("1 day streak");
	await openCourse(/restaurant/i);
	await expectLabel(/^Lesson 1, done.*4 of 4 correct/);
});

it("plays a word when it appears, and slowly on request", async () => {
	const { device, item } = await startLesson(server);
	await pressButton("Play slowly");
	const clipUri = expect.stringContaining(item.audioUrl);
	expect(device.services.audio.play.mock.calls).toEqual([
		[clipUri, { rate: 1 }],
		[clipUri, { rate: 0.7 }],
	]);
});

it("explains a wrong answer", async () => {
	const { device, item } = await startLesson(server, { step: "fill_in" });
	await answerExercise(item.exercise, "wrong");
	await expectText(`Answer: ${item.exercise.answer}`);
	await expectText(item.explanationEn);
	expect(device.services.haptics.signalAnswer).toHaveBeenCalledWith(false);
});

it("repeats a wrong exercise unscored, and lists it in a summary that does not celebrate", async () => {
	const { lesson, item } = await startLesson(server, { step: "listen_and_pick" });
	await answerExercise(item.exercise, "cabin 50");
	await pressButton("Continue");
	await expectText("1 mistake to put right");
	await playExercises([item]);
	await playSpeakingTurns(lesson);
	await expectText("That was a hard one");
	await expectLabel("+50 points");
	await expectText("Which cabin is it? cabin 15");
});

it("shows a wrong word order's sentence and misplaced tile, and opens the grammar card", async () => {
	const { item } = await startLesson(server, { step: "word_order" });
	await answerExercise(item.exercise, "day the soup of the");
	await expectText("Answer: The soup of the day.");
	await expectLabel("day, in the wrong place");
	await expectText("Polite requests");
});

it("links a wrong gap to the grammar card", async () => {
	const { item } = await startLesson(server, { step: "fill_in" });
	await answerExercise(item.exercise, "wrong");
	await pressButton("Open the grammar card");
	await expectText("Polite requests");
});

it("offers the choices that a gap lists as chips", async () => {
	const editLesson = (lesson) =>
		(listExercises(lesson)[1].textTarget = "___ bring it. (I'll / I'm)");
	await startLesson(server, { step: "fill_in", editLesson });
	await chooseOption("I'll");
	await pressButton("Check");
	await expectText("Correct!");
});

it("skips an exercise whose format it does not know", async () => {
	const editLesson = (lesson) => (listExercises(lesson)[0].exercise.format = "crossword");
	await startLesson(server, { step: "grammar", editLesson });
	await pressButton("Continue");
	await expectText("FILL IN THE GAP");
});

it("matches no wrong pair in a warm-up", async () => {
	const { device, lesson } = await startLesson(server);
	const [wine, table] = lesson.items;
	await pressButton("Continue");
	await pressButton("Continue");
	await pressButton(wine.explanationEn);
	await pressButton(table.textTarget);
	expect(device.services.haptics.signalAnswer).toHaveBeenCalledWith(false);
	expect(screen.queryByLabelText(/matched$/)).toBeNull();
});

it("plays every line of the dialogue without a tap", async () => {
	const { device, lesson } = await startLesson(server, { step: "sentence" });
	const clipCalls = listDialogueLines(lesson).map(({ audioUrl }) => [
		expect.stringContaining(audioUrl),
		{ rate: 1 },
	]);
	await waitFor(() => expect(device.services.audio.play.mock.calls).toEqual(clipCalls));
});

it("steps back from an exercise to the grammar card without undoing an answer", async () => {
	const { item } = await startLesson(server, { step: "multiple_choice" });
	await playExercises([item]);
	await pressButton("Previous step");
	await expectText("Polite requests");
	await pressButton("Continue");
	await expectText("FILL IN THE GAP");
});

it("goes straight to the exercises", async () => {
	await startLesson(server);
	await pressButton("Lesson options");
	await pressButton(/^Go to the exercises/);
	await expectText("Which one is a drink?");
});

it("starts over, also after a restart of the app", async () => {
	const { device } = await startLesson(server, { step: "word_order" });
	await pressButton("Lesson options");
	await pressButton(/^Start over/);
	restartApp(device);
	await pressButton("Continue");
	await expectText("wine");
});

it("types German letters with the extra keys", async () => {
	await startLesson(server, { step: "fill_in", studyLang: "de" });
	await typeText("Your answer", "gro");
	await pressButton("ß");
	expect(screen.getByLabelText("Your answer")).toHaveDisplayValue("groß");
});

it("keeps the number of tiles when one is added and removed five times", async () => {
	const { item } = await startLesson(server, { step: "word_order" });
	const { options } = item.exercise;
	for (let round = 0; round < 5; round += 1) {
		await pressButton(`Add ${options[0]}`);
		await pressButton(`Remove ${options[0]}`);
	}
	expect(screen.getAllByRole("button", { name: /^(Add|Remove) / })).toHaveLength(options.length);
});

it.each([
	["missing", refuseConnection],
	["slow", neverReply],
])(
	"shows a listening exercise's text with a disabled play button when audio is %s",
	async (_, transport) => {
		const prepareDevice = (device) =>
			Object.assign(device, { transport: routeRequests("/media/", transport) });
		const { item } = await startLesson(server, { step: "listen_and_pick", prepareDevice });
		await expectText(item.exercise.audioText);
		expect(screen.getByRole("button", { name: "Play" })).toBeDisabled();
	},
);

it("hides a listening exercise's text while its clip is playable", async () => {
	const { item } = await startLesson(server, { step: "listen_and_pick" });
	await pressButton("Play");
	expect(screen.queryByText(item.exercise.audioText)).toBeNull();
});

it("asks before leaving, and resumes at the same step", async () => {
	await startLesson(server);
	await pressButton("Continue");
	await pressButton("Close");
	await pressButton("Leave");
	await screen.findByLabelText("0 points");
	await pressButton("Continue");
	await expectText("table 1");
});

it("shows the summary when the learner leaves after the last answer", async () => {
	const { item } = await startLesson(server, { step: "listen_and_pick" });
	await answerExercise(item.exercise);
	await pressButton("Close");
	await expectLabel("+60 points");
});

it("awards the points once when the app is killed before the summary", async () => {
	const { device, lesson } = await startLesson(server, { step: "multiple_choice" });
	await playExercises(listExercises(lesson).slice(0, -1));
	device.setConnected(false);
	await answerExercise(lesson.items.at(-1).exercise);
	restartApp(device);
	await expectLabel("90 points");
	await expectText("STARTER · LESSON 1");
});

it("stays on the step and says so when progress cannot be saved", async () => {
	const { device } = await startLesson(server);
	await screen.findByText("wine");
	device.services.keyValue.setItem = () => Promise.reject(new Error("disk is full"));
	await pressButton("Continue");
	await expectText(/could not save or read data/);
	await expectText("wine");
});

it("keeps the streak at 5 after a second lesson on the same date", async () => {
	const { account, device } = await createLearner(server);
	for (const daysAgo of [4, 3, 2, 1])
		await account.finishLessons(["en-restaurant-lesson-3"], daysAgo);
	launchApp(device);
	await expectLabel("4 day streak");

	for (const lessonId of listLessonIds("en-starter", 2)) {
		await pressButton("Continue");
		await playLesson(await account.getLesson(lessonId));
		await pressButton("Done");
	}
	await expectLabel("5 day streak");
	await waitFor(async () =>
		expect((await account.getState()).user).toMatchObject({ points: 380, streakDays: 5 }),
	);
});
