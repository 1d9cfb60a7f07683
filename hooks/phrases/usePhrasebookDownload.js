import { sumPackBytes } from "../../src/domain/courses";
import { useAppStore } from "../app/useAppContext";
import { useCourses } from "../courses/useCourses";
import { useQueueStatus } from "../downloads/useQueueStatus";
import { useAction } from "../ui/useAction";

/**
 * Returns what keeps the text of `phrasebooks` from arriving, and the download of their clips.
 *
 * @param {import("../../services/api/schema").LessonSummary[]} phrasebooks
 */
export function usePhrasebookDownload(phrasebooks) {
	const catalog = useCourses();
	const lessonIndex = useAppStore("lessons", (state) => state.index);
	const enqueue = useAppStore("downloads", (state) => state.enqueue);
	const queueStatus = useQueueStatus(phrasebooks.map(({ id }) => id));

	const silentPhrasebooks = phrasebooks.filter(({ id }) => !lessonIndex[id]?.hasMedia);
	const [downloadClips] = useAction(() => enqueue(silentPhrasebooks.map(({ id }) => id)));

	const errorCode = queueStatus.isWaiting ? "offline" : queueStatus.errorCode;
	return {
		queueStatus,
		textError: queueStatus.storageError ?? (errorCode ? { code: errorCode } : catalog.error),
		retryText: () => Promise.all([catalog.reload(), queueStatus.retryDownloads()]),
		missingClipBytes: sumPackBytes(silentPhrasebooks),
		downloadClips,
	};
}
