import { screen, waitFor } from "@testing-library/react-native";
import {
	changeSetting,
	chooseOption,
	expectText,
	launchApp,
	openProfileLink,
	pressButton,
	restartApp,
	typeText,
} from "../support/appDriver";
import { createExamCandidate, takeExam } from "../support/examSetup";
import { createLearner } from "../support/fakeDevice";
import { openStores, recordFinishedLesson } from "../support/storeDriver";
import { setUpServer } from "../support/testServer";

const server = setUpServer();

async function openDeletionWithCertificate() {
	const { account, device } = await createExamCandidate(server);
	const { certificate } = await takeExam(server, account, 30);
	launchApp(device);
	await openProfileLink("Settings");
	await pressButton("Delete account");
	return { device, certificate };
}

it("names the subscription and the certificate before deleting the account", async () => {
	await openDeletionWithCertificate();
	await expectText(/^Your Premium plan, paid until/);
	await expectText(/^Your certificate: employers will see it as revoked/);
});

it("shows the certificate as revoked after the account is deleted", async () => {
	const { certificate } = await openDeletionWithCertificate();
	await pressButton("Delete for good");
	await expectText("This account has been deleted.");

	const page = await server.getVerificationPage(certificate.code);
	expect(page).toMatch(/>[^<{]*revoked[^<{]*</i);
	expect(page).not.toContain(certificate.nameOnCertificate);
});

it("erases the phone's data when the account was deleted elsewhere", async () => {
	const { account, device } = await createLearner(server);
	const stores = await openStores(device);
	await stores.lessons.getState().installLesson("en-a1-lesson-1");
	await recordFinishedLesson(stores, "en-a1-lesson-1");
	await account.callApi("DELETE", "/me");

	launchApp(device);
	await expectText("This account has been deleted.");
	expect([...device.fileContents.keys()]).toEqual([]);
	expect(await device.services.keyValue.getAllKeys()).toEqual(["v1:settings"]);
});

it("warns before signing out with unsynced work", async () => {
	const { device } = await createLearner(server);
	device.setConnected(false);
	await recordFinishedLesson(await openStores(device), "en-a1-lesson-1");
	launchApp(device);
	await openProfileLink("Settings");
	await pressButton("Sign out");
	await expectText(/has not been synced/);
});

it("stays signed out after a restart", async () => {
	const { device } = await createLearner(server);
	launchApp(device);
	await openProfileLink("Settings");
	await pressButton("Sign out");
	await pressButton("Yes, sign out");
	restartApp(device);
	await expectText("Send me a code");
});

it("saves a changed display name to the account", async () => {
	const { account, device } = await createLearner(server);
	launchApp(device);
	await openProfileLink("Settings");
	await pressButton(/^Display name/);
	await typeText("Your name", "Işıl");
	await pressButton("Save");
	await waitFor(async () => expect((await account.getState()).user.displayName).toBe("Işıl"));
});

it("switches the interface with the explanation language", async () => {
	launchApp((await createLearner(server)).device);
	await openProfileLink("Settings");
	await changeSetting("Explanation language", "tr");
	await expectText("Ayarlar");
});

it("keeps the theme after a restart", async () => {
	const { device } = await createLearner(server);
	launchApp(device);
	await openProfileLink("Settings");
	await chooseOption("Light");
	restartApp(device);
	await openProfileLink("Settings");
	expect(await screen.findByRole("radio", { name: "Light" })).toBeChecked();
});
