import recordedPhone from "../fixtures/version1Phone.json";
import { createLearner } from "./fakeDevice";

// The fixture holds what version 1.0.0 had stored on a phone after two synced days and one offline
// day, with the catalog cut to four lessons of two courses, and the request with which it had synced.

/** Gives `server` what the phone had sent, and a device the phone's storage with this server's ids. */
export async function createVersion1Learner(server) {
	await server.setClock(recordedPhone.recordedAt);
	const { account, device } = await createLearner(server, { tier: "premium" });
	const syncRequest = { ...recordedPhone.syncRequest, sentAt: recordedPhone.recordedAt };
	const { cursor } = await account.callApi("POST", "/sync", syncRequest);
	const attemptId = (await account.callApi("POST", "/screenings", { studyLang: "en" })).id;

	const storedText = JSON.stringify(recordedPhone)
		.replaceAll(recordedPhone.user.id, device.session.user.id)
		.replaceAll(recordedPhone.attemptId, attemptId)
		.replace(/"cursor":\d+/, `"cursor":${cursor}`);
	await writeStorage(device.services, JSON.parse(storedText));
	return { account, device, attemptId };
}

async function writeStorage({ keyValue, files }, { values, jsonFiles, base64Files }) {
	for (const [key, value] of Object.entries(values))
		await keyValue.setItem(key, JSON.stringify(value));
	for (const [path, value] of Object.entries(jsonFiles))
		await files.write(path, JSON.stringify(value));
	for (const [path, text] of Object.entries(base64Files))
		await files.write(path, Buffer.from(text, "base64"));
}
