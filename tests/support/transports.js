// A transport stands between a fake device and the server, instead of `fetch`.

export async function refuseConnection() {
	throw new TypeError("Network request failed");
}

export async function loseResponse(request) {
	await (await fetch(request)).arrayBuffer();
	return refuseConnection();
}

export async function duplicateRequest(request) {
	await (await fetch(request.clone())).arrayBuffer();
	return fetch(request);
}

export async function replyWithPortalPage() {
	return new Response("<html>Buy Wi-Fi</html>", { headers: { "Content-Type": "text/html" } });
}

export async function replyWithRedirect() {
	return new Response(null, { status: 302, headers: { Location: "/portal" } });
}

const pendingRejections = [];

export function neverReply(request) {
	return new Promise((resolve, reject) => {
		pendingRejections.push(reject);
		request.signal.addEventListener("abort", () => reject(request.signal.reason));
	});
}

/** Fails the requests that `neverReply` holds, so that their timeouts do not outlive the test. */
export function abortUnansweredRequests() {
	pendingRejections.splice(0).forEach((reject) => reject(new Error("the test has ended")));
}

/** Sends the requests whose URL contains `urlPart` through `transport`, and the others as usual. */
export function routeRequests(urlPart, transport) {
	return (request) => (request.url.includes(urlPart) ? transport(request) : fetch(request));
}
