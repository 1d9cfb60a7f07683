import { useCallback } from "react";
import { isOwnCourse } from "../../src/domain/access";
import { findVoiceSample } from "../../src/domain/lessonItems";
import { useAppContext } from "../app/useAppContext";
import { useCourses } from "../courses/useCourses";
import { useResource } from "../app/useResource";
import { useUser } from "../app/useUser";

/** Returns a line with a rendered clip, from a lesson on the device or else from a free lesson. */
export function useVoiceSample() {
	const { api, stores } = useAppContext().learner;
	const user = useUser();
	const { courses = [] } = useCourses();
	const { index, readLesson } = stores.lessons.getState();
	const storedLesson = courses
		.flatMap(({ lessons }) => lessons)
		.find(({ id }) => index[id]?.hasMedia);
	const freeLesson = courses.find((course) => isOwnCourse(course, user))?.lessons[0];
	const lessonId = (storedLesson ?? freeLesson)?.id;

	const { data: line } = useResource(
		useCallback(async () => {
			if (!lessonId) return undefined;
			const lesson = (await readLesson(lessonId)) ?? (await api.catalog.getLesson(lessonId));
			return findVoiceSample(lesson);
		}, [api, readLesson, lessonId]),
	);
	return line ?? {};
}
