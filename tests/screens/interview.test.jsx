import { screen } from "@testing-library/react-native";
import {
	chooseOption,
	expectLabel,
	expectText,
	launchApp,
	openTab,
	pressButton,
	pressControl,
	restartApp,
	typeText,
} from "../support/appDriver";
import { replyWithNotFound } from "../support/downloadDriver";
import { createLearner } from "../support/fakeDevice";
import { setUpServer } from "../support/testServer";
import { refuseConnection, routeRequests } from "../support/transports";

const server = setUpServer();
const INTRODUCTION = /Tell me about yourself/;

async function openMyInterview() {
	await openTab("Practice");
	await pressButton(/^My interview/);
}

async function launchMyInterview(settings, prepareDevice) {
	const { device } = await createLearner(server, settings);
	prepareDevice?.(device);
	launchApp(device);
	await openMyInterview();
	return device;
}

async function recordAnswer() {
	await pressButton("Record my answer");
	await pressButton("Stop recording");
}

it("keeps a prepared and recorded introduction over an offline restart", async () => {
	const device = await launchMyInterview();
	await pressButton(INTRODUCTION);
	await pressButton("Fill in the blanks");
	await typeText("Type it", "Çağrı");
	await pressButton("Save");
	await chooseOption("calm");
	await pressButton("Rehearse");
	await recordAnswer();
	await pressButton("Again, with less text");
	await expectLabel("My n… is Ç…. I a… calm.");

	device.transport = refuseConnection;
	restartApp(device);
	await openMyInterview();
	await pressButton(INTRODUCTION);
	await pressButton("My recording");

	await expectLabel("My name is Çağrı. I am calm.");
	expect(device.services.audio.play.mock.lastCall[0]).toMatch(/recordings\/.*about-yourself/);
});

it("loses no typed text on leaving a blank or the editor", async () => {
	await launchMyInterview();
	await pressButton(INTRODUCTION);
	await pressButton("your name: empty");
	await typeText("Type it", "Ece");
	await pressButton("Dismiss");
	await expectLabel("your name: Ece");

	await pressButton("Edit the whole text");
	await typeText("Your answer", "I am Ece from Kaş.");
	await pressButton("Back");
	await pressButton("Stay");
	await pressButton("Save");

	await expectText("I am Ece from Kaş.");
});

it("speaks the learner's own answer with the phone's voice", async () => {
	const { services } = await launchMyInterview({}, ({ services: { speech } }) => {
		speech.listVoices = async () => [{ id: "voice", locale: "en-US", isEnhanced: false }];
	});
	await pressButton(INTRODUCTION);
	await pressButton("Edit the whole text");
	await typeText("Your answer", "I am Ece.");
	await pressButton("Save");
	await pressButton("Hear the text");

	expect(services.speech.speak.mock.lastCall[0].text).toBe("I am Ece.");
});

it("leads a free learner from the second question to the plans", async () => {
	await launchMyInterview();
	await pressButton(/What is your strength.*locked/);
	await expectText("Prepare every interview answer");
});

it("asks six questions without text, and lists the answers that failed the self-check", async () => {
	await launchMyInterview({ tier: "premium" });
	await pressButton(/^Mock interview(?!.*locked)/);
	await pressButton("Start the interview");
	await recordAnswer();
	expect(screen.queryByText(INTRODUCTION)).toBeNull();
	await pressButton("Continue");
	for (let index = 1; index < 6; index += 1) await pressButton("Go on without recording");

	await pressButton("My recording");
	for (const name of [/understood/, /main points/, /pauses/]) await pressControl("checkbox", name);
	await pressButton("Continue");
	for (let index = 1; index < 6; index += 1) await pressButton("None of these is true");

	await expectText("By your own check, 1 of 6 answers went well.");
	expect(screen.getAllByText("Listen to the question a few more times.")).toHaveLength(5);
});

it("continues a mock interview without clips and without the microphone", async () => {
	await launchMyInterview({ tier: "premium" }, (device) => {
		device.recorder.requestPermission.mockResolvedValue(false);
		device.transport = routeRequests(".mp3", replyWithNotFound);
	});
	await pressButton(/^Mock interview(?!.*locked)/);
	await pressButton("Start the interview");
	await expectText(INTRODUCTION);
	await pressButton("Record my answer");
	await expectText(/may not use the microphone/);
	await pressButton("Continue");

	await expectText("What is your strength?");
});
