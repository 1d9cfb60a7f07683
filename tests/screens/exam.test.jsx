import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { NO_ANSWER } from "../../src/domain/assessments";
import { DAY_MS, HOUR_MS } from "../../src/domain/dates";
import {
	answerQuestions,
	chooseOption,
	expectText,
	launchApp,
	openCourse,
	openTab,
	pressButton,
	restartApp,
	runInBackground,
	typeText,
} from "../support/appDriver";
import { createExamCandidate, saveCorrectAnswers, takeExam } from "../support/examSetup";
import { createLearner } from "../support/fakeDevice";
import { listLessonIds } from "../support/serverClient";
import { setUpServer } from "../support/testServer";
import { loseResponse, refuseConnection, routeRequests } from "../support/transports";

const server = setUpServer();
const MINUTE_MS = 60_000;

async function openExamIntroduction() {
	await openCourse("A1, current level");
	await pressButton(/^A1 exam/);
}

async function startExam(transport = fetch) {
	const learner = await createExamCandidate(server);
	learner.device.transport = transport;
	launchApp(learner.device);
	await openExamIntroduction();
	await pressButton("Start");
	await screen.findByText("1/30");
	return learner;
}

async function expectFirstAnswerSaved(account) {
	const [{ id }] = (await account.callApi("GET", "/exams?studyLang=en")).attempts;
	await waitFor(async () =>
		expect((await account.callApi("GET", `/exams/${id}`)).answers[0]).not.toBe(NO_ANSWER),
	);
}

it("issues a verifiable certificate for 23 of 30 correct answers", async () => {
	await startExam();
	await answerQuestions({ questionCount: 30, correctCount: 23 });
	await pressButton("Submit answers");
	await pressButton("View certificate");

	const code = (await screen.findByText(/^[A-Z2-9]{10}$/)).props.children;
	const page = await server.getVerificationPage(code);
	expect(page).toContain("Çağrı İşıköz");
	expect(page).toContain("A1");
});

it("earns a position certificate that the public page verifies", async () => {
	const { account, device } = await createLearner(server, { tier: "premium" });
	await account.finishLessons(listLessonIds("en-restaurant", 4));
	launchApp(device);
	await openCourse(/, 4 of 4$/);
	await pressButton(/^Restaurant English exam/);
	await pressButton("Start");
	await answerQuestions({ questionCount: 30, correctCount: 21 });
	await pressButton("Submit answers");
	await pressButton("Get my certificate");
	await typeText("Full name", "Ayşe Yılmaz");
	await pressButton("Preview");
	await pressButton("Issue my certificate");

	const code = (await screen.findByText(/^[A-Z2-9]{10}$/)).props.children;
	const page = await server.getVerificationPage(code);
	expect(page).toContain("Valid certificate");
	expect(page).toContain("Ayşe Yılmaz");
	expect(page).toContain("Restaurant English");
});

it("shows Premium a 24-hour wait after a score of 60%", async () => {
	await startExam();
	await answerQuestions({ questionCount: 30, correctCount: 18 });
	await pressButton("Submit answers");
	await expectText("60%");
	await pressButton("Close");
	await pressButton(/^A1 exam/);

	await expectText(/You can try again in (24:00:00|23:59:\d\d)/);
	expect(screen.queryByRole("button", { name: "Start" })).toBeNull();
});

it.each([
	[15, 1],
	[14, 0],
])(
	"offers a retry with Gold only from half correct (%i of 30)",
	async (correctCount, offerCount) => {
		const { account, device } = await createExamCandidate(server);
		await takeExam(server, account, correctCount);
		launchApp(device);
		await openExamIntroduction();
		await expectText(/You can try again in/);
		expect(screen.queryAllByRole("button", { name: "Retry now with Gold" })).toHaveLength(
			offerCount,
		);
	},
);

it("lets Gold retry at once", async () => {
	const { account, device } = await createExamCandidate(server, { tier: "gold" });
	await takeExam(server, account, 18);
	launchApp(device);
	await openExamIntroduction();
	await pressButton("Start");
	await expectText("1/30");
});

it("lets a learner whose subscription has ended sit the current level's exam", async () => {
	const { device } = await createExamCandidate(server);
	await server.advanceClock(40 * DAY_MS);
	launchApp(device);
	await openExamIntroduction();
	await pressButton("Start");
	await expectText("1/30");
});

it("leaves 10 minutes after 30 minutes have passed and the clock was set back", async () => {
	const { device } = await startExam();
	device.setConnected(false);
	await runInBackground(device, async () => {
		await server.advanceClock(30 * MINUTE_MS);
		device.clockErrorMs = -HOUR_MS;
	});
	await expectText(/^(10:0\d|09:\d\d)$/);
});

it("keeps the attempt open when the clock is set forward", async () => {
	const { device } = await startExam();
	await runInBackground(device, () => Object.assign(device, { clockErrorMs: HOUR_MS }));
	await expectText(/^(40:00|39:\d\d)$/);
});

