import { screen } from "@testing-library/react-native";
import {
	expectText,
	launchApp,
	openCourse,
	openTab,
	pressButton,
	switchStudyLanguage,
} from "../support/appDriver";
import { createLearner } from "../support/fakeDevice";
import { listLessonIds } from "../support/serverClient";
import { setUpServer } from "../support/testServer";

const server = setUpServer();

it("opens the Paywall for lesson 4 of A1 without a subscription", async () => {
	launchApp((await createLearner(server)).device);
	await openCourse("A1, current level");
	await pressButton(/^Lesson 4, locked/);
	await expectText("Continue A1");
});

it("offers to unlock the next lesson when it is locked", async () => {
	const { account, device } = await createLearner(server);
	await account.finishLessons(listLessonIds("en-a1", 3));
	launchApp(device);
	await openCourse("A1, current level");
	await expectText("Unlock lesson 4");
});

it.each([1, 2, 3])("opens lesson %i of A1 without a subscription", async (order) => {
	launchApp((await createLearner(server)).device);
	await openCourse("A1, current level");
	await pressButton(new RegExp(`^Lesson ${order},`));
	await expectText("NEW WORD");
});

it("opens the Paywall for a locked level", async () => {
	launchApp((await createLearner(server)).device);
	await openCourse("B1, locked");
	await expectText(/^Unlock /);
});

it("locks the exam row while 39 of 40 lessons are done", async () => {
	const { account, device } = await createLearner(server, { tier: "premium" });
	await account.finishLessons(listLessonIds("en-a1", 39));
	launchApp(device);
	await openCourse("A1, current level");
	const name = "A1 exam, Finish 1 more lesson to unlock it, locked";
	expect(await screen.findByRole("button", { name })).toBeDisabled();
});

it("keeps English B1 progress across a switch to German and back", async () => {
	const { account, device } = await createLearner(server, { tier: "premium" });
	await account.finishLessons(listLessonIds("en-b1", 2));
	launchApp(device);

	await switchStudyLanguage("de");
	await openTab("Courses");
	await expectText("GENERAL GERMAN");
	await pressButton("B1, open");
	await expectText("0 of 4");
	await pressButton("Back");

	await switchStudyLanguage("en");
	await openCourse("B1, open");
	await expectText("2 of 4");
});
