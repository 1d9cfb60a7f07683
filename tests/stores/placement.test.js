import { NO_ANSWER } from "../../src/domain/assessments";
import { selectPlacementDraft } from "../../src/stores/placementStore";
import { createLearner } from "../support/fakeDevice";
import { openStores } from "../support/storeDriver";
import { setUpServer } from "../support/testServer";
import { refuseConnection } from "../support/transports";

const server = setUpServer();

function findDraft({ placement, progress }) {
	return selectPlacementDraft(placement.getState(), progress.getState().progress.user);
}

async function submitOnAnotherPhone(account) {
	const { id } = await account.callApi("POST", "/placements", { studyLang: "en" });
	await account.callApi("POST", `/placements/${id}/submit`, { answers: Array(20).fill(NO_ANSWER) });
}

it("keeps the new level across a restart without a sync", async () => {
	const { device } = await createLearner(server);
	const { openDraft, submitAnswers } = (await openStores(device)).placement.getState();
	await submitAnswers("en", await server.getAnswerKey((await openDraft()).id));

	const { progress } = await openStores(device);
	expect(progress.getState().progress.user.currentLevel).toBe("C2");
});

it("remembers a test whose questions did not arrive", async () => {
	const { device } = await createLearner(server);
	device.transport = refuseConnection;
	const { openDraft } = (await openStores(device)).placement.getState();
	await expect(openDraft()).rejects.toMatchObject({ code: "offline" });

	expect(findDraft(await openStores(device))).toEqual({ answers: [] });
});

it("drops the draft of a test that another phone has submitted", async () => {
	const { account, device } = await createLearner(server);
	const stores = await openStores(device);
	await stores.placement.getState().openDraft();
	await submitOnAnotherPhone(account);

	await stores.progress.getState().sync();
	expect(findDraft(stores)).toBeUndefined();
});

it("drops the draft of a test that the server refuses to start", async () => {
	const { account, device } = await createLearner(server);
	await submitOnAnotherPhone(account);
	const stores = await openStores(device);

	const draft = stores.placement.getState().openDraft();
	await expect(draft).rejects.toMatchObject({ code: "retry_not_available" });
	expect(findDraft(stores)).toBeUndefined();
});

it("resumes with the answers that version 1.0.0 stored", async () => {
	const { account, device } = await createLearner(server);
	const { id } = await account.callApi("POST", "/placements", { studyLang: "en" });
	await device.services.keyValue.setItem(`v1:${device.session.user.id}:placement:${id}`, "[2,-1]");

	const { answers } = await (await openStores(device)).placement.getState().openDraft();
	expect(answers).toEqual([2, NO_ANSWER]);
});
