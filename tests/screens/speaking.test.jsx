import { screen } from "@testing-library/react-native";
import { listDialogueLines } from "../../src/domain/lessonItems";
import {
	chooseOption,
	expectText,
	launchApp,
	openCourse,
	openProfileLink,
	pressButton,
	restartApp,
} from "../support/appDriver";
import { createLearner } from "../support/fakeDevice";
import { openStores, recordFinishedLesson } from "../support/storeDriver";
import { setUpServer } from "../support/testServer";
import { routeRequests } from "../support/transports";

const server = setUpServer();
const LESSON_ID = "en-restaurant-lesson-1";

async function recordFirstWord(device) {
	launchApp(device);
	await pressButton("Continue");
	await pressButton("Play");
	await pressButton("Say it yourself");
	device.services.audio.play.mockClear();
	await pressButton("Record");
}

/** Creates a learner who has chosen the phone's English voice. */
async function createPhoneVoiceLearner() {
	const learner = await createLearner(server);
	learner.device.services.speech.listLanguages = async () => ["en"];
	launchApp(learner.device);
	await openProfileLink("Settings");
	await chooseOption("This phone's voice");
	return learner;
}

describe("recording", () => {
	it("plays the model and then the learner's recording", async () => {
		const { account, device } = await createLearner(server);
		const [word] = (await account.getLesson(LESSON_ID)).items;
		await recordFirstWord(device);
		await pressButton("Stop recording");

		const playedUris = device.services.audio.play.mock.calls.map(([uri]) => uri);
		expect(playedUris).toEqual([expect.stringContaining(word.audioUrl), "file:///recording.m4a"]);
	});

	it("continues the lesson after the microphone is denied", async () => {
		const { device } = await createLearner(server);
		device.recorder.requestPermission.mockResolvedValue(false);
		await recordFirstWord(device);
		await expectText(/may not use the microphone/);
		await pressButton("Dismiss");
		await pressButton("Continue");
		await expectText("2/9");
	});
});

describe("role-play", () => {
	it("hides each of the learner's lines behind its cue, offline", async () => {
		const { account, device } = await createLearner(server);
		const stores = await openStores(device);
		await stores.catalog.getState().refresh();
		await stores.lessons.getState().installLesson(LESSON_ID);
		await recordFinishedLesson(stores, LESSON_ID);
		device.setConnected(false);
		launchApp(device);
		await openCourse(/restaurant/i);
		await pressButton(/^Lesson 1, done/);
		await pressButton("Role-play the dialogue");

		for (const line of listDialogueLines(await account.getLesson(LESSON_ID))) {
			await expectText(line.explanationEn);
			const isHidden = screen.queryByText(line.textTarget) === null;
			expect(isHidden).toBe(line.speaker === "learner");
			if (isHidden) await pressButton("Show my line");
			await expectText(line.textTarget);
			await pressButton("Continue");
		}
		await expectText("Dialogue complete!");
	});
});

describe("phone voice", () => {
	it("is not offered without a voice for the study language", async () => {
		const { device } = await createLearner(server);
		device.services.speech.listLanguages = async () => ["de"];
		launchApp(device);
		await openProfileLink("Settings");
		await screen.findByText("THEME");
		expect(screen.queryByText("This phone's voice")).toBeNull();
	});

	it("has a sample of each choice", async () => {
		const { services } = (await createPhoneVoiceLearner()).device;
		await pressButton("Play a sample: Gangway's voice");
		await pressButton("Play a sample: This phone's voice");
		expect(services.audio.play).toHaveBeenCalledTimes(1);
		expect(services.speech.speak).toHaveBeenCalledTimes(1);
	});

	it("replaces a rendered clip", async () => {
		const { account, device } = await createPhoneVoiceLearner();
		const [word] = (await account.getLesson(LESSON_ID)).items;
		restartApp(device);
		await pressButton("Continue");
		await pressButton("Play");
		expect(device.services.speech.speak).toHaveBeenCalledWith(word.textTarget, {
			studyLang: "en",
			rate: 1,
		});
		expect(device.services.audio.play).not.toHaveBeenCalled();
	});

	it("gives way to an editor's recording", async () => {
		const { account, device } = await createPhoneVoiceLearner();
		const lesson = await account.getLesson(LESSON_ID);
		lesson.items[0].isRecording = true;
		device.transport = routeRequests("/lessons/", async () => Response.json(lesson));
		restartApp(device);
		await pressButton("Continue");
		await pressButton("Play");
		expect(device.services.audio.play).toHaveBeenCalled();
		expect(device.services.speech.speak).not.toHaveBeenCalled();
	});
});
