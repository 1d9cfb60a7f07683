import { applyQueue, listResults } from "../../src/domain/attempts";
import { HOUR_MS } from "../../src/domain/dates";
import { createExamCandidate, takeExam, takeScreening } from "../support/examSetup";
import { createFakeDevice } from "../support/fakeDevice";
import { openStores } from "../support/storeDriver";
import { setUpServer } from "../support/testServer";
import { loseResponse, refuseConnection } from "../support/transports";

const server = setUpServer();
const MINUTE_MS = 60_000;
const A1_EXAM = { kind: "level", studyLang: "en", level: "A1" };

/** Opens the stores of `device`, and returns the exam store's actions with readers of its newest attempt. */
async function openPhone(device) {
	const stores = await openStores(device);
	const { getState } = stores.exams;
	const getAttempt = () => getState().attempts[0];
	const getAnswers = () => applyQueue(getAttempt(), getState().queue).answers;
	return { ...getState(), device, stores, getState, getAttempt, getAnswers };
}

async function startExam(settings) {
	const { account, device } = await createExamCandidate(server, settings);
	const phone = await openPhone(device);
	const id = await phone.startAttempt(A1_EXAM);
	const getSavedAnswers = async () => (await account.callApi("GET", `/exams/${id}`)).answers;
	return { account, phone, id, getSavedAnswers };
}

async function openSecondPhone(account) {
	const phone = await openPhone(createFakeDevice(server, await account.createSession()));
	await phone.refresh();
	return phone;
}

async function answerCorrectly(phone, { from = 0, to }) {
	const { id } = phone.getAttempt();
	const answerKey = await server.getAnswerKey(id);
	for (let index = from; index < to; index += 1)
		await phone.chooseOption(id, index, answerKey[index]);
}

async function submitAndSend(phone) {
	await phone.submitAttempt(phone.getAttempt().id);
	await phone.sendAnswers();
}

describe("answers", () => {
	it("sends the last choice for each question in one request", async () => {
		const { phone, id, getSavedAnswers } = await startExam();
		for (const questionIndex of [0, 1, 2]) await phone.chooseOption(id, questionIndex, 0);
		await phone.chooseOption(id, 1, 3);
		phone.device.requestedPaths.length = 0;

		await phone.sendAnswers();
		await phone.sendAnswers();
		expect((await getSavedAnswers()).slice(0, 3)).toEqual([0, 3, 0]);
		expect(phone.device.requestedPaths).toHaveLength(1);
	});

	it("sends an answer again after its request has failed", async () => {
		const { phone, id, getSavedAnswers } = await startExam();
		await phone.chooseOption(id, 0, 2);
		phone.device.transport = refuseConnection;
		await expect(phone.sendAnswers()).rejects.toMatchObject({ code: "offline" });

		phone.device.transport = fetch;
		await phone.sendAnswers();
		expect((await getSavedAnswers())[0]).toBe(2);
	});

	it("keeps a choice that is made while the previous one is being sent", async () => {
		const { phone, id } = await startExam();
		await phone.chooseOption(id, 0, 1);
		phone.device.transport = (request) => phone.chooseOption(id, 0, 2).then(() => fetch(request));

		await phone.sendAnswers();
		expect(phone.getAnswers()[0]).toBe(2);
	});

	it("sends an answer that the device cannot store", async () => {
		const { phone, id, getSavedAnswers } = await startExam();
		phone.device.services.keyValue.setItem = () => Promise.reject(new Error("disk is full"));
		await expect(phone.chooseOption(id, 0, 2)).rejects.toMatchObject({ code: "storage_failed" });

		await phone.sendAnswers();
		expect((await getSavedAnswers())[0]).toBe(2);
	});

	it("counts a correction after a restart with the clock set back", async () => {
		const { phone, id, getSavedAnswers } = await startExam();
		const { clock } = phone.device.services;
		const startReading = clock.takeReading();
		await server.advanceClock(10 * MINUTE_MS);
		await phone.chooseOption(id, 0, 1);
		phone.device.transport = loseResponse;
		await expect(phone.sendAnswers()).rejects.toMatchObject({ code: "offline" });

		clock.takeReading = () => ({ wallMs: startReading.wallMs - HOUR_MS, monotonicMs: 0 });
		phone.device.transport = fetch;
		const restarted = await openPhone(phone.device);
		await restarted.chooseOption(id, 0, 2);
		await restarted.sendAnswers();
		expect((await getSavedAnswers())[0]).toBe(2);
	});

	it("reports 25 answers that were submitted in time but arrived after the deadline", async () => {
		const { phone, id } = await startExam();
		await answerCorrectly(phone, { to: 5 });
		await phone.sendAnswers();
		await answerCorrectly(phone, { from: 5, to: 30 });
		await phone.submitAttempt(id);
		await server.advanceClock(41 * MINUTE_MS);

		await phone.refresh();
		await phone.sendAnswers();
		expect(phone.getAttempt()).toMatchObject({ correctCount: 5, lateAnswerCount: 25 });
	});
});

