import { screen, waitFor } from "@testing-library/react-native";
import { addDays, DAY_MS, toLocalDate } from "../../src/domain/dates";
import { expectLabel, expectText, launchApp, pressButton } from "../support/appDriver";
import { createLearner } from "../support/fakeDevice";
import { openStores, recordFinishedLesson } from "../support/storeDriver";
import { setUpServer } from "../support/testServer";

const server = setUpServer();
const CARDS_PER_LESSON = 4;

async function openReviewAfterLesson({ daysAgo }) {
	const { account, device } = await createLearner(server);
	await account.finishLessons(["en-a1-lesson-1"], daysAgo);
	launchApp(device);
	await screen.findByLabelText("50 points");
	await pressButton(/^Daily review/);
	return account;
}

async function rateCards(buttonNames) {
	for (const buttonName of buttonNames) {
		await pressButton("Show answer");
		await pressButton(buttonName);
	}
}

function rateAllCards(buttonName) {
	return rateCards(Array(CARDS_PER_LESSON).fill(buttonName));
}

function expectFirstCard(account, expectedFields) {
	return waitFor(async () => {
		const { reviewCards } = await account.getState();
		expect(reviewCards.find(({ itemId }) => itemId.endsWith(".w1"))).toMatchObject(expectedFields);
	});
}

it("schedules a card of yesterday's lesson 3 days ahead when it was known", async () => {
	const account = await openReviewAfterLesson({ daysAgo: 1 });
	await rateAllCards("I knew it");

	const expectedDates = Array(CARDS_PER_LESSON).fill(addDays(toLocalDate(server.getNow()), 3));
	await waitFor(async () => {
		const { reviewCards } = await account.getState();
		expect(reviewCards.map(({ dueDate }) => dueDate)).toEqual(expectedDates);
	});
});

it("restarts the streak at 1 when a review follows a missed day", async () => {
	const account = await openReviewAfterLesson({ daysAgo: 2 });
	await rateAllCards("I knew it");

	await expectLabel("1 day streak");
	await waitFor(async () =>
		expect((await account.getState()).user).toMatchObject({ points: 70, streakDays: 1 }),
	);
});

it("repeats a forgotten card at the end without rating it again", async () => {
	const account = await openReviewAfterLesson({ daysAgo: 1 });
	await rateCards(["I forgot", "I knew it", "I knew it", "I knew it", "Not yet", "Got it"]);

	await expectLabel("3/4 correct");
	await expectFirstCard(account, { lapses: 1, reviewCount: 1, intervalDays: 1 });
});

it("keeps only the corrected answer after an undo", async () => {
	const account = await openReviewAfterLesson({ daysAgo: 1 });
	await rateCards(["I knew it"]);
	await pressButton("Undo the last answer");
	await pressButton("I forgot");
	await pressButton("Close");

	await expectFirstCard(account, { lapses: 1, reviewCount: 1, intervalDays: 1, ease: 2.3 });
});

it("awards the review's points once when its last answer is undone", async () => {
	const account = await openReviewAfterLesson({ daysAgo: 1 });
	await rateAllCards("I knew it");
	await pressButton("Undo the last answer");
	await pressButton("I forgot");
	await pressButton("Close");

	await waitFor(async () => {
		const { user, reviewCards } = await account.getState();
		expect(reviewCards.filter(({ lapses }) => lapses === 1)).toHaveLength(1);
		expect(user.points).toBe(70);
	});
});

it("says when the next cards come while nothing is due", async () => {
	await openReviewAfterLesson({ daysAgo: 0 });
	await expectText("Nothing to review now");
	await expectText("Your next cards come tomorrow.");
});

it("reviews offline on a new phone after one sync", async () => {
	const { account, device } = await createLearner(server);
	const { reviewCards } = await account.finishLessons(["en-a1-lesson-1"], 1);
	await (await openStores(device)).progress.getState().sync();
	device.setConnected(false);
	launchApp(device);
	await pressButton(/^Daily review/);
	await pressButton("Show answer");

	const shownCards = reviewCards.filter(({ textTarget }) => screen.queryByText(textTarget));
	expect(shownCards).toHaveLength(1);
});

it("reviews a lesson that was finished offline and never synced", async () => {
	const { device } = await createLearner(server);
	const stores = await openStores(device);
	await stores.lessons.getState().installLesson("en-a1-lesson-1");
	device.setConnected(false);
	await recordFinishedLesson(stores, "en-a1-lesson-1");
	await server.advanceClock(DAY_MS);

	launchApp(device);
	await pressButton(/^Daily review/);
	await rateAllCards("I knew it");
	await expectLabel("2 day streak");
});

it("starts the review when a new phone's first sync brings due cards", async () => {
	const { account, device } = await createLearner(server);
	await account.finishLessons(["en-a1-lesson-1"], 1);
	device.setConnected(false);
	launchApp(device);
	await pressButton(/^Daily review/);
	await expectText("Nothing to review now");

	device.setConnected(true);
	await expectText("Show answer");
});
