import * as fc from "fast-check";
import { ignoreAppError } from "../../src/domain/appError";
import { DAY_MS, toLocalDate } from "../../src/domain/dates";
import { NEW_RUN } from "../../src/domain/lessonRun";
import { STUDY_LANGS } from "../../src/domain/options";
import { selectDueCards } from "../../src/domain/reviewQueue";
import { createFakeDevice } from "../support/fakeDevice";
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
const PHRASE_IDS = [1, 2, 3, 4, 5].map((digit) => `phrase-${String(digit).repeat(36)}`);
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
	phraseId: fc.constantFrom(...PHRASE_IDS),
	otherEventIndex: fc.nat(19),
	studyLang: fc.constantFrom(...STUDY_LANGS),
	shouldRestart: fc.boolean(),
	fault: fc.constantFrom(...FAULTS),
});

/** Records a phone's work for one day, and returns the points that it must earn. */
async function recordDay(stores, day) {
	const { recordEvent, progress } = stores.progress.getState();
	const { studyLang, phraseId } = day;
	let expectedPoints = 0;

	const dueCards = selectDueCards([...progress.cards.values()], {
		studyLang,
		today: toLocalDate(server.getNow()),
		user: progress.user,
	});
	if (day.rating && dueCards.length > 0) {
		await recordReview(
			stores,
			dueCards.map(({ itemId }) => itemId),
			day.rating,
		);
		expectedPoints += 20;
	}
	if (day.finishedLessonId) {
		await recordFinishedLesson(stores, day.finishedLessonId, day.correctCount);
		expectedPoints += 50 + 10 * day.correctCount;
	}
	if (day.startedLessonId) {
		await recordEvent("lesson_step", { ...NEW_RUN, lessonId: day.startedLessonId, stepIndex: 2 });
	}

	const otherEvent = [
		["settings_changed", { settings: { studyLang } }],
		["phrase_saved", { phraseId, studyLang: "en", textTarget: day.fault, explanation: "not" }],
		["favorite_changed", { itemId: "en-a1-lesson-1.w1", isFavorite: day.shouldRestart }],
		["phrase_deleted", { phraseId: PHRASE_IDS[0] }],
	][day.otherEventIndex];
	if (otherEvent) await recordEvent(...otherEvent);
	return expectedPoints;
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
	return { device, stores: await openSignedIn(device, email), delayedRequests: [] };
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

it.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
	"converges after 210 days of faults on two phones (seed %i)",
	async (seed) => {
		const account = await server.createAccount();
		await account.grantPlan("premium");
		const phones = [await createPhone(account.email), await createPhone(account.email)];
		const days = fc.sample(fc.tuple(phoneDayArbitrary, phoneDayArbitrary), {
			seed,
			numRuns: DAY_COUNT,
			unbiased: true,
		});
		let expectedPoints = 0;

		for (const [dayIndex, phoneDays] of days.entries()) {
			await server.advanceClock(DAY_MS);
			if (dayIndex === REVOCATION_DAY_INDEX) await server.revokeSession(phones[0].device.session);
			for (const [phoneIndex, day] of phoneDays.entries()) {
				const phone = phones[phoneIndex];
				const isInOutage =
					phoneIndex === 0 && dayIndex >= OUTAGE_DAY_RANGE[0] && dayIndex <= OUTAGE_DAY_RANGE[1];
				expectedPoints += await recordDay(phone.stores, day);
				await syncWithFault(phone, isInOutage ? "offline" : day.fault);
				if (day.shouldRestart || !phone.device.session)
					phone.stores = await openSignedIn(phone.device, account.email);
			}
		}

		for (const phone of phones) await syncWithFault(phone, "none");
		const serverProgress = await syncAndGetProgress(await createPhone(account.email));
		for (const phone of phones) expect(await syncAndGetProgress(phone)).toEqual(serverProgress);

		const expectedDoneIds = days.flat().flatMap(({ finishedLessonId }) => finishedLessonId ?? []);
		const doneRows = Object.values(serverProgress.lessons).filter(
			({ status }) => status === "done",
		);
		expect(new Set(doneRows.map(({ lessonId }) => lessonId))).toEqual(new Set(expectedDoneIds));
		expect(serverProgress.user.points).toBe(expectedPoints);
	},
);
