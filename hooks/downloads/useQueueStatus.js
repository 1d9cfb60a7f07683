import { summarizeQueue } from "../../src/domain/downloadQueue";
import { selectIsOnline } from "../../src/stores/connectionStore";
import { useAppStore } from "../app/useAppContext";
import { useAction } from "../ui/useAction";

/**
 * Returns the state and the actions of the download queue: of `lessonIds`, or of every lesson.
 *
 * @param {string[]} [lessonIds]
 */
export function useQueueStatus(lessonIds) {
	const { queue, isWaiting, error, cancel, retry } = useAppStore("downloads");
	const isOnline = useAppStore("connection", selectIsOnline);
	const summary = summarizeQueue(queue, lessonIds);

	const [cancelPending] = useAction(() => cancel(summary.pendingIds));
	const [dismissFailed] = useAction(() => cancel(summary.failedIds));
	const [retryDownloads] = useAction(retry);

	return {
		...summary,
		isWaiting: isWaiting || !isOnline,
		storageError: error,
		cancelPending,
		dismissFailed,
		retryDownloads,
	};
}