it("scores the saved answers when the time runs out", async () => {
	const { account } = await startExam();
	await chooseOption("correct option");
	await expectFirstAnswerSaved(account);

	await server.advanceClock(41 * MINUTE_MS);
	await expectText("1 of 30 correct");
});

it("resumes from Home at the next question after an offline restart", async () => {
	const { device } = await startExam();
	device.setConnected(false);
	await chooseOption("correct option");
	await expectText(/You are offline/);

	restartApp(device);
	await pressButton(/In progress/);
	await pressButton("Resume");
	await expectText("2/30");
});

it("asks for a connection when offline", async () => {
	const { device } = await createExamCandidate(server);
	launchApp(device);
	await screen.findByLabelText("2,000 points");
	await openCourse("A1, current level");
	device.setConnected(false);
	await pressButton(/^A1 exam/);
	await expectText("Connect to continue.");
});

it("sends an answer that was given offline after the learner has left the exam", async () => {
	const { account, device } = await startExam();
	device.setConnected(false);
	await chooseOption("correct option");
	await pressButton("Close");
	await pressButton("Leave");
	device.setConnected(true);
	await expectFirstAnswerSaved(account);
});

it("starts with a disabled play button when the clips cannot be downloaded", async () => {
	await startExam(routeRequests("/media/", refuseConnection));
	expect(screen.getByRole("button", { name: "Play" })).toBeDisabled();
});

it("ignores a tap on Submit answers that follows the tap that revealed it", async () => {
	const { device } = await startExam();
	device.services.doubleTapIntervalMs = HOUR_MS;
	await pressButton("All questions");
	await userEvent.press(screen.getByRole("button", { name: "Submit answers" }));
	expect(screen.getByText("30 questions have no answer yet.")).toBeOnTheScreen();
});

it("removes a submitted exam from Home", async () => {
	await startExam();
	await pressButton("All questions");
	await pressButton("Submit answers");
	await expectText("Not this time");
	await pressButton("Close");
	await pressButton("Back");
	await openTab("Home");
	await expectText("Daily review");
	expect(screen.queryByText("A1 exam")).toBeNull();
});

it("shows a pass without a certificate name in the exam row", async () => {
	const { account, device } = await createExamCandidate(server, { certificateName: undefined });
	await takeExam(server, account, 23);
	launchApp(device);
	await openCourse(/^A1,/);
	await expectText("Passed. Confirm your name to get the certificate.");
});

it("enables the play button once a failed clip arrives", async () => {
	const { device } = await startExam(routeRequests("/media/", refuseConnection));
	await expectText(/The sound is still loading/);
	device.transport = fetch;
	expect(await screen.findByRole("button", { name: "Play", disabled: false })).toBeOnTheScreen();
});

it("shows the result without a request after the submission", async () => {
	const { device } = await startExam();
	device.transport = (request) =>
		request.method === "PATCH" ? fetch(request) : refuseConnection();
	await pressButton("All questions");
	await pressButton("Submit answers");
	await expectText("0 of 30 correct");
});

it("leads from Home to the pass of an exam that timed out while the app was closed", async () => {
	const { account, device } = await startExam();
	screen.unmount();
	await saveCorrectAnswers(server, account, { count: 25 });
	await server.advanceClock(41 * MINUTE_MS);
	launchApp(device);
	await pressButton(/Time is up/);
	await expectText("You passed A1!");
});

it("shows the pass when Resume is tapped after the deadline", async () => {
	const { account, device } = await startExam();
	await saveCorrectAnswers(server, account, { count: 25 });
	device.setConnected(false);
	restartApp(device);
	await pressButton(/In progress/);
	await server.advanceClock(41 * MINUTE_MS);

	await pressButton("Resume");
	device.setConnected(true);
	await expectText("You passed A1!");
});

it("shows the exam on Home when the reply to Start is lost", async () => {
	const { device } = await createExamCandidate(server);
	device.transport = routeRequests("/exams", loseResponse);
	launchApp(device);
	await openExamIntroduction();
	await pressButton("Start");

	device.transport = fetch;
	restartApp(device);
	await expectText(/In progress/);
});

it("says that an answer submitted offline arrived too late", async () => {
	const { device } = await startExam();
	device.setConnected(false);
	await chooseOption("correct option");
	await pressButton("All questions");
	await pressButton("Submit answers");
	await expectText(/^1 answer is still on this phone/);

	await server.advanceClock(41 * MINUTE_MS);
	device.setConnected(true);
	await expectText(/^1 answer arrived too late/);
	await expectText("This attempt does not count");
});

it("shows the result when another phone submits", async () => {
	const { account } = await startExam();
	await saveCorrectAnswers(server, account, { count: 3, isSubmitted: true });
	await expectText("3 of 30 correct");
});
