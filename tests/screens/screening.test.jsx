import { screen } from "@testing-library/react-native";
import {
	answerQuestions,
	expectText,
	launchApp,
	openCourse,
	openTab,
	pressButton,
} from "../support/appDriver";
import { createLearner } from "../support/fakeDevice";
import { setUpServer } from "../support/testServer";

const server = setUpServer();

it("opens the Paywall without a plan", async () => {
	launchApp((await createLearner(server)).device);
	await openCourse(/^Screening test practice/);
	await expectText("Practise the agency's test");
});

it("shows the score by skill and explains each mistake", async () => {
	const { account, device } = await createLearner(server, { tier: "premium" });
	launchApp(device);
	await openTab("Courses");
	await screen.findByLabelText("C2, open");
	await pressButton(/^Screening test practice/);
	await pressButton("Start");
	await answerQuestions({ questionCount: 50, correctCount: 49 });
	await pressButton("Submit answers");

	await expectText("98%");
	await expectText("14 of 14");
	const [{ id }] = (await account.callApi("GET", "/exams?studyLang=en")).attempts;
	const { mistakes } = await account.callApi("GET", `/exams/${id}`);
	await expectText(mistakes[0].explanationEn);
});
