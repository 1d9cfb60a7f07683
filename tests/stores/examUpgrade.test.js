import { createUserStorage } from "../../services/storage/userStorage";
import { applyQueue } from "../../src/domain/attempts";
import { createExamCandidate, takeExam } from "../support/examSetup";
import { openStores } from "../support/storeDriver";
import { setUpServer } from "../support/testServer";

const server = setUpServer();

const openStorage = ({ services, session }) => createUserStorage(services, session.user.id);

/** Opens a device on which version 1.0.0 queued 60 choices, the last of them option 3 of question 2. */
async function openWithVersion1Attempt() {
	const { account, device } = await createExamCandidate(server);
	const { id } = await account.callApi("POST", "/exams", { studyLang: "en", level: "A1" });
	await openStorage(device).writeValue("runningTest", {
		id,
		kind: "level",
		studyLang: "en",
		level: "A1",
		anchor: { ...device.services.clock.takeReading(), remainingSeconds: 2400 },
	});
	await openStorage(device).writeValue(
		"examAnswers",
		Array.from({ length: 60 }, (_, index) => ({
			attemptId: id,
			questionIndex: index % 2,
			optionIndex: index % 4,
		})),
	);
	return { account, id, exams: (await openStores(device)).exams };
}

it("knows the open attempt of version 1.0.0 without a request", async () => {
	const { id, exams } = await openWithVersion1Attempt();
	expect(exams.getState().attempts).toMatchObject([
		{ id, level: "A1", submittedAt: null, remainingSeconds: 2400 },
	]);
});

it("resumes that attempt with its queued answers", async () => {
	const { id, exams } = await openWithVersion1Attempt();
	await exams.getState().loadDetails(id);
	const { attempts, queue } = exams.getState();
	expect(applyQueue(attempts[0], queue).answers.slice(0, 3)).toEqual([2, 3, -1]);
});

it("sends the last choices that version 1.0.0 queued", async () => {
	const { account, id, exams } = await openWithVersion1Attempt();
	await exams.getState().sendAnswers();
	expect((await account.callApi("GET", `/exams/${id}`)).answers.slice(0, 3)).toEqual([2, 3, -1]);
});

it("dates a certificate that version 1.0.0 stored as the server does", async () => {
	const { account, device } = await createExamCandidate(server);
	const { certificate: expected } = await takeExam(server, account, 30);
	const { issueDate, ...stored } = expected;
	const list = JSON.stringify({ certificates: [stored], unissued: [] });
	await openStorage(device).writeFile("certificates.json", list);

	expect((await openStores(device)).certificates.getState().list.certificates).toEqual([expected]);
});
