import { screen } from "@testing-library/react-native";
import { listExercises } from "../../src/domain/lessonItems";
import { NEW_RUN } from "../../src/domain/lessonRun";
import { listSpeakingTurns, listStudySteps } from "../../src/domain/lessonSteps";
import { answerExercise, expectText, launchApp, pressButton } from "./appDriver";
import { createLearner } from "./fakeDevice";
import { openStores } from "./storeDriver";
import { routeRequests } from "./transports";

/**
 * Opens the first lesson of a new learner's position.
 *
 * @param {object} [options]
 * @param {string} [options.step] The item type or exercise format at which the lesson was left.
 * @param {(lesson: object) => void} [options.editLesson] Changes the lesson that the app receives.
 * @param {(device: object) => void} [options.prepareDevice]
 */
export async function startLesson(
	server,
	{ step = "word", studyLang = "en", editLesson, prepareDevice } = {},
) {
	const { account, device } = await createLearner(server, { studyLang });
	const lesson = await account.getLesson(`${studyLang}-restaurant-lesson-1`);
	const stepIndex = lesson.items.findIndex(
		({ type, exercise }) => (exercise?.format ?? type) === step,
	);
	const { progress } = await openStores(device);
	await progress
		.getState()
		.recordEvent("lesson_step", { ...NEW_RUN, lessonId: lesson.id, stepIndex });
	if (editLesson) {
		editLesson(lesson);
		device.transport = routeRequests("/lessons/", async () => Response.json(lesson));
	}
	prepareDevice?.(device);
	launchApp(device);
	await pressButton("Continue");
	return { account, device, lesson, item: lesson.items[stepIndex] };
}

/** Answers the exercises `items` of the open lesson correctly. */
export async function playExercises(items) {
	for (const { exercise } of items) {
		await answerExercise(exercise);
		await pressButton("Continue");
	}
}

/** Passes each speaking turn without the microphone. */
export async function playSpeakingTurns(lesson) {
	for (const { line } of listSpeakingTurns(lesson)) {
		await pressButton("Show me");
		await expectText(line.textTarget);
		await pressButton("I said it right");
	}
}

/** Plays the open `lesson` from its first word to its summary, with every answer right. */
export async function playLesson(lesson) {
	await screen.findByRole("button", { name: "Close" });
	for (const { kind, items } of listStudySteps(lesson)) {
		if (kind === "warmUp") await matchPairs(items);
		await pressButton("Continue");
	}
	await playExercises(listExercises(lesson));
	await playSpeakingTurns(lesson);
}

async function matchPairs(words) {
	for (const { explanationEn, textTarget } of words) {
		await pressButton(explanationEn);
		await pressButton(textTarget);
	}
}
