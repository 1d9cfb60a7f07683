import { listCollectionLessons } from "./collections";
import { getStudyLang } from "./contentIds";
import { addDays, toLocalDate } from "./dates";
import { canDownloadLesson } from "./downloadJobs";
import { createLessonJob } from "./downloadQueue";
import { listPathLessons } from "./learningPath";

/** @import { Course } from "../../services/api/schema" */
/** @import { DownloadJob } from "./downloadQueue" */

// The catalog gives no size for a single file. Clips average 9 kB and pictures 5 kB.
const ESTIMATED_FILE_BYTES = 8_000;
const JOINING_NOTICE_DAYS = 7;

/**
 * Reports whether `today` is the learner's joining date or in the week before it.
 *
 * @param {import("../../services/api/schema").User} user
 * @param {string} today
 */
export function isJoiningSoon({ targetKind, targetDate }, today) {
	if (targetKind !== "joining" || !targetDate) return false;
	return today <= targetDate && targetDate <= addDays(today, JOINING_NOTICE_DAYS);
}

/**
 * Lists what the learner's job needs offline, in download order: the shift phrases, the interview
 * questions, the learning path, and the media of the review cards that come from other lessons.
 *
 * @param {import("./downloadJobs").DownloadContext} context
 * @param {{lessonId: string, missingCount: number}[]} cardMedia
 * @returns {{parts: {course?: Course, jobs: DownloadJob[]}[], lockedCount: number}} A part's `jobs`
 *   fetch what the device lacks of it. The part of the review cards has no `course`. `lockedCount`
 *   is the number of lessons that were left out because they need a subscription.
 */
export function assessOfflineReadiness(context, cardMedia) {
	const { user, index } = context;
	const entries = listJobLessons(context);
	const openEntries = entries.filter((entry) => canDownloadLesson(entry, context));
	const openIds = new Set(openEntries.map(({ lesson }) => lesson.id));

	const parts = [...new Set(openEntries.map(({ course }) => course))].map((course) => ({
		course,
		jobs: course.lessons
			.filter(({ id }) => openIds.has(id) && !index[id]?.hasMedia)
			.map(createLessonJob),
	}));
	const cardJobs = cardMedia
		.filter(({ lessonId }) => getStudyLang(lessonId) === user.studyLang && !openIds.has(lessonId))
		.filter(({ missingCount }) => missingCount > 0)
		.map(createCardJob);
	if (cardJobs.length > 0) parts.push({ jobs: cardJobs });

	return { parts, lockedCount: entries.length - openEntries.length };
}

function listJobLessons({ courses: allCourses, user, lessonProgress, nowMs }) {
	const courses = allCourses.filter(({ studyLang }) => studyLang === user.studyLang);
	return [
		...listCollectionLessons(courses, "phrasebook", user),
		...listCollectionLessons(courses, "interview_questions", user),
		...listPathLessons({ courses, user, lessonProgress, today: toLocalDate(new Date(nowMs)) }),
	];
}

function createCardJob({ lessonId, missingCount }) {
	return { lessonId, kind: "cards", byteCount: missingCount * ESTIMATED_FILE_BYTES };
}
