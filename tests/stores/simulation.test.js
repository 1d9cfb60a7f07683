import { randomUUID } from "node:crypto";
import * as fc from "fast-check";
import { ignoreAppError } from "../../src/domain/appError";
import { addDays, DAY_MS, HOUR_MS, toLocalDate } from "../../src/domain/dates";
import { NEW_RUN } from "../../src/domain/lessonRun";
import { STUDY_LANGS } from "../../src/domain/options";
import { selectDueCards } from "../../src/domain/reviewQueue";
import { createFakeDevice } from "../support/fakeDevice";
import { buildPhraseEvent } from "../support/progressDriver";
import { listLessonIds } from "../support/serverClient";
import { openStores, recordFinishedLesson, recordReview } from "../support/storeDriver";
import { setUpServer } from "../support/testServer";
import {
	duplicateRequest,
	loseResponse,
	refuseConnection,
	replyWithPortalPage,
	replyWithRedirect,
} from "../support/transports";

const server = setUpServer();
const DAY_COUNT = 210;
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 1);
const REVOCATION_DAY_INDEX = 100;
// The first phone has no connection at all for these days, which gives it several batches to send.
const OUTAGE_DAY_RANGE = [40, 130];

const LESSON_IDS = [...listLessonIds("en-a1", 40), ...listLessonIds("de-a1", 40)];
const SHARED_PHRASE_IDS = [1, 2, 3, 4, 5].map((digit) => `phrase-${String(digit).repeat(36)}`);
const LAST_PHRASE_TEXT = "After setting the clock";
const SHIP_TIME_ERRORS_MS = [-5, -1, 0, 1, 5].map((hours) => hours * HOUR_MS);
const FAULTS = [
	"none",
	"offline",
	"lostResponse",
	"duplicate",
	"delayed",
	"portalPage",
	"redirect",
];

const phoneDayArbitrary = fc.record({
	finishedLessonId: fc.option(fc.constantFrom(...LESSON_IDS), { freq: 2 }),
	correctCount: fc.nat(4),
	startedLessonId: fc.option(fc.constantFrom(...LESSON_IDS), { freq: 2 }),
	rating: fc.constantFrom("knew", "forgot", null),
	shouldUndo: fc.boolean(),
	practiceGrades: fc.array(fc.boolean(), { maxLength: 3 }),
	phraseId: fc.constantFrom(...SHARED_PHRASE_IDS),
	otherEventIndex: fc.nat(19),
	// The clock shows a ship's time, or a wrong date. The learner sets it again before the sync.
	studyClockErrorMs: fc.constantFrom(...SHIP_TIME_ERRORS_MS, 30 * DAY_MS),
	syncClockErrorMs: fc.constantFrom(...SHIP_TIME_ERRORS_MS),
	shouldRestart: fc.boolean(),
	fault: fc.constantFrom(...FAULTS),
});

// Both phones study the same language on a day, so they are asked the same cards.
const dayArbitrary = fc.record({
	studyLang: fc.constantFrom(...STUDY_LANGS),
	phoneDays: fc.tuple(phoneDayArbitrary, phoneDayArbitrary),
});

/** Records a review and some practice of the due cards. Adds their results to `expected`. */
async function answerCards(stores, day, expected) {
	const { recordEvent, progress } = stores.progress.getState();
	const today = toLocalDate(server.getNow());
	const filter = { studyLang: day.studyLang, today, user: progress.user };
	const dueCards = selectDueCards([...progress.cards.values()], filter);

	for (const isCorrect of day.practiceGrades) {
		await recordEvent("practice_answered", { itemId: dueCards.pop()?.itemId, isCorrect });
		expected.points += isCorrect ? 10 : 0;
	}
	if (!day.rating || dueCards.length === 0) return;

	const itemIds = dueCards.map(({ itemId }) => itemId);
	if (day.shouldUndo) {
		const { id, itemId } = await recordEvent("card_reviewed", {
			itemId: itemIds[0],
			rating: "knew",
		});
		await recordEvent("card_review_undone", {
			itemId,
			reviewEventId: id,
			previousCard: dueCards[0],
		});
	}
	await recordReview(stores, itemIds, day.rating);
	expected.points += 20;
	expected.answers.push(...itemIds.map((itemId) => ({ itemId, date: today, rating: day.rating })));
}

/** Records a phone's work for one day. Adds its results to `expected`. */
async function recordDay({ device, stores, ownPhraseId }, day, expected) {
	const { recordEvent, recordEvents } = stores.progress.getState();
	device.clockErrorMs = day.studyClockErrorMs;
	await answerCards(stores, day, expected);
	if (day.finishedLessonId) {
		await recordFinishedLesson(stores, day.finishedLessonId, day.correctCount);
		expected.points += 50 + 10 * day.correctCount;
		expected.doneLessonIds.add(day.finishedLessonId);
	}
	if (day.startedLessonId) {
		await recordEvent("lesson_step", { ...NEW_RUN, lessonId: day.startedLessonId, stepIndex: 2 });
	}
	const otherEvent = [
		{ type: "settings_changed", settings: { studyLang: day.studyLang } },
		buildPhraseEvent(day.fault, day.phraseId),
		{ type: "favorite_changed", itemId: "en-a1-lesson-1.w1", isFavorite: day.shouldRestart },
		{ type: "phrase_deleted", phraseId: day.phraseId },
	][day.otherEventIndex];
	if (otherEvent) await recordEvents([otherEvent]);

	await recordEvents([buildPhraseEvent("Before setting the clock", ownPhraseId)]);
	device.clockErrorMs = day.syncClockErrorMs;
	await recordEvents([buildPhraseEvent(LAST_PHRASE_TEXT, ownPhraseId)]);
}

