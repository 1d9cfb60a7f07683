import { screen } from "@testing-library/react-native";
import { expectText, launchApp, openCourse, openTab, pressButton } from "../support/appDriver";
import { takeScreening } from "../support/examSetup";
import { createLearner } from "../support/fakeDevice";
import { setUpServer } from "../support/testServer";

const server = setUpServer();

it("opens the Paywall without a subscription", async () => {
	launchApp((await createLearner(server)).device);
	await openCourse(/^Screening test practice/);
	await expectText("Practise the agency's test");
});

/** Opens the introduction of a learner who has taken `resultCount` screening tests. */
async function openIntroduction(resultCount) {
	const { account, device } = await createLearner(server, { tier: "premium" });
	const results = [];
	while (results.length < resultCount) results.push(await takeScreening(server, account));
	launchApp(device);
	await openTab("Courses");
	await screen.findByLabelText("C2, open");
	await pressButton(/^Screening test practice/);
	return results;
}

it("shows the score by skill and explains a skipped question", async () => {
	const [{ mistakes }] = await openIntroduction(1);
	await pressButton(/^98%/);

	await expectText("14 of 14");
	await expectText("Not answered");
	expect(screen.queryByRole("radio")).toBeNull();
	await expectText(mistakes[0].explanationEn);
});

it("leads from Try again to the introduction, where both results stay", async () => {
	await openIntroduction(1);
	await pressButton("Start");
	await pressButton("All questions");
	await pressButton("Submit answers");
	await pressButton("Try again");

	await expectText("Start");
	expect(screen.getAllByRole("button", { name: /^(0|98)%/ })).toHaveLength(2);
});

it("states the limit at the eleventh start in an hour", async () => {
	await openIntroduction(10);
	await pressButton("Start");
	await expectText(/10 times an hour and 30 times a day/);
});
