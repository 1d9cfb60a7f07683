import { setTimeout as delay } from "node:timers/promises";
import { applyQueue, listResults } from "../../src/domain/attempts";
import { HOUR_MS } from "../../src/domain/dates";
import { openExamStore } from "../../src/stores/examStore";
import { createExamCandidate, takeExam, takeScreening } from "../support/examSetup";
import { createFakeDevice, createLearner } from "../support/fakeDevice";
import { listLessonIds } from "../support/serverClient";
import { openStores, recordFinishedLesson } from "../support/storeDriver";
import { setUpServer } from "../support/testServer";
import { loseResponse, refuseConnection, routeRequests } from "../support/transports";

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

describe("starting", () => {
	it("first sends the lessons that were finished offline", async () => {
		const { device } = await createLearner(server, { tier: "premium" });
		const phone = await openPhone(device);
		for (const id of listLessonIds("en-restaurant", 4))
			await recordFinishedLesson(phone.stores, id);

		await phone.startAttempt({ kind: "position", studyLang: "en", position: "restaurant" });
		expect(phone.getAttempt()).toMatchObject({ position: "restaurant", submittedAt: null });
	});

	it("asks for a refresh when the response is lost", async () => {
		const { device } = await createExamCandidate(server);
		const { session, progress } = await openStores(device);
		const { clock } = device.services;
		const requestRun = jest.fn();
		const exams = await openExamStore({
			...session.getState().learner,
			clock,
			progress,
			requestRun,
		});
		device.transport = routeRequests("/exams", loseResponse);

		await expect(exams.getState().startAttempt(A1_EXAM)).rejects.toMatchObject({ code: "offline" });
		expect(requestRun).toHaveBeenCalledWith("exams");
	});
});

describe("a refresh", () => {
	it("keeps a submission that is not sent yet", async () => {
		const { phone, id } = await startExam();
		await phone.submitAttempt(id);

		await phone.refresh();
		await phone.sendAnswers();
		expect(phone.getAttempt().submittedAt).not.toBeNull();
	});

	it("does not undo an answer with a slow, older response", async () => {
		const { phone, id } = await startExam();
		await phone.chooseOption(id, 0, 2);
		let sending;
		phone.device.transport = async (request) => {
			const olderResponse = await fetch(request);
			phone.device.transport = fetch;
			sending = phone.sendAnswers();
			await Promise.race([sending, delay(300)]);
			return olderResponse;
		};

		await phone.refresh();
		await sending;
		expect(phone.getAnswers()[0]).toBe(2);
	});

	it("removes the questions of an attempt that a newer one has replaced", async () => {
		const { phone, id } = await startExam({ tier: "gold" });
		await submitAndSend(phone);
		await phone.startAttempt(A1_EXAM);

		await phone.refresh();
		expect([...phone.device.fileContents.keys()]).not.toContainEqual(expect.stringContaining(id));
	});

	it("gives a screening test that timed out its explanations", async () => {
		const phone = await openPhone((await createExamCandidate(server)).device);
		const id = await phone.startAttempt({ kind: "screening", studyLang: "en" });
		await answerCorrectly(phone, { to: 1 });
		await phone.sendAnswers();
		await server.advanceClock(HOUR_MS);

		await phone.refresh();
		expect((await phone.loadDetails(id)).mistakes).toHaveLength(49);
	});

	it("lists no result for an attempt that timed out without an answer", async () => {
		const { phone } = await startExam();
		await server.advanceClock(HOUR_MS);

		await phone.refresh();
		expect(listResults(phone.getState().attempts, A1_EXAM)).toEqual([]);
	});
});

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

	it("drops the answers of an attempt that a restored server lacks", async () => {
		const { phone, id } = await startExam();
		await phone.chooseOption(id, 0, 2);
		phone.device.transport = (request) => fetch(new Request(`${server.url}/exams/lost`, request));

		await phone.sendAnswers();
		expect(phone.getState()).toMatchObject({ attempts: [], queue: [] });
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
	it("can continue the other phone's attempt offline after a refresh", async () => {
		const { account, id } = await startExam();
		const secondPhone = await openSecondPhone(account);

		secondPhone.device.transport = refuseConnection;
		expect((await secondPhone.loadDetails(id)).questions).toHaveLength(30);
	});

	it("shows the other phone's later answer in place of its own unsent one", async () => {
		const { account, phone, id } = await startExam();
		await phone.chooseOption(id, 0, 1);
		await server.advanceClock(MINUTE_MS);
		await account.callApi("PUT", `/exams/${id}/answers/0`, { optionIndex: 2 });

		await phone.refresh();
		expect(phone.getAnswers()[0]).toBe(2);
	});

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
