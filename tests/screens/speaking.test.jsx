import { act, screen, waitFor } from "@testing-library/react-native";
import { listDialogueLines, listExercises } from "../../src/domain/lessonItems";
import {
	expectLabel,
	expectText,
	openCourse,
	pressButton,
	restartApp,
	runInBackground,
} from "../support/appDriver";
import { playExercises, playSpeakingTurns, startLesson } from "../support/lessonDriver";
import { setUpServer } from "../support/testServer";

const server = setUpServer();
const OWN_LINE = "What would you like?";
const PARTNER_LINE = "A glass of water, please.";
const RECORDING_URI = "file:///recording.m4a";

const listPlayedUris = ({ services }) => services.audio.play.mock.calls.map(([uri]) => uri);

/** Answers the last exercise of a lesson whose partner speaks first, and hears that line. */
async function startYourTurn() {
	const editLesson = (lesson) => lesson.items.splice(2, 2, ...listDialogueLines(lesson).reverse());
	const learner = await startLesson(server, { step: "listen_and_pick", editLesson });
	await playExercises([learner.item]);
	await pressButton("Play");
	learner.device.services.audio.play.mockClear();
	return learner;
}

/** Starts speaking into a recogniser that ends with `transcript`, and returns its listeners. */
async function speakToRecognizer({ services }, transcript) {
	const session = { stop: async () => ({ uri: RECORDING_URI, transcript }), discard: jest.fn() };
	services.recognizer.start = jest.fn(async () => session);
	await pressButton("Speak");
	return services.recognizer.start.mock.lastCall[1];
}

it("plays a word and then the learner's recording of it", async () => {
	const { device, item } = await startLesson(server);
	await pressButton("Play");
	await pressButton("Say it yourself");
	device.services.audio.play.mockClear();
	await pressButton("Record");
	await pressButton("Stop recording");
	expect(listPlayedUris(device)).toEqual([expect.stringContaining(item.audioUrl), RECORDING_URI]);
});

describe("your turn", () => {
	it("hides both lines, and shows the partner's on request", async () => {
		await startYourTurn();
		expect([OWN_LINE, PARTNER_LINE].map((line) => screen.queryByText(line))).toEqual([null, null]);
		await pressButton("Show the text");
		await expectText(PARTNER_LINE);
	});

	it("plays nothing into the recording, and then the model and the recording", async () => {
		const { device, lesson } = await startYourTurn();
		await pressButton("Speak");
		expect(screen.getByRole("button", { name: "Play" })).toBeDisabled();
		await pressButton("Stop recording");
		const modelUri = expect.stringContaining(listDialogueLines(lesson)[1].audioUrl);
		await waitFor(() => expect(listPlayedUris(device)).toEqual([modelUri, RECORDING_URI]));
	});

	it("shows which words the phone heard, and asks a missed line again", async () => {
		const { device } = await startYourTurn();
		await speakToRecognizer(device, "what you");
		await pressButton("Stop recording");
		await expectText("THE PHONE HEARD 2 OF 4 WORDS");
		await expectText("Not heard: would, like");
		await pressButton("Continue");
		await expectText("Once more");
	});

	it("stops listening once every word is heard", async () => {
		const { device } = await startYourTurn();
		const { onTranscript } = await speakToRecognizer(device, OWN_LINE);
		await act(async () => onTranscript(OWN_LINE));
		await expectText("THE PHONE HEARD 4 OF 4 WORDS");
	});

	it("continues with the recorder when the recogniser fails", async () => {
		const { device } = await startYourTurn();
		const { onFailure } = await speakToRecognizer(device, OWN_LINE);
		await act(onFailure);
		await pressButton("Stop recording");
		await expectText("YOUR LINE");
		expect(device.recorder.start).toHaveBeenCalled();
	});

	it("closes the microphone when the app leaves the foreground", async () => {
		const { device } = await startYourTurn();
		await pressButton("Speak");
		await runInBackground(device, () => expectText("YOUR LINE"));
	});

	it("reaches the summary although the microphone is denied", async () => {
		const { device, lesson } = await startYourTurn();
		device.recorder.requestPermission.mockResolvedValue(false);
		await pressButton("Speak");
		await expectText(/may not use the microphone/);
		await playSpeakingTurns(lesson);
		await expectLabel("+60 points");
	});

	it('is left out of the next lesson after "I can\'t speak now"', async () => {
		const { account, device } = await startYourTurn();
		await pressButton("I can't speak now");
		device.transport = fetch;
		await pressButton("Next lesson");
		await pressButton("Lesson options");
		await pressButton(/^Go to the exercises/);
		await playExercises(listExercises(await account.getLesson("en-starter-lesson-1")));
		await expectLabel("+90 points");
	});
});

it("role-plays a finished lesson offline", async () => {
	const { device, lesson } = await startYourTurn();
	device.setConnected(false);
	restartApp(device);
	await openCourse(/restaurant/i);
	await pressButton(/^Lesson 1, done/);
	await pressButton("Role-play the dialogue");
	await playSpeakingTurns(lesson);
	await expectText("1 of 1 line right the first time");
});
