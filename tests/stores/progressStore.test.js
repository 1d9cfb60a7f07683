import { gunzipSync } from "node:zlib";
import { DAY_MS } from "../../src/domain/dates";
import { addPhone, WORD_ID } from "../support/progressDriver";
import { setUpServer } from "../support/testServer";

const server = setUpServer();
let account;
let phone;
let services;

beforeEach(async () => {
	account = await server.createAccount();
	phone = await addPhone(server, account);
	services = phone.device.services;
});

it("requests a sync at the end of a lesson, not at its steps or at practice answers", async () => {
	const requestRun = jest.spyOn(
		phone.stores.session.getState().learner.backgroundSync,
		"requestRun",
	);
	await phone.saveStep(1);
	await phone.recordEvent("practice_answered", { isCorrect: true });
	expect(requestRun).not.toHaveBeenCalled();
	await phone.finishLesson();
	expect(requestRun).toHaveBeenCalledWith("progress");
});

it("does not send the cards of a finished lesson", async () => {
	let requestText;
	phone.device.transport = async (request) => {
		requestText = gunzipSync(await request.clone().arrayBuffer()).toString();
		return fetch(request);
	};
	await phone.finishLesson();
	await phone.syncProgress();
	expect(requestText).not.toContain(WORD_ID);
});

it("keeps the queue when a response lacks one of its lists", async () => {
	await phone.finishLesson();
	await phone.failSync(async (request) =>
		Response.json({ ...(await (await fetch(request)).json()), rejectedEvents: null }),
	);
	expect(phone.getState().pendingCount).toBe(1);
});

it("replays events in order, whatever the order of the stored keys", async () => {
	await phone.saveName("First");
	await phone.saveName("Second");
	const keys = await services.keyValue.getAllKeys();
	jest.spyOn(services.keyValue, "getAllKeys").mockResolvedValue(keys.reverse());
	await phone.restartApp();
	expect(phone.getProgress().user.displayName).toBe("Second");
});

it("reports a rejection once although the event's removal failed", async () => {
	await phone.finishLesson("en-a1-unknown");
	jest.spyOn(services.keyValue, "multiRemove").mockRejectedValueOnce(new Error("I/O error"));
	await expect(phone.syncProgress()).rejects.toMatchObject({ code: "storage_failed" });
	await phone.syncProgress();
	expect(phone.getState()).toMatchObject({ pendingCount: 0, rejectionCodes: ["not_found"] });
});

it("stores a renewed token", async () => {
	const { token } = phone.device.session;
	await server.advanceClock(8 * DAY_MS);
	await phone.syncProgress();
	expect(phone.device.session.token).not.toBe(token);
});

it("writes no file when a sync brings no change", async () => {
	const writeFile = jest.spyOn(services.files, "write");
	await phone.syncProgress();
	expect(writeFile).not.toHaveBeenCalled();
});

it("receives a level that another phone's placement test set without moving the cursor", async () => {
	const { id } = await account.callApi("POST", "/placements", { studyLang: "en" });
	await account.callApi("POST", `/placements/${id}/submit`, {
		answers: await server.getAnswerKey(id),
	});
	await phone.syncProgress();
	expect(phone.getProgress().user.currentLevel).toBe("C2");
});

it("keeps a test result's level through a restart without a sync", async () => {
	const placementRetryAt = "2027-01-15T13:00:00Z";
	await phone.getState().receiveLevel({ studyLang: "en", level: "B2", placementRetryAt });
	await phone.restartApp();
	expect(phone.getProgress().user).toMatchObject({
		currentLevel: "B2",
		levels: { en: "B2", de: "A1" },
		placementRetryAt: { en: placementRetryAt },
	});
});
