import { useLocale } from "../app/useLocale";

/**
 * Returns the function that names a course in a list that can hold both cruise tracks' courses,
 * which share a title.
 *
 * @returns {(course: import("../../services/api/schema").Course) => string}
 */
export function useDistinctCourseTitle() {
	const { t, translateField } = useLocale();
	return (course) => {
		const title = translateField(course, "title");
		return course.kind === "life_board" ? `${title} · ${t(`tracks.${course.track}`)}` : title;
	};
}
