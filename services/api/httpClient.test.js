import {
	neverReply,
	refuseConnection,
	replyWithPortalPage,
	replyWithRedirect,
} from "../../tests/support/transports";
import { createHttpClient, hasField } from "./httpClient";

function sendThrough(fetch, options) {
	const sendRequest = createHttpClient({
		baseUrl: "http://localhost",
		fetch,
		onReachabilityChange: jest.fn(),
	});
	return sendRequest("GET", "/me", { isExpected: hasField("id"), timeoutMs: 20, ...options });
}

it.each([
	["a refused connection", refuseConnection],
	["a 200 with HTML", replyWithPortalPage],
	["a redirect", replyWithRedirect],
	["no reply", neverReply],
	["a 200 with other JSON", async () => Response.json({ captive: true })],
	["a 401 without the API's error body", async () => new Response("Log in", { status: 401 })],
])("treats %s as offline", async (_, transport) => {
	await expect(sendThrough(transport)).rejects.toMatchObject({ code: "offline" });
});

it("treats an empty 200 as offline when a 204 is expected", async () => {
	await expect(
		sendThrough(async () => new Response(""), { isExpected: undefined }),
	).rejects.toMatchObject({ code: "offline" });
});

it("rejects with the API's error code", async () => {
	const reply = Response.json(
		{ code: "plan_required", message: "no subscription" },
		{ status: 403 },
	);
	await expect(sendThrough(async () => reply)).rejects.toMatchObject({ code: "plan_required" });
});
