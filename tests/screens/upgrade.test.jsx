import {
	answerExercise,
	expectLabel,
	expectText,
	launchApp,
	openCourse,
	openProfileLink,
	openTab,
	pressButton,
	typeText,
} from "../support/appDriver";
import { setUpServer } from "../support/testServer";
import { createVersion1Learner } from "../support/version1Phone";

const server = setUpServer();

describe("offline on the storage of version 1.0.0", () => {
	beforeEach(async () => {
		const { device } = await createVersion1Learner(server);
		device.setConnected(false);
		launchApp(device);
	});

	it("shows the points of the snapshot and the queue", async () => {
		await expectLabel("210 points");
	});

	it("resumes the half-played lesson, with its missed exercise", async () => {
		await pressButton("Continue");
		await answerExercise({ format: "word_order", answer: "the soup of the day" });
		await pressButton("Continue");
		await answerExercise({ format: "listen_and_pick", answer: "cabin 15" });
		await pressButton("Continue");
		await expectText(/bring the menu/);
	});

	it("shows the waiting download in its course", async () => {
		await openCourse(/A1/);
		await expectText(/Waiting for/);
	});

	it("finds a word of a downloaded lesson", async () => {
		await openTab("Phrases");
		await typeText(/^Search/, "table");
		await expectText("table 3");
	});

	it("lists the downloaded lessons", async () => {
		await openProfileLink(/^Downloads/);
		await expectText(/2 (of 4 )?lessons/);
	});

	it("offers practice on the stored cards", async () => {
		await openTab("Practice");
		await expectText(/^6 questions/);
	});
});
