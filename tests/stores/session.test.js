import { waitFor } from "@testing-library/react-native";
import { DAY_MS, HOUR_MS } from "../../src/domain/dates";
import { createFakeDevice, createLearner } from "../support/fakeDevice";
import { createEmail } from "../support/serverClient";
import { openStores, recordFinishedLesson } from "../support/storeDriver";
import { setUpServer } from "../support/testServer";
import { neverReply } from "../support/transports";

const server = setUpServer();

const failStorage = () => Promise.reject(new Error("the storage is unavailable"));

async function readCodeRequestAfterRestart(device) {
	const { signIn } = await openStores(device);
	await signIn.getState().load();
	return signIn.getState().codeRequest;
}

async function signOutOffline(device) {
	device.setConnected(false);
	await (await openStores(device)).session.getState().signOut();
	device.setConnected(true);
}

async function drainRevocations(device) {
	const stop = (await openStores(device)).session.getState().startRevocations();
	await waitFor(() => expect(device.signedOutTokens).toEqual([]));
	stop();
}

describe("a request for a code", () => {
	it("survives a restart before the reply arrives", async () => {
		const device = createFakeDevice(server);
		device.transport = neverReply;
		(await openStores(device)).signIn.getState().requestCode("deniz@example.com", "en");
		await waitFor(() => expect(device.requestedPaths).toHaveLength(1));

		expect(await readCodeRequestAfterRestart(device)).toMatchObject({ email: "deniz@example.com" });
	});

	it("is forgotten after an hour", async () => {
		const device = createFakeDevice(server);
		await (await openStores(device)).signIn.getState().requestCode(createEmail(), "en");
		await server.advanceClock(HOUR_MS);

		expect(await readCodeRequestAfterRestart(device)).toBeNull();
	});

	it("is forgotten after signing in", async () => {
		const [device, email] = [createFakeDevice(server), createEmail()];
		const { signIn, session } = await openStores(device);
		await signIn.getState().requestCode(email, "en");
		await session.getState().signInWithCode(email, await server.getSignInCode(email));

		expect(await readCodeRequestAfterRestart(device)).toBeNull();
	});

	it("is sent although the phone cannot store it", async () => {
		const device = createFakeDevice(server);
		device.services.keyValue.setItem = failStorage;
		const { signIn } = await openStores(device);
		await signIn.getState().requestCode(createEmail(), "en");

		expect(signIn.getState().codeRequest.outcome).toBe("sent");
	});
});

describe("a token that was signed out offline", () => {
	it("is revoked after a restart", async () => {
		const { device } = await createLearner(server);
		const { session } = device;
		await signOutOffline(device);
		await drainRevocations(device);

		await expect(server.revokeSession(session)).rejects.toThrow("unauthorized");
	});

	it("leaves the queue if its account was deleted meanwhile", async () => {
		const { account, device } = await createLearner(server);
		await signOutOffline(device);
		await account.callApi("DELETE", "/me");
		expect(device.signedOutTokens).toHaveLength(1);

		await drainRevocations(device);
	});
});

it("syncs when a renewed token cannot be stored, and stores the next one", async () => {
	const { account, device } = await createLearner(server);
	const oldToken = device.session.token;
	const stores = await openStores(device);
	await server.advanceClock(8 * DAY_MS);
	jest.spyOn(device.services.credentials, "write").mockImplementationOnce(failStorage);
	await recordFinishedLesson(stores, "en-a1-lesson-1");

	await stores.progress.getState().sync();
	await stores.progress.getState().sync();

	expect((await account.getState()).user.points).toBe(90);
	expect(device.session.token).not.toBe(oldToken);
});
