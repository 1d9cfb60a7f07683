import { sumPackBytes } from "../../src/domain/courses";
import { listAllCourses } from "../../src/stores/catalogStore";
import { listOutdatedLessons } from "../../src/stores/downloadStore";
import { useAction } from "../ui/useAction";
import { useAppStore } from "../app/useAppContext";

/** Returns what the device holds of each course, in both languages, and the actions that change it. */
export function useDownloads() {
	const catalogs = useAppStore("catalog", (state) => state.catalogs);
	const { index, removeLessons } = useAppStore("lessons");
	const { queuedIds, enqueue, dequeue } = useAppStore("downloads");
	const courses = listAllCourses(catalogs);
	const isQueued = ({ id }) => queuedIds.includes(id);

	const downloads = courses
		.map((course) => {
			const lessons = course.lessons.filter(({ id }) => index[id]?.hasMedia);
			return { course, lessonIds: lessons.map(({ id }) => id), packBytes: sumPackBytes(lessons) };
		})
		.filter(({ lessonIds }) => lessonIds.length > 0);
	const outdated = listOutdatedLessons(catalogs, index).filter((lesson) => !isQueued(lesson));

	const [updateLessons] = useAction(() => enqueue(outdated.map(({ id }) => id)));
	const [cancelQueue] = useAction(() => dequeue(queuedIds));

	return {
		downloads,
		// Includes retired lessons, which the catalog no longer lists.
		total: { lessonIds: Object.keys(index), packBytes: sumPackBytes(downloads) },
		queuedBytes: sumPackBytes(courses.flatMap(({ lessons }) => lessons.filter(isQueued))),
		outdatedCount: outdated.length,
		outdatedBytes: sumPackBytes(outdated),
		updateLessons,
		cancelQueue,
		removeLessons,
	};
}
