import { screen, waitFor } from "@testing-library/react-native";
import { AppError } from "../../src/domain/appError";
import {
	chooseOption,
	expectText,
	launchApp,
	openProfileLink,
	openTab,
	pressButton,
	restartApp,
	runInBackground,
	switchStudyLanguage,
} from "../support/appDriver";
import { createLearner } from "../support/fakeDevice";
import { startLesson } from "../support/lessonDriver";
import { setUpServer } from "../support/testServer";

const server = setUpServer();
const VOICES = [
	{ id: "ava", locale: "en-US", isEnhanced: true },
	{ id: "samantha", locale: "en-US", isEnhanced: false },
	{ id: "anna", locale: "de-DE", isEnhanced: true },
];

const listUtterances = ({ services }) =>
	services.speech.speak.mock.calls.map(([{ voice, text }]) => `${voice.id}: ${text}`);

function installVoices({ services }, voices = VOICES) {
	services.speech.listVoices = async () => voices;
}

function startFirstLesson(options) {
	return startLesson(server, { ...options, prepareDevice: installVoices });
}

function expectClip({ services }, { audioUrl }) {
	return waitFor(() =>
		expect(services.audio.play).toHaveBeenCalledWith(expect.stringContaining(audioUrl), {
			rate: 1,
		}),
	);
}

it("plays one sentence in each voice before the first lesson", async () => {
	const { device, lesson } = await startFirstLesson();
	await chooseOption("Phone voice 2");
	await chooseOption("Gangway's voice");
	await expectClip(device, lesson.items[2]);
	expect(listUtterances(device)).toEqual([
		"ava: What would you like?",
		"samantha: What would you like?",
	]);
});

it("keeps the chosen voice across a restart", async () => {
	const { device } = await startFirstLesson();
	await chooseOption("Phone voice 2");
	await pressButton("Use this voice");
	restartApp(device);
	device.services.speech.speak.mockClear();
	await pressButton("Continue");
	await waitFor(() => expect(listUtterances(device)).toEqual(["samantha: wine"]));
});

it("asks again for the other study language", async () => {
	const { device } = await startFirstLesson();
	await pressButton("Use this voice");
	restartApp(device);
	await switchStudyLanguage("de");
	await openTab("Home");
	await pressButton("Continue");
	await expectText("Which voice is clearest?");
});

it("plays the clip when the chosen voice fails", async () => {
	const { device, item } = await startFirstLesson();
	await pressButton("Use this voice");
	device.services.speech.speak.mockRejectedValue(
		new AppError("playback_failed", "voice ava failed"),
	);
	await pressButton("Play");
	await expectClip(device, item);
});

it("plays the clip once the chosen voice is uninstalled", async () => {
	const { device, item } = await startFirstLesson();
	await pressButton("Use this voice");
	await runInBackground(device, () => installVoices(device, VOICES.slice(1)));
	await pressButton("Play");
	await expectClip(device, item);
});

it("speaks a grammar example, which has no clip, for a learner who chose the clips", async () => {
	const { device } = await startFirstLesson({ step: "grammar" });
	await pressButton("Dismiss");
	await pressButton("Play: I would like tea.");
	expect(listUtterances(device).at(-1)).toBe("ava: I would like tea.");
});

it("says how to install a voice, and offers it once it is installed", async () => {
	const { device } = await createLearner(server);
	launchApp(device);
	await openProfileLink("Settings");
	await pressButton(/^Voice/);
	await expectText(/This phone has no English voice/);
	await runInBackground(device, () => installVoices(device));
	expect(await screen.findByRole("radio", { name: "Phone voice 1" })).toBeChecked();
});
