import { useEffect, useMemo, useState } from "react";
import { selectIsOnline } from "../../src/stores/connectionStore";
import { createRetryingTask } from "../../src/stores/retryingTask";
import { useAppContext, useAppStore } from "../app/useAppContext";

const SLOW_DOWNLOAD_MS = 4_000;

/**
 * Returns the local URI of a media `url`, and downloads the file when the device lacks it.
 *
 * @param {string} [url]
 * @returns {{uri: string | null, isUnavailable: boolean}} `isUnavailable` is true when there is no
 *   `url`, or its download has failed or is slow.
 */
export function useMediaUri(url) {
	const { media } = useAppContext().learner;
	const isOnline = useAppStore("connection", selectIsOnline);
	const storedUri = useMemo(() => (url ? media.findUri(url) : null), [media, url]);
	const [download, setDownload] = useState(null);

	// `isOnline` is a dependency so that a failed download restarts at once on reconnection.
	useEffect(() => {
		if (!url || storedUri) return;
		let isCurrent = true;
		const timer = setTimeout(() => saveOutcome(null), SLOW_DOWNLOAD_MS);
		function saveOutcome(uri) {
			clearTimeout(timer);
			if (isCurrent) setDownload({ url, uri });
		}
		const task = createRetryingTask(async () => {
			try {
				saveOutcome(await media.fetchUri(url));
			} catch (error) {
				saveOutcome(null);
				throw error;
			}
		});
		task.trigger();
		return () => {
			task.stop();
			isCurrent = false;
			clearTimeout(timer);
		};
	}, [media, url, storedUri, isOnline]);

	const hasOutcome = download !== null && download.url === url;
	const uri = storedUri ?? (hasOutcome ? download.uri : null);
	return { uri, isUnavailable: !uri && (!url || hasOutcome) };
}
