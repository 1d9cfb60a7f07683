import { waitFor } from "@testing-library/react-native";
import {
	expectText,
	launchApp,
	openProfileLink,
	pressButton,
	typeText,
} from "../support/appDriver";
import { createExamCandidate, takeExam } from "../support/examSetup";
import { createLearner } from "../support/fakeDevice";
import { setUpServer } from "../support/testServer";

const server = setUpServer();

async function launchWithPass(settings) {
	const { account, device } = await createExamCandidate(server, settings);
	const { certificate } = await takeExam(server, account, 30);
	launchApp(device);
	await openProfileLink("Certificates");
	await pressButton(/^English · Level A1/);
	return { account, device, certificate };
}

async function previewName(name) {
	await typeText("Full name", name);
	await pressButton("Preview");
}

async function confirmName(name) {
	await previewName(name);
	await pressButton("Issue my certificate");
}

it("issues the certificate of an earlier pass once a name is given", async () => {
	const { account } = await launchWithPass({ certificateName: undefined });
	await confirmName("  A & B <C> ");
	await expectText("Share link");
	await expectText("A & B <C>");
	const { certificates } = await account.callApi("GET", "/certificates");
	expect(certificates).toMatchObject([{ nameOnCertificate: "A & B <C>" }]);
});

it("refuses a name without letters in the form", async () => {
	await launchWithPass({ certificateName: undefined });
	await previewName("..");
	await expectText("Use 2 to 60 characters, with at least two letters.");
});

it("issues the corrected name after a typo was refused offline", async () => {
	const { account, device } = await launchWithPass({ certificateName: undefined });
	device.setConnected(false);
	await confirmName("Ayse Ylmaz");
	await expectText("Connect to continue.");

	device.setConnected(true);
	await confirmName("Ayşe Yılmaz");
	await expectText("Share link");
	const { certificates } = await account.callApi("GET", "/certificates");
	expect(certificates).toMatchObject([{ nameOnCertificate: "Ayşe Yılmaz" }]);
});

it("saves a name from Settings only after its preview", async () => {
	const { account, device } = await createLearner(server);
	launchApp(device);
	await openProfileLink("Settings");
	await pressButton(/^Name on certificates/);
	await previewName("Deniz Kaya");
	await expectText(/^Check every letter/);
	await pressButton("Save");
	await waitFor(async () =>
		expect((await account.callApi("GET", "/me")).certificateName).toBe("Deniz Kaya"),
	);
});

it("shares the verification URL", async () => {
	const { device, certificate } = await launchWithPass();
	await pressButton("Share link");
	expect(device.services.links.shareText).toHaveBeenCalledWith(
		expect.stringContaining(certificate.verificationUrl),
	);
});

it("sends Premium to the Paywall for a PDF", async () => {
	await launchWithPass();
	await pressButton("Export PDF with Gold");
	await expectText("Get Gold for 6 months");
});

it("exports a PDF for Gold, with the name as text", async () => {
	const { device } = await launchWithPass({ tier: "gold", certificateName: "A & B <C>" });
	await pressButton("Export PDF");
	expect(device.services.pdf.share.mock.calls).toMatchObject([
		[{ html: expect.stringContaining(">A &amp; B &lt;C&gt;</p>") }],
	]);
	expect(device.services.pdf.share.mock.calls[0][0].html).toContain("neither speaking nor writing");
});
