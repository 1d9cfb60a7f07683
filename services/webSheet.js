import { createStore } from "zustand/vanilla";
import { AppError } from "../src/domain/appError";
import { listAppUrls } from "../src/domain/appUrls";

/**
 * Creates the promise interface of the web sheet that `WebSheet.jsx` renders. A payment may return
 * through a bank's app, so a URL from outside the app closes the sheet too.
 *
 * @param {typeof import("./device/links").links} links
 */
export function createWebSheet(links) {
	const store = createStore(() => ({ page: null }));

	return {
		store,

		/** @returns {Promise<string | null>} The return URL, or null when the learner closes the sheet. */
		open({ url, returnUrl }) {
			return new Promise((resolve) => {
				const unsubscribe = links.subscribe(interceptReturnUrl);

				function closeSheet(finalUrl) {
					unsubscribe();
					store.setState({ page: null });
					resolve(finalUrl);
				}

				function interceptReturnUrl(nextUrl) {
					const isReturnUrl = nextUrl.startsWith(returnUrl);
					if (isReturnUrl) closeSheet(nextUrl);
					return isReturnUrl;
				}

				store.setState({ page: { url, interceptReturnUrl, cancel: () => closeSheet(null) } });
			});
		},

		/** @param {string} url A page's request to open another app. */
		async openApp(url) {
			for (const appUrl of listAppUrls(url)) {
				try {
					return await links.openUrl(appUrl);
				} catch {
					// No installed app handles appUrl.
				}
			}
			throw new AppError("app_not_installed", "no installed app handles the URL");
		},
	};
}
