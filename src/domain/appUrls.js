const INTENT_URL = /^intent:(.*)#Intent;(.*);end;?$/;

/**
 * Returns the URLs to try, in order, for a page's request to open an app. Android's `intent:` URL
 * is known only to browsers, so it becomes the app's own URL, its fallback page and its store page.
 *
 * @param {string} url
 * @returns {string[]}
 */
export function listAppUrls(url) {
	const match = url.match(INTENT_URL);
	if (!match) return [url];

	const parameters = new URLSearchParams(match[2].replaceAll(";", "&"));
	const scheme = parameters.get("scheme");
	const packageName = parameters.get("package");
	return [
		scheme && `${scheme}:${match[1]}`,
		parameters.get("S.browser_fallback_url"),
		packageName && `market://details?id=${encodeURIComponent(packageName)}`,
	].filter(Boolean);
}
