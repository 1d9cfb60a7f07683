import { sumPackBytes } from "../../src/domain/courses";
import { canDownloadLesson } from "../../src/domain/downloadJobs";
import { useAppStore } from "../app/useAppContext";
import { useAccess } from "../courses/useAccess";
import { useAction } from "../ui/useAction";
import { useDownloadContext } from "./useDownloadContext";
import { useQueueStatus } from "./useQueueStatus";

/** @import { Course } from "../../services/api/schema" */

/**
 * Returns the download state and actions of the lessons of `course` that the learner may fetch.
 *
 * @param {Course} course
 */
export function useCourseDownload(course) {
	const { canPlay } = useAccess();
	const context = useDownloadContext();
	const enqueue = useAppStore("downloads", (state) => state.enqueue);
	const queueStatus = useQueueStatus(course.lessons.map(({ id }) => id));

	const isInstalled = ({ id }) => Boolean(context.index[id]?.hasMedia);
	const openLessons = course.lessons.filter((lesson) =>
		canDownloadLesson({ lesson, course }, context),
	);
	const missingLessons = openLessons.filter((lesson) => !isInstalled(lesson));
	const unrequestedLessons = missingLessons.filter(
		({ id }) => !queueStatus.pendingIds.includes(id) && !queueStatus.failedIds.includes(id),
	);
	const [downloadCourse] = useAction(() => enqueue(unrequestedLessons.map(({ id }) => id)));

	return {
		queueStatus,
		isWholeCourse: openLessons.length === course.lessons.length,
		isComplete: openLessons.length > 0 && missingLessons.length === 0,
		/** The subscription covers lessons that are locked until it has been refreshed. */
		isAwaitingEntitlement: missingLessons.some((lesson) => !canPlay(lesson, course)),
		unrequestedBytes: sumPackBytes(unrequestedLessons),
		isInstalled,
		downloadCourse,
	};
}
