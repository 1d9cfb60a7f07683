import { listAppUrls } from "./appUrls";

it("keeps an app's own URL", () => {
	expect(listAppUrls("bank://confirm?id=7")).toEqual(["bank://confirm?id=7"]);
});

it("turns an intent URL into the app's URL, its fallback page and its store page", () => {
	const url =
		"intent://confirm?id=7#Intent;scheme=bank;package=com.example.bank;S.browser_fallback_url=https%3A%2F%2Fbank.example.com%2F%3Fid%3D7;end";

	expect(listAppUrls(url)).toEqual([
		"bank://confirm?id=7",
		"https://bank.example.com/?id=7",
		"market://details?id=com.example.bank",
	]);
});
