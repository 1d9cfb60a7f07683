import { sumPackBytes } from "../../src/domain/courses";
import { useAccess } from "../courses/useAccess";
import { useAction } from "../ui/useAction";
import { useAppStore } from "../app/useAppContext";

/** Returns the download state and actions of the lessons of `course` that the learner may open. */
export function useCourseDownload(course) {
	const { canPlay } = useAccess();
	const lessonIndex = useAppStore("lessons", (state) => state.index);
	const { queuedIds, enqueue, dequeue } = useAppStore("downloads");

	/** @returns {"installed" | "queued" | "missing"} */
	function getLessonState({ id }) {
		if (lessonIndex[id]?.hasMedia) return "installed";
		return queuedIds.includes(id) ? "queued" : "missing";
	}

	const openLessons = course.lessons.filter((lesson) => canPlay(lesson, course));
	const listLessons = (state) => openLessons.filter((lesson) => getLessonState(lesson) === state);
	const getIds = (lessons) => lessons.map(({ id }) => id);

	const [downloadLessons] = useAction((lessons) => enqueue(getIds(lessons)));
	const [cancelDownload] = useAction(() => dequeue(getIds(course.lessons)));

	return {
		isWholeCourse: openLessons.length === course.lessons.length,
		installedBytes: sumPackBytes(listLessons("installed")),
		queuedBytes: sumPackBytes(listLessons("queued")),
		missingBytes: sumPackBytes(listLessons("missing")),
		getLessonState,
		downloadLesson: (lesson) => downloadLessons([lesson]),
		downloadCourse: () => downloadLessons(listLessons("missing")),
		cancelDownload,
	};
}
