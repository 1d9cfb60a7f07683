import { sumBytes } from "../../src/domain/downloadQueue";
import { assessOfflineReadiness } from "../../src/domain/offlineReadiness";
import { useAppStore } from "../app/useAppContext";
import { useCourses } from "../courses/useCourses";
import { useAction } from "../ui/useAction";
import { useCardMedia } from "./useCardMedia";
import { useDownloadContext } from "./useDownloadContext";
import { useQueueStatus } from "./useQueueStatus";

/** Returns whether the device holds everything for the learner's job, and the action that fetches it. */
export function useOfflineReadiness() {
	const { courses, error: catalogError, reload } = useCourses();
	const { cardMedia, error: storageError } = useCardMedia();
	const { parts, lockedCount } = assessOfflineReadiness(useDownloadContext(), cardMedia ?? []);
	const enqueueJobs = useAppStore("downloads", (state) => state.enqueueJobs);
	const { pendingIds, completedIds } = useQueueStatus();

	const jobs = parts.flatMap((part) => part.jobs);
	const requestedIds = new Set([...pendingIds, ...completedIds]);
	const unrequestedJobs = jobs.filter(({ lessonId }) => !requestedIds.has(lessonId));
	const [downloadAll] = useAction(() => enqueueJobs(unrequestedJobs));

	function getStatus() {
		if (!courses || !cardMedia) return "unknown";
		if (jobs.length === 0) return "ready";
		return unrequestedJobs.length === 0 ? "queued" : "missing";
	}

	return {
		/** @type {"unknown" | "missing" | "queued" | "ready"} */
		status: getStatus(),
		error: courses ? storageError : catalogError,
		reload,
		parts,
		lockedCount,
		cardMedia: cardMedia ?? [],
		unrequestedBytes: sumBytes(unrequestedJobs),
		downloadAll,
	};
}
