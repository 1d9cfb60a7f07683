import { act, screen, waitFor } from "@testing-library/react-native";
import { createFakeGoogleSignIn } from "../../dev/fakeGoogleSignIn";
import { HOUR_MS } from "../../src/domain/dates";
import {
	chooseOption,
	expectText,
	launchApp,
	pressButton,
	restartApp,
	typeText,
} from "../support/appDriver";
import { createFakeDevice, createLearner } from "../support/fakeDevice";
import { createEmail } from "../support/serverClient";
import { openStores, recordFinishedLesson } from "../support/storeDriver";
import { setUpServer } from "../support/testServer";
import { loseResponse, routeRequests } from "../support/transports";

const server = setUpServer();

async function requestCode(email) {
	await typeText("E-mail", email);
	await pressButton("Send me a code");
	await screen.findByLabelText("6-digit code");
	return server.getSignInCode(email);
}

async function submitCode(code) {
	await typeText("6-digit code", code);
	await pressButton("Sign in");
}

async function expectSignIn(device) {
	await waitFor(() => expect(device.session).not.toBeNull());
}

it("starts in the phone's language", async () => {
	const device = createFakeDevice(server);
	device.services.deviceLanguage = "tr";
	launchApp(device);
	await expectText("Kod gönder");
});

it("rejects a malformed address without a request", async () => {
	const device = createFakeDevice(server);
	launchApp(device);
	await typeText("E-mail", "deniz@");
	await pressButton("Send me a code");
	await expectText(/Enter an e-mail address/);
	expect(device.requestedPaths).toEqual([]);
});

it("keeps the typed address when there is no connection", async () => {
	const device = createFakeDevice(server);
	device.setConnected(false);
	launchApp(device);
	await typeText("E-mail", "deniz@example.com");
	await pressButton("Send me a code");
	await expectText("Connect to continue.");
	expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("deniz@example.com");
});

it("shows a message for a wrong code", async () => {
	launchApp(createFakeDevice(server));
	const code = await requestCode(createEmail());
	await submitCode(code === "000000" ? "111111" : "000000");
	await expectText(/This code is wrong or has expired/);
});

it("shows a message for an expired code", async () => {
	launchApp(createFakeDevice(server));
	const code = await requestCode(createEmail());
	await server.advanceClock(HOUR_MS);
	await submitCode(code);
	await expectText(/This code is wrong or has expired/);
});

it("keeps the code field across a restart", async () => {
	const device = createFakeDevice(server);
	launchApp(device);
	const code = await requestCode(createEmail());
	restartApp(device);
	await submitCode(code);
	await expectSignIn(device);
});

it("shows the code field when the reply to the request is lost", async () => {
	const device = createFakeDevice(server);
	device.transport = routeRequests("/auth/email/start", loseResponse);
	launchApp(device);
	const code = await requestCode(createEmail());
	await expectText(/We got no reply/);
	await submitCode(code);
	await expectSignIn(device);
});

it("returns from the address to the code field without a new code", async () => {
	const device = createFakeDevice(server);
	launchApp(device);
	await requestCode(createEmail());
	await pressButton("Change e-mail");
	await pressButton("I already have a code");
	await screen.findByLabelText("6-digit code");
	expect(device.requestedPaths).toEqual(["/auth/email/start"]);
});

it("shows the code field and the waiting time at the hourly limit, whatever the phone's clock says", async () => {
	const [device, email] = [createFakeDevice(server), createEmail()];
	const { sendSignInCode } = (await openStores(device)).session.getState();
	for (let count = 0; count < 5; count += 1) await sendSignInCode(email);
	device.clockErrorMs = -3 * HOUR_MS;
	launchApp(device);
	const code = await requestCode(email);
	await expectText(/a new one in 60 minutes/);
	await submitCode(code);
	await expectSignIn(device);
});

it("says that the tries are used up, until a new code is sent", async () => {
	const [device, email] = [createFakeDevice(server), createEmail()];
	const { signInWithCode } = (await openStores(device)).session.getState();
	launchApp(device);
	const code = await requestCode(email);
	await Promise.allSettled(Array.from({ length: 5 }, () => signInWithCode(email, "wrong")));
	await submitCode(code);
	await expectText(/You have used all 5 tries/);

	await pressButton("Send a new code");
	await waitFor(() => expect(screen.queryAllByText(/You have used all 5 tries/).length).toBe(0));
});

it("revokes a signed-out token when the connection returns", async () => {
	const account = await server.createAccount();
	const device = createFakeDevice(server);
	device.signedOutTokens = [(await account.createSession()).token];
	device.setConnected(false);
	launchApp(device);
	await screen.findByLabelText("E-mail");
	act(() => device.setConnected(true));
	await waitFor(() => expect(device.signedOutTokens).toEqual([]));
});

it("saves a new learner's onboarding choices to the account", async () => {
	const device = createFakeDevice(server);
	launchApp(device);
	await submitCode(await requestCode(createEmail()));
	await chooseOption(/^German/);
	await pressButton("Continue");
	await chooseOption(/^Turkish/);
	await pressButton("Devam");
	await chooseOption("Nehir gemisi");
	await chooseOption("Bar");
	await pressButton("A1'den başla");
	await expectText("Bar · Nehir gemisi · Almanca A1");

	restartApp(createFakeDevice(server, device.session));
	await expectText("Bar · Nehir gemisi · Almanca A1");
});

it("offers no Google sign-in without a client id", async () => {
	launchApp(createFakeDevice(server));
	await screen.findByLabelText("E-mail");
	expect(screen.queryByText("Continue with Google")).toBeNull();
});

it("opens the account with the same address through Google", async () => {
	const account = await server.createAccount({ displayName: "Deniz Kaya" });
	const device = createFakeDevice(server);
	device.services.googleSignIn = createFakeGoogleSignIn(account.email);
	launchApp(device);
	await pressButton("Continue with Google");
	await expectText("Good afternoon, Deniz");
});

it("sends the queued work after a revoked session is replaced", async () => {
	const { account, device } = await createLearner(server);
	await recordFinishedLesson(await openStores(device), "en-a1-lesson-1");
	await server.revokeSession(device.session);
	launchApp(device);
	await expectText(/Please sign in again/);
	await submitCode(await requestCode(account.email));
	await waitFor(async () => expect((await account.getState()).user.points).toBe(90));
});
