import { createStore } from "zustand/vanilla";

/**
 * Creates the promise interface of the web sheet that `WebSheet.jsx` renders. A payment may return
 * through a bank's app, so a link from outside the app closes the sheet too.
 */
export function createWebSheet(links) {
	const store = createStore(() => ({ page: null }));

	return {
		store,

		/** @returns {Promise<string | null>} The return link, or null when the learner closes the sheet. */
		open({ url, returnUrl }) {
			return new Promise((resolve) => {
				const unsubscribe = links.subscribe(interceptReturnLink);

				function closeSheet(finalUrl) {
					unsubscribe();
					store.setState({ page: null });
					resolve(finalUrl);
				}

				function interceptReturnLink(nextUrl) {
					const isReturnLink = nextUrl.startsWith(returnUrl);
					if (isReturnLink) closeSheet(nextUrl);
					return isReturnLink;
				}

				store.setState({ page: { url, interceptReturnLink, cancel: () => closeSheet(null) } });
			});
		},
	};
}
