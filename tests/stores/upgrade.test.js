import { waitFor } from "@testing-library/react-native";
import { getQueueSummary, listInstalledIds, listMissingUrls } from "../support/downloadDriver";
import { addPhone, openPhone } from "../support/progressDriver";
import { setUpServer } from "../support/testServer";
import { createVersion1Learner } from "../support/version1Phone";

const server = setUpServer();
const HALF_PLAYED_LESSON_ID = "en-a1-lesson-3";
let account;
let attemptId;
let phone;

beforeEach(async () => {
	const learner = await createVersion1Learner(server);
	({ account, attemptId } = learner);
	phone = await openPhone(learner.device);
});

function expectAllProgress({ user, lessons, cards, phrases, studyDates, favoriteIds }) {
	expect(user.points).toBe(210);
	expect([...studyDates].sort()).toEqual(["2027-01-05", "2027-01-06", "2027-01-07"]);
	expect(lessons.toObject()).toMatchObject({
		"en-a1-lesson-1": { status: "done", score: 3 },
		"en-a1-lesson-2": { status: "done", score: 4 },
		[HALF_PLAYED_LESSON_ID]: {
			stepIndex: 7,
			correctItemIds: [`${HALF_PLAYED_LESSON_ID}.e1`],
			retryItemIds: [`${HALF_PLAYED_LESSON_ID}.e2`],
		},
	});
	expect(cards.size).toBe(10);
	expect(cards.get("en-a1-lesson-1.w1").intervalDays).toBe(3);
	expect(cards.get("en-a1-lesson-1.w2").lapses).toBe(1);
	const phraseTexts = [...phrases.values()].flatMap(({ textTarget }) => textTarget ?? []);
	expect(phraseTexts.sort()).toEqual(["Enjoy your meal", "Mind the step"]);
	expect([...favoriteIds]).toEqual([`${HALF_PLAYED_LESSON_ID}.w2`]);
}

it("opens the snapshot, the queued events and the half-played lesson without a request", () => {
	expectAllProgress(phone.getProgress());
	expect(phone.device.requestedPaths).toEqual([]);
});

it("sends the queued events", async () => {
	await phone.syncProgress();
	expectAllProgress((await addPhone(server, account)).getProgress());
});

it("fetches the fields that the old snapshot lacks, once", async () => {
	await phone.syncProgress();
	await phone.restartApp();
	expect(phone.getProgress().cards.get("en-a1-lesson-1.s2").speaker).toBe("partner");

	phone.device.requestedPaths = [];
	await phone.syncProgress();
	expect(phone.device.requestedPaths).toEqual(["/sync"]);
});

it("keeps the downloaded lessons and the waiting download", async () => {
	expect(listInstalledIds(phone.stores)).toEqual(["en-a1-lesson-2", HALF_PLAYED_LESSON_ID]);
	expect(await listMissingUrls(phone.stores, HALF_PLAYED_LESSON_ID)).toEqual([]);
	expect(getQueueSummary(phone.stores).pendingIds).toEqual(["en-a1-lesson-4"]);
});

it("sends the answers of the open exam", async () => {
	const { session, connection } = phone.stores;
	const { backgroundSync, stores } = session.getState().learner;
	const stopBackgroundSync = backgroundSync.start({ stores, connection });
	await waitFor(async () => {
		const { answers } = await account.callApi("GET", `/exams/${attemptId}`);
		expect(answers.slice(0, 3)).toEqual([2, 3, -1]);
	}).finally(stopBackgroundSync);
});