/** Tries one sync under `fault`. Delayed requests reach the server after a later sync, newest first. */
async function syncWithFault({ device, stores, delayedRequests }, fault) {
	function delayRequest(request) {
		delayedRequests.push(request);
		return refuseConnection();
	}
	device.transport = {
		none: fetch,
		offline: refuseConnection,
		lostResponse: loseResponse,
		duplicate: duplicateRequest,
		delayed: delayRequest,
		portalPage: replyWithPortalPage,
		redirect: replyWithRedirect,
	}[fault];
	await stores.progress.getState().sync().catch(ignoreAppError);
	device.transport = fetch;
	while (fault !== "delayed" && delayedRequests.length > 0)
		await (await fetch(delayedRequests.pop())).arrayBuffer();
}

/** Starts the app on `device`, and signs in when it has no session. */
async function openSignedIn(device, email) {
	if (!device.session) {
		const session = (await openStores(device)).session.getState();
		await session.sendSignInCode(email);
		await session.signInWithCode(email, await server.getSignInCode(email));
	}
	return openStores(device);
}

async function createPhone(email) {
	const device = createFakeDevice(server);
	const stores = await openSignedIn(device, email);
	return { device, stores, delayedRequests: [], ownPhraseId: `phrase-${randomUUID()}` };
}

async function syncAndGetProgress({ stores }) {
	await stores.progress.getState().sync();
	const { user, ...collections } = stores.progress.getState().progress;
	const entries = Object.entries(collections).map(([name, collection]) => [
		name,
		collection.toObject(),
	]);
	return { user, ...Object.fromEntries(entries) };
}

/** Returns the answers "forgot" that are newer than the last answer which their card shows. */
function listDroppedLapses(answers, cards) {
	const getLastAnswerDate = ({ dueDate, intervalDays }) => addDays(dueDate, -intervalDays);
	return answers
		.filter(({ itemId, rating }) => rating === "forgot" && !SHARED_PHRASE_IDS.includes(itemId))
		.filter(({ itemId, date }) => getLastAnswerDate(cards[itemId]) < date);
}

it.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
	"converges after 210 days of faults and clock changes on two phones (seed %i)",
	async (seed) => {
		const account = await server.createAccount();
		await account.grantSubscription("premium");
		const phones = [await createPhone(account.email), await createPhone(account.email)];
		const days = fc.sample(dayArbitrary, { seed, numRuns: DAY_COUNT, unbiased: true });
		const expected = { points: 0, doneLessonIds: new Set(), answers: [] };

		for (const [dayIndex, { studyLang, phoneDays }] of days.entries()) {
			await server.advanceClock(DAY_MS);
			if (dayIndex === REVOCATION_DAY_INDEX) await server.revokeSession(phones[0].device.session);
			for (const [phoneIndex, day] of phoneDays.entries()) {
				const phone = phones[phoneIndex];
				const isInOutage =
					phoneIndex === 0 && dayIndex >= OUTAGE_DAY_RANGE[0] && dayIndex <= OUTAGE_DAY_RANGE[1];
				await recordDay(phone, { ...day, studyLang }, expected);
				await syncWithFault(phone, isInOutage ? "offline" : day.fault);
				if (day.shouldRestart || !phone.device.session)
					phone.stores = await openSignedIn(phone.device, account.email);

				const { phrases } = phone.stores.progress.getState().progress;
				expect(phrases.get(phone.ownPhraseId).textTarget).toBe(LAST_PHRASE_TEXT);
			}
		}

		for (const phone of phones) await syncWithFault(phone, "none");
		const serverProgress = await syncAndGetProgress(await createPhone(account.email));
		for (const phone of phones) expect(await syncAndGetProgress(phone)).toEqual(serverProgress);

		const { user, lessons, cards } = serverProgress;
		const doneLessonIds = Object.keys(lessons).filter((id) => lessons[id].status === "done");
		expect(new Set(doneLessonIds)).toEqual(expected.doneLessonIds);
		expect(user.points).toBe(expected.points);
		expect(Date.parse(user.lastStudyDate)).toBeLessThan(server.getNow().getTime());
		expect(listDroppedLapses(expected.answers, cards)).toEqual([]);

		const distinctAnswers = new Set(expected.answers.map(({ itemId, date }) => itemId + date));
		const repeatedAnswerCount = expected.answers.length - distinctAnswers.size;
		expect(repeatedAnswerCount).toBeGreaterThan(100);
	},
);
