import { canOpenLesson, getEntitlementAt } from "./access";
import { listCollectionLessons } from "./collections";
import { isLessonDone } from "./courses";
import { createLessonJob, sumBytes } from "./downloadQueue";

/** @import { Course, LessonSummary, User } from "../../services/api/schema" */
/** @import { DownloadJob } from "./downloadQueue" */

/**
 * @typedef {object} DownloadContext
 * @property {Course[]} courses
 * @property {Record<string, {version: string, hasMedia: boolean}>} index The lessons on the device.
 * @property {User} user
 * @property {import("./courses").LessonProgressById} lessonProgress
 * @property {import("../../services/api/schema").Entitlement} entitlement The last known one.
 * @property {number} nowMs
 */

const AUTOMATIC_UPDATE_LIMIT_BYTES = 1_000_000;

/**
 * Reports whether the server is expected to send `lesson`. The entitlement's age does not matter,
 * since a download waits for a connection anyway.
 *
 * @param {{lesson: LessonSummary, course: Course}} entry
 * @param {DownloadContext} context
 */
export function canDownloadLesson(
	{ lesson, course },
	{ user, lessonProgress, entitlement, nowMs },
) {
	return canOpenLesson({
		lesson,
		course,
		user,
		entitlement: getEntitlementAt(entitlement, nowMs),
		isFinished: isLessonDone(lessonProgress, lesson.id),
		nowMs,
	});
}

/**
 * Returns a job for each downloaded lesson of which the learner can get a newer version.
 *
 * @param {DownloadContext} context
 */
export function listUpdateJobs(context) {
	const { courses, index } = context;
	const isOutdated = ({ id, version }) => index[id]?.hasMedia && index[id].version !== version;
	return courses.flatMap((course) =>
		course.lessons
			.filter((lesson) => isOutdated(lesson) && canDownloadLesson({ lesson, course }, context))
			.map(createLessonJob),
	);
}

/**
 * Returns the updates if they are small enough to fetch without asking, and otherwise none.
 *
 * @param {DownloadContext} context
 */
export function listSmallUpdateJobs(context) {
	const jobs = listUpdateJobs(context);
	return sumBytes(jobs) <= AUTOMATIC_UPDATE_LIMIT_BYTES ? jobs : [];
}

/**
 * Returns a job for each of the learner's phrasebooks, and interview questions in the study language,
 * whose text is missing or outdated. One that is downloaded with its clips is updated like any lesson.
 *
 * @param {DownloadContext} context
 * @returns {DownloadJob[]}
 */
export function listCollectionJobs(context) {
	const { courses, index, user } = context;
	const lacksText = ({ id, version }) => !index[id]?.hasMedia && index[id]?.version !== version;
	const studiedCourses = courses.filter(({ studyLang }) => studyLang === user.studyLang);
	return [
		...listCollectionLessons(courses, "phrasebook", user),
		...listCollectionLessons(studiedCourses, "interview_questions", user),
	]
		.filter((entry) => lacksText(entry.lesson) && canDownloadLesson(entry, context))
		.map(({ lesson }) => createTextJob(lesson));
}

/**
 * @param {LessonSummary} lesson
 * @returns {DownloadJob}
 */
export function createTextJob({ id }) {
	return { lessonId: id, kind: "text" };
}
