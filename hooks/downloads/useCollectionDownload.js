import { useEffect } from "react";
import { ignoreAppError } from "../../src/domain/appError";
import { sumPackBytes } from "../../src/domain/courses";
import { createTextJob } from "../../src/domain/downloadJobs";
import { useAppStore } from "../app/useAppContext";
import { useCourses } from "../courses/useCourses";
import { useQueueStatus } from "./useQueueStatus";
import { useAction } from "../ui/useAction";

/**
 * Requests the missing text of a collection's `lessons`. Returns what keeps it from arriving, and the
 * download of their clips.
 *
 * @param {import("../../services/api/schema").LessonSummary[]} lessons
 */
export function useCollectionDownload(lessons) {
	const catalog = useCourses();
	const lessonIndex = useAppStore("lessons", (state) => state.index);
	const enqueue = useAppStore("downloads", (state) => state.enqueue);
	const enqueueOnce = useAppStore("downloads", (state) => state.enqueueOnce);
	const queueStatus = useQueueStatus(lessons.map(({ id }) => id));

	useEffect(() => {
		const missingLessons = lessons.filter(({ id }) => !lessonIndex[id]);
		enqueueOnce(missingLessons.map(createTextJob)).catch(ignoreAppError);
	}, [lessons, lessonIndex, enqueueOnce]);

	const silentLessons = lessons.filter(({ id }) => !lessonIndex[id]?.hasMedia);
	const [downloadClips] = useAction(() => enqueue(silentLessons.map(({ id }) => id)));

	const errorCode = queueStatus.isWaiting ? "offline" : queueStatus.errorCode;
	return {
		queueStatus,
		textError: queueStatus.storageError ?? (errorCode ? { code: errorCode } : catalog.error),
		retryText: () => Promise.all([catalog.reload(), queueStatus.retryDownloads()]),
		missingClipBytes: sumPackBytes(silentLessons),
		downloadClips,
	};
}
