import { createExamCandidate } from "../support/examSetup";
import { openStores } from "../support/storeDriver";
import { setUpServer } from "../support/testServer";
import { refuseConnection, routeRequests } from "../support/transports";

const server = setUpServer();

/** Queues option 0 for the first three questions, then option 3 for the second. */
async function queueAnswers() {
	const { account, device } = await createExamCandidate(server);
	const { id: attemptId } = await account.callApi("POST", "/exams", {
		studyLang: "en",
		level: "A1",
	});
	const { enqueue, sendAnswers } = (await openStores(device)).examAnswers.getState();
	for (const questionIndex of [0, 1, 2])
		await enqueue({ attemptId, questionIndex, optionIndex: 0 });
	await enqueue({ attemptId, questionIndex: 1, optionIndex: 3 });

	const getSavedAnswers = async () =>
		(await account.callApi("GET", `/exams/${attemptId}`)).answers.slice(0, 3);
	return { device, sendAnswers, getSavedAnswers };
}

it("saves the last choice for each question", async () => {
	const { sendAnswers, getSavedAnswers } = await queueAnswers();
	await sendAnswers();
	expect(await getSavedAnswers()).toEqual([0, 3, 0]);
});

it("sends an answer again after its request has failed", async () => {
	const { device, sendAnswers, getSavedAnswers } = await queueAnswers();
	device.transport = routeRequests("/answers/1", refuseConnection);
	await expect(sendAnswers()).rejects.toMatchObject({ code: "offline" });

	device.transport = fetch;
	await sendAnswers();
	expect(await getSavedAnswers()).toEqual([0, 3, 0]);
});

it("makes one request while the connection is down", async () => {
	const { device, sendAnswers } = await queueAnswers();
	device.transport = refuseConnection;
	await expect(sendAnswers()).rejects.toMatchObject({ code: "offline" });
	expect(device.requestedPaths).toHaveLength(1);
});
