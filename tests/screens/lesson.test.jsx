import { screen, waitFor } from "@testing-library/react-native";
import { NEW_RUN } from "../../src/domain/lessonRun";
import {
	answerExercise,
	expectLabel,
	expectText,
	launchApp,
	openCourse,
	playItems,
	pressButton,
	restartApp,
	typeText,
} from "../support/appDriver";
import { createFakeDevice, createLearner } from "../support/fakeDevice";
import { listLessonIds } from "../support/serverClient";
import { openStores } from "../support/storeDriver";
import { setUpServer } from "../support/testServer";
import { neverReply, refuseConnection, routeRequests } from "../support/transports";

const server = setUpServer();

/** Opens the first lesson of the learner's position, at the exercise with `format` if given. */
async function startLesson({ format, studyLang = "en", prepareDevice } = {}) {
	const { account, device } = await createLearner(server, { studyLang });
	const lesson = await account.getLesson(`${studyLang}-restaurant-lesson-1`);
	const stepIndex = format
		? lesson.items.findIndex(({ exercise }) => exercise?.format === format)
		: 0;
	const { progress } = await openStores(device);
	await progress
		.getState()
		.recordEvent("lesson_step", { ...NEW_RUN, lessonId: lesson.id, stepIndex });
	prepareDevice?.(device);
	launchApp(device);
	await pressButton("Continue");
	return { account, device, lesson, item: lesson.items[stepIndex] };
}

it("shows 90 points in the summary after 4 correct exercises", async () => {
	const { lesson } = await startLesson();
	await playItems(lesson.items);
	await expectLabel("+90 points");
});

it("shows the same points, streak and tick on a second device", async () => {
	const { account, lesson } = await startLesson();
	await playItems(lesson.items);
	await waitFor(async () => expect((await account.getState()).user.points).toBe(90));

	restartApp(createFakeDevice(server, await account.createSession()));
	await expectLabel("90 points");
	await expectLabel("1 day streak");
	await openCourse(/restaurant/i);
	await expectLabel(/^Lesson 1, done.*4 of 4 correct/);
});

it("plays a word when it appears, and slowly on request", async () => {
	const { device, item } = await startLesson();
	await pressButton("Play slowly");
	const clipUri = expect.stringContaining(item.audioUrl);
	expect(device.services.audio.play.mock.calls).toEqual([
		[clipUri, { rate: 1 }],
		[clipUri, { rate: 0.7 }],
	]);
});

it("explains a wrong answer", async () => {
	const { device, item } = await startLesson({ format: "fill_in" });
	await answerExercise(item.exercise, "wrong");
	await expectText(`Answer: ${item.exercise.answer}`);
	await expectText(item.explanationEn);
	expect(device.services.haptics.signalAnswer).toHaveBeenCalledWith(false);
});

it("repeats a wrong exercise at the end without scoring it", async () => {
	const { lesson } = await startLesson();
	const fillInIndex = lesson.items.findIndex(({ exercise }) => exercise?.format === "fill_in");
	await playItems(lesson.items.slice(0, fillInIndex));
	await answerExercise(lesson.items[fillInIndex].exercise, "wrong");
	await pressButton("Continue");
	await playItems([...lesson.items.slice(fillInIndex + 1), lesson.items[fillInIndex]]);
	await expectLabel("+80 points");
});

it("types German letters with the extra keys", async () => {
	await startLesson({ format: "fill_in", studyLang: "de" });
	await typeText("Your answer", "gro");
	await pressButton("ß");
	expect(screen.getByLabelText("Your answer")).toHaveDisplayValue("groß");
});

it("keeps the number of tiles when one is added and removed five times", async () => {
	const { item } = await startLesson({ format: "word_order" });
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
		const { item } = await startLesson({ format: "listen_and_pick", prepareDevice });
		await expectText(item.exercise.audioText);
		expect(screen.getByRole("button", { name: "Play" })).toBeDisabled();
	},
);

it("hides a listening exercise's text while its clip is playable", async () => {
	const { item } = await startLesson({ format: "listen_and_pick" });
	await pressButton("Play");
	expect(screen.queryByText(item.exercise.audioText)).toBeNull();
});

it("asks before leaving, and resumes at the same step", async () => {
	const { lesson } = await startLesson();
	await playItems(lesson.items.slice(0, 3));
	await pressButton("Close");
	await pressButton("Leave");
	await screen.findByLabelText("0 points");
	await pressButton("Continue");
	await expectText("4/9");
});

it("awards the points once when the app is killed before the summary", async () => {
	const { device, lesson } = await startLesson();
	await playItems(lesson.items.slice(0, -1));
	device.setConnected(false);
	await answerExercise(lesson.items.at(-1).exercise);
	restartApp(device);
	await expectLabel("90 points");
	await expectText(/LESSON 2/);
});

it("stays on the step and says so when progress cannot be saved", async () => {
	const { device } = await startLesson();
	await screen.findByText("1/9");
	device.services.keyValue.setItem = () => Promise.reject(new Error("disk is full"));
	await pressButton("Continue");
	await expectText(/could not save or read data/);
	await expectText("1/9");
});

it("keeps the streak at 5 after a second lesson on the same date", async () => {
	const { account, device } = await createLearner(server);
	for (const daysAgo of [4, 3, 2, 1])
		await account.finishLessons(["en-restaurant-lesson-3"], daysAgo);
	launchApp(device);
	await expectLabel("4 day streak");

	for (const lessonId of listLessonIds("en-restaurant", 2)) {
		await pressButton("Continue");
		await playItems((await account.getLesson(lessonId)).items);
		await pressButton("Done");
	}
	await expectLabel("5 day streak");
	await waitFor(async () =>
		expect((await account.getState()).user).toMatchObject({ points: 380, streakDays: 5 }),
	);
});
