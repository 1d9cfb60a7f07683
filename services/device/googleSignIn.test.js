import { createHash, randomFillSync } from "node:crypto";
import { AppState, Linking } from "react-native";
import { installNativeModules } from "../../tests/support/nativeModules";

let authorizationQuery;
/** Returns the query of Google's redirect, or null if the learner closes the browser. */
let getRedirectQuery;

function createRedirectUrl(authorizationUrl) {
	authorizationQuery = Object.fromEntries(new URL(authorizationUrl).searchParams);
	const query = getRedirectQuery(authorizationQuery);
	return query && `${authorizationQuery.redirect_uri}?${new URLSearchParams(query)}`;
}

installNativeModules({
	ExpoCrypto: {
		getRandomValues: randomFillSync,
		digestStringAsync: async (algorithm, text, { encoding }) =>
			createHash(algorithm).update(text).digest(encoding),
	},
	ExpoWebBrowser: {
		// iOS returns the redirect from its authentication session.
		async openAuthSessionAsync(authorizationUrl) {
			const url = createRedirectUrl(authorizationUrl);
			return url ? { type: "success", url } : { type: "cancel" };
		},
		// On Android the redirect arrives as a URL event, and then the app becomes active again.
		async openBrowserAsync(authorizationUrl) {
			const url = createRedirectUrl(authorizationUrl);
			setTimeout(() => {
				if (url) Linking.addEventListener.mock.lastCall[1]({ url });
				AppState.addEventListener.mock.lastCall[1]("active");
			});
			return { type: "opened" };
		},
	},
});
const { createGoogleSignIn } = require("./googleSignIn");
const { requestIdToken } = createGoogleSignIn({ clientId: "client", applicationId: "app.example" });

beforeEach(() => {
	getRedirectQuery = ({ state }) => ({ state, code: "code" });
	global.fetch = jest.fn(async () => Response.json({ access_token: "a", id_token: "id-token" }));
});

it("exchanges the code for an ID token", async () => {
	expect(await requestIdToken()).toBe("id-token");
});

it("sends the verifier of its PKCE challenge", async () => {
	await requestIdToken();

	const verifier = new URLSearchParams(fetch.mock.lastCall[1].body).get("code_verifier");
	const actual = createHash("sha256").update(verifier).digest("base64url");
	expect(actual).toBe(authorizationQuery.code_challenge);
});

it("resolves to null when the learner closes the browser", async () => {
	getRedirectQuery = () => null;

	expect(await requestIdToken()).toBeNull();
});

it("refuses a redirect with another request's state", async () => {
	getRedirectQuery = () => ({ state: "other", code: "code" });

	await expect(requestIdToken()).rejects.toMatchObject({ code: "invalid_id_token" });
});

it("reports a failed code exchange as a failed Google sign-in", async () => {
	fetch.mockRejectedValue(new TypeError("Network request failed"));

	await expect(requestIdToken()).rejects.toMatchObject({ code: "invalid_id_token" });
});
