import { DAY_MS } from "../../src/domain/dates";
import {
	addPhone,
	buildPhraseEvent,
	LESSON_ID,
	PHRASE_ID,
	WORD_ID,
} from "../support/progressDriver";
import { setUpServer } from "../support/testServer";
import { loseResponse } from "../support/transports";

const server = setUpServer();
const BACKED_UP_LESSON_ID = "en-a1-lesson-2";
let account;
let phone;

/** The phone has two finished lessons, worth 140 points, of which the backup lacks the second. */
beforeEach(async () => {
	account = await server.createAccount();
	await account.finishLessons([BACKED_UP_LESSON_ID]);
	phone = await addPhone(server, account);
	await phone.finishLesson();
	await phone.syncProgress();
});

/**
 * Points `phones` at a second account that holds only the backup's rows. Like a restored database,
 * it has not issued their cursors.
 */
async function restoreBackup(...phones) {
	const restoredAccount = await server.createAccount();
	await restoredAccount.finishLessons([BACKED_UP_LESSON_ID]);
	for (const { device, restartApp } of phones) {
		device.session = { ...device.session, token: (await restoredAccount.createSession()).token };
		await restartApp();
	}
	return restoredAccount;
}

async function expectBothLessons(restoredAccount) {
	const { lessonProgress, user } = await restoredAccount.getState();
	expect(lessonProgress).toMatchObject([
		{ lessonId: BACKED_UP_LESSON_ID },
		{ lessonId: LESSON_ID, status: "done", score: 4 },
	]);
	expect(user.points).toBe(140);
}

it("sends a finished lesson again", async () => {
	const restoredAccount = await restoreBackup(phone);
	await phone.syncProgress();
	await expectBothLessons(restoredAccount);
});

it("sends it although the first response is lost", async () => {
	const restoredAccount = await restoreBackup(phone);
	await phone.failSync(loseResponse);
	await phone.syncProgress();
	await expectBothLessons(restoredAccount);
});

it("sends it once after a crash before the new snapshot is stored", async () => {
	const restoredAccount = await restoreBackup(phone);
	jest.spyOn(phone.device.services.files, "write").mockRejectedValueOnce(new Error("killed"));
	await expect(phone.syncProgress()).rejects.toMatchObject({ code: "storage_failed" });
	await phone.restartApp();
	await phone.syncProgress();
	await expectBothLessons(restoredAccount);
});

it("counts it once when two phones send it at the same time", async () => {
	const otherPhone = await addPhone(server, account);
	const restoredAccount = await restoreBackup(phone, otherPhone);
	await Promise.all([phone.syncProgress(), otherPhone.syncProgress()]);
	await expectBothLessons(restoredAccount);
});

it("sends own phrases, favourites and the dates of reviews again", async () => {
	await server.advanceClock(DAY_MS);
	await phone.reviewCards([WORD_ID]);
	await phone.savePhrase("Mind the step");
	await phone.recordEvent("favorite_changed", { itemId: PHRASE_ID, isFavorite: true });
	await phone.syncProgress();
	const studyDates = [...phone.getProgress().studyDates];
	await server.advanceClock(DAY_MS);

	const restoredAccount = await restoreBackup(phone);
	await phone.syncProgress();
	expect(await restoredAccount.getState()).toMatchObject({
		phrases: [{ textTarget: "Mind the step" }],
		favorites: [{ itemId: PHRASE_ID, isFavorite: true }],
		studyDates: expect.arrayContaining(studyDates),
	});
});

it("sends an interview answer with its rehearsal and self-check again", async () => {
	const lessonId = "en-interview-questions-about-yourself";
	await phone.getState().recordEvents([
		{
			type: "interview_answer_saved",
			lessonId,
			answerText: "I am Ece.",
			blankValues: { name: "Ece" },
		},
		{ type: "interview_answer_rehearsed", lessonId, rehearsalLevel: 2 },
		{ type: "interview_answer_checked", lessonId, passedChecks: ["fluent"] },
	]);
	await phone.syncProgress();
	const expected = phone.getProgress().interviewAnswers.get(lessonId);

	const restoredAccount = await restoreBackup(phone);
	await phone.syncProgress();
	expect((await restoredAccount.getState()).interviewAnswers).toEqual([expected]);
});

it("adds a requested card again", async () => {
	const itemId = "en-a1-lesson-3.s1";
	await phone.recordEvent("card_added", { itemId });
	await phone.syncProgress();
	await restoreBackup(phone);
	await phone.syncProgress();
	expect(phone.getProgress().cards.has(itemId)).toBe(true);
});

it("keeps an unsynced edit of a lost phrase", async () => {
	await phone.savePhrase("Mind the step");
	await phone.syncProgress();
	await restoreBackup(phone);
	await phone.savePhrase("Mind your head");
	await phone.syncProgress();
	expect(phone.getProgress().phrases.get(PHRASE_ID).textTarget).toBe("Mind your head");
});

it("keeps an unsynced rating of a lost card", async () => {
	await restoreBackup(phone);
	await server.advanceClock(DAY_MS);
	await phone.reviewCards([WORD_ID]);
	await phone.syncProgress();
	expect(phone.getProgress().cards.get(WORD_ID).reviewCount).toBe(1);
	expect(phone.getState()).toMatchObject({ pendingCount: 0, rejectionCodes: [] });
});

it("sends a lost lesson's mistakes again", async () => {
	const missedItemIds = [`${LESSON_ID}.e2`];
	await phone.recordEvent("lesson_finished", {
		lessonId: LESSON_ID,
		missedItemIds,
		cardItemIds: [],
	});
	await phone.syncProgress();
	await restoreBackup(phone);
	await phone.syncProgress();
	expect(phone.getProgress().lessons.get(LESSON_ID).mistakeItemIds).toEqual(missedItemIds);
});

it("deletes a phrase again that the backup brought back", async () => {
	await phone.savePhrase("Mind the step");
	await phone.recordEvent("phrase_deleted", { phraseId: PHRASE_ID });
	await phone.syncProgress();
	const restoredAccount = await restoreBackup(phone);
	await restoredAccount.sendEvents([
		{ ...buildPhraseEvent("Mind the step", PHRASE_ID), daysAgo: 1 },
	]);
	await phone.syncProgress();
	expect(phone.getProgress().phrases.get(PHRASE_ID).isDeleted).toBe(true);
});
