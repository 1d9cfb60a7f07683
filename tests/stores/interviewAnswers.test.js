import { addPhone, syncInOrder } from "../support/progressDriver";
import { setUpServer } from "../support/testServer";

const server = setUpServer();
const lessonId = "en-interview-questions-about-yourself";
let account;
let phone;

const saveRecording = (uri) => phone.stores.recordings.getState().saveRecording(lessonId, uri);

function listRecordingContents() {
	return [...phone.device.fileContents]
		.filter(([path]) => path.endsWith(".m4a"))
		.map(([, bytes]) => new TextDecoder().decode(bytes));
}

beforeEach(async () => {
	account = await server.createAccount();
	phone = await addPhone(server, account);
});

it("merges an edit on one phone with a later rehearsal on another", async () => {
	const otherPhone = await addPhone(server, account);
	await phone.recordEvent("interview_answer_saved", {
		lessonId,
		answerText: "I am Ece.",
		blankValues: {},
	});
	await otherPhone.recordEvent("interview_answer_rehearsed", { lessonId, rehearsalLevel: 2 });

	await syncInOrder(phone, otherPhone, phone);

	for (const { restartApp, getProgress } of [phone, otherPhone]) {
		await restartApp();
		expect(getProgress().interviewAnswers.get(lessonId)).toMatchObject({
			text: "I am Ece.",
			rehearsalLevel: 2,
		});
	}
});

it("keeps only the last recording of an answer", async () => {
	await saveRecording("file:///first");
	await saveRecording("file:///second");
	expect(listRecordingContents()).toEqual(["content of file:///second"]);
});

it("erases recordings with the account", async () => {
	await saveRecording("file:///first");
	await phone.stores.session.getState().deleteAccount();
	expect(listRecordingContents()).toEqual([]);
});
