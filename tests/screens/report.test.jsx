import { gunzipSync } from "node:zlib";
import { screen, waitFor } from "@testing-library/react-native";
import { chooseOption, expectText, launchApp, pressButton, typeText } from "../support/appDriver";
import { createLearner } from "../support/fakeDevice";
import { startLesson } from "../support/lessonDriver";
import { setUpServer } from "../support/testServer";
import { routeRequests } from "../support/transports";

const server = setUpServer();

/** Returns a list to which each report is added once the server has accepted it. */
function watchAcceptedReports(device) {
	const reports = [];
	device.transport = routeRequests("/sync", async (request) => {
		const { events } = await readJsonBody(request.clone());
		const response = await fetch(request);
		const { rejectedEvents } = await response.clone().json();
		if (rejectedEvents.length === 0)
			reports.push(...events.filter(({ type }) => type === "problem_reported"));
		return response;
	});
	return reports;
}

async function readJsonBody(request) {
	const bytes = Buffer.from(await request.arrayBuffer());
	return JSON.parse(request.headers.has("Content-Encoding") ? gunzipSync(bytes) : bytes);
}

it("sends a dialogue line's report that was written offline, after a restart", async () => {
	const { device, item } = await startLesson(server, { step: "sentence" });
	await pressButton("Report a problem");
	device.setConnected(false);
	await pressButton(item.textTarget);
	await chooseOption("Wrong translation");
	await typeText("Note (optional)", "Çok resmî.\nDaha kısa olabilir.");
	await pressButton("Send");
	await expectText(/when you are back online/);

	screen.unmount();
	device.setConnected(true);
	const reports = watchAcceptedReports(device);
	launchApp(device);
	const expected = {
		itemId: item.id,
		reason: "translation",
		note: "Çok resmî. Daha kısa olabilir.",
	};
	await waitFor(() => expect(reports).toMatchObject([expected]));
});

it("reports a review card without a note", async () => {
	const { account, device } = await createLearner(server);
	await account.finishLessons(["en-restaurant-lesson-1"], 1);
	const reports = watchAcceptedReports(device);
	launchApp(device);
	await screen.findByLabelText("4 to review");
	await pressButton(/^Daily review/);
	await pressButton("Report a problem");
	await chooseOption("Bad audio");
	await pressButton("Send");
	await waitFor(() => expect(reports).toMatchObject([{ reason: "audio", note: "" }]));
});

it("keeps a note of over 500 characters, and says that it is too long", async () => {
	await startLesson(server, { step: "word_order" });
	await pressButton("Report a problem");
	await chooseOption("My answer was right");
	await typeText("Note (optional)", "a".repeat(501));
	await pressButton("Send");
	await expectText("Use at most 500 characters.");
	expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("a".repeat(501));
});