describe("after a restart", () => {
	it("has the questions, the answers and the clips without a connection", async () => {
		const { phone, id } = await startExam();
		await phone.fetchClips();
		await phone.chooseOption(id, 0, 1);
		await phone.sendAnswers();
		await phone.chooseOption(id, 1, 2);

		phone.device.transport = refuseConnection;
		const restarted = await openPhone(phone.device);
		await restarted.fetchClips();
		expect((await restarted.loadDetails(id)).questions).toHaveLength(30);
		expect(restarted.getAnswers().slice(0, 3)).toEqual([1, 2, -1]);
	});

	it("sends a submission that was requested offline", async () => {
		const { phone, id } = await startExam();
		await phone.submitAttempt(id);

		const restarted = await openPhone(phone.device);
		await restarted.sendAnswers();
		expect(restarted.getAttempt()).toMatchObject({ scorePct: 0, hasUnseenResult: true });
	});

	it("has screening results with skill scores and seen explanations without a connection", async () => {
		const { account, device } = await createExamCandidate(server);
		const { id, skillScores, mistakes } = await takeScreening(server, account);
		await (await openPhone(device)).loadDetails(id);

		device.transport = refuseConnection;
		const restarted = await openPhone(device);
		expect(listResults(restarted.attempts, { studyLang: "en" })).toMatchObject([{ skillScores }]);
		expect(await restarted.loadDetails(id)).toMatchObject({ mistakes });
	});
});

describe("with two phones", () => {
	it("counts the latest answer, whichever phone submits", async () => {
		const { account, phone, id } = await startExam();
		const [correctIndex] = await server.getAnswerKey(id);
		await phone.chooseOption(id, 0, (correctIndex + 1) % 4);
		await server.advanceClock(MINUTE_MS);
		const secondPhone = await openSecondPhone(account);
		await answerCorrectly(secondPhone, { to: 1 });
		await secondPhone.sendAnswers();

		await submitAndSend(phone);
		expect(phone.getAttempt().correctCount).toBe(1);
	});

	it("closes the attempt, with nothing left for Home, when the other phone submits", async () => {
		const { account, phone } = await startExam();
		await submitAndSend(await openSecondPhone(account));

		await phone.refresh();
		expect(phone.getAttempt().submittedAt).not.toBeNull();
		expect(phone.getAttempt().hasUnseenResult).toBeFalsy();
	});
});

describe("a pass", () => {
	it("moves the level up without a sync", async () => {
		const { phone } = await startExam();
		await answerCorrectly(phone, { to: 21 });
		await submitAndSend(phone);
		expect(phone.stores.progress.getState().progress.user.currentLevel).toBe("A2");
	});

	it("is returned in place of a new attempt", async () => {
		const { account, device } = await createExamCandidate(server);
		const { id } = await takeExam(server, account, 25);
		expect(await (await openPhone(device)).startAttempt(A1_EXAM)).toBe(id);
	});

	it("in Istanbul on 9 January at 01:30 is dated 9 January", async () => {
		await server.setClock("2027-01-09T01:30:00+03:00");
		const { device } = await createExamCandidate(server);
		device.services.clock.getUtcOffsetMinutes = () => 180;
		const phone = await openPhone(device);
		await phone.startAttempt(A1_EXAM);
		await answerCorrectly(phone, { to: 21 });

		await submitAndSend(phone);
		expect(phone.getAttempt().certificate.issueDate).toBe("2027-01-09");
	});
});
