import { DAY_MS, HOUR_MS, toLocalDate } from "../../src/domain/dates";
import { computeStreak } from "../../src/domain/streak";
import { addPhone, LESSON_ID, syncInOrder, WORD_ID } from "../support/progressDriver";
import { setUpServer } from "../support/testServer";
import { loseResponse } from "../support/transports";

const server = setUpServer();
let account;
let phone;

async function signIn() {
	account = await server.createAccount();
	phone = await addPhone(server, account);
}

describe("streak", () => {
	async function finishLessonsAt(timestamps) {
		for (const timestamp of timestamps) {
			await server.setClock(timestamp);
			await phone.finishLesson();
		}
	}

	async function signInAt(timestamp, timeZone) {
		global.setTimeZone(timeZone);
		await server.setClock(timestamp);
		await signIn();
	}

	function computeDeviceStreak() {
		const { clock } = phone.device.services;
		const { studyDates, studyTimes } = phone.getProgress();
		const now = clock.getLocalTimestamp(clock.now());
		return computeStreak(studyDates, clock.getLocalDate(clock.now()), { studyTimes, now });
	}

	async function expectStreakEverywhere(expected) {
		expect(computeDeviceStreak()).toBe(expected);
		await phone.syncProgress();
		await phone.restartApp();
		expect(phone.getProgress().user.streakDays).toBe(expected);
		expect(computeDeviceStreak()).toBe(expected);
	}

	it("counts Istanbul's dates for lessons that were finished offline", async () => {
		await signInAt("2027-01-07T01:00+03:00", "Europe/Istanbul");
		await finishLessonsAt([
			"2027-01-07T02:00+03:00",
			"2027-01-08T22:00+03:00",
			"2027-01-09T02:00+03:00",
		]);
		await server.setClock("2027-01-09T12:00+03:00");
		await expectStreakEverywhere(3);
	});

	it("counts Berlin's 25-hour day once", async () => {
		await signInAt("2027-10-27T11:00+02:00", "Europe/Berlin");
		await finishLessonsAt([27, 28, 29, 30].map((day) => `2027-10-${day}T12:00+02:00`));
		await finishLessonsAt(["2027-10-31T00:10+02:00", "2027-10-31T23:50+01:00"]);
		await expectStreakEverywhere(5);
	});

	it("continues west across the date line", async () => {
		await signInAt("2027-03-06T19:00-11:00", "Pacific/Pago_Pago");
		await finishLessonsAt(
			["06", "07", "08", "09", "10"].map((day) => `2027-03-${day}T20:00-11:00`),
		);
		global.setTimeZone("Pacific/Apia");
		await finishLessonsAt(["2027-03-12T21:00+13:00"]);
		await expectStreakEverywhere(6);
	});
});

describe("a wrong date", () => {
	beforeEach(signIn);

	it.each([
		["a year behind", -365, -365],
		["a day ahead", 1, 1],
		["a month ahead and then corrected", 30, 0],
		["ten years behind and then corrected", -3650, 0],
	])("marks today when it is %s", async (_, studyErrorDays, syncErrorDays) => {
		phone.device.clockErrorMs = studyErrorDays * DAY_MS;
		await phone.finishLesson();
		await phone.reviewCards([WORD_ID]);
		phone.device.clockErrorMs = syncErrorDays * DAY_MS;
		await phone.syncProgress();
		expect([...phone.getProgress().studyDates]).toEqual([toLocalDate(server.getNow())]);
	});
});

describe("after the clock is set back an hour", () => {
	beforeEach(signIn);

	const getStepIndex = () => phone.getProgress().lessons.get(LESSON_ID).stepIndex;

	it.each([
		["is queued", () => {}],
		["was synced", () => phone.syncProgress()],
		["was synced with its response lost", () => phone.failSync(loseResponse)],
	])("a new step replaces one that %s", async (_, sendFirstStep) => {
		await phone.saveStep(3);
		await sendFirstStep();
		await phone.restartApp();
		phone.device.clockErrorMs = -HOUR_MS;
		await phone.saveStep(7);
		expect(getStepIndex()).toBe(7);
		await phone.syncProgress();
		expect(getStepIndex()).toBe(7);
	});

	it("a finished lesson repeats from its first step", async () => {
		await phone.saveStep(8);
		await phone.syncProgress();
		phone.device.clockErrorMs = -HOUR_MS;
		await phone.finishLesson();
		await phone.syncProgress();
		expect(getStepIndex()).toBe(0);
	});

	it("a setting replaces the phone's earlier one on every phone", async () => {
		phone.device.clockErrorMs = HOUR_MS;
		await phone.saveName("First");
		phone.device.clockErrorMs = 0;
		await phone.saveName("Second");
		await phone.syncProgress();
		expect((await addPhone(server, account)).getProgress().user.displayName).toBe("Second");
	});

	it("a setting replaces one that came from another phone", async () => {
		const otherPhone = await addPhone(server, account);
		await otherPhone.saveName("First");
		await syncInOrder(otherPhone, phone);
		phone.device.clockErrorMs = -HOUR_MS;
		await phone.saveName("Second");
		await phone.syncProgress();
		expect(phone.getProgress().user.displayName).toBe("Second");
	});
});
