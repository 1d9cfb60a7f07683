import { isPlannedCourse } from "./courses";
import { countDaysBetween, toLocalDate } from "./dates";

/** @import { Course, User } from "../../services/api/schema" */

// About two hours of study.
const MAX_LESSONS_PER_DAY = 12;

/**
 * Spreads the learner's own courses (and, before an interview, the interview course) evenly over
 * the days from `planStartDate` to the day before `targetDate`.
 *
 * @param {{courses: Course[], user: User, lessonProgress: import("./courses").LessonProgressById, today: string}} context
 * @returns {null | {status: "on_schedule" | "behind" | "too_short" | "complete" | "date_passed",
 *   daysLeft: number, remainingCount: number, lessonsPerDay: number, behindCount: number}}
 *   Null without a `targetDate`.
 */
export function computeStudyPlan({ courses, user, lessonProgress, today }) {
	const { targetDate } = user;
	if (!targetDate) return null;

	const completionDates = courses
		.filter((course) => isPlannedCourse(course, user))
		.flatMap((course) => course.lessons)
		.map(({ id }) => lessonProgress.get(id)?.completedAt)
		.map((completedAt) => completedAt && toLocalDate(new Date(completedAt)));
	const countOpenLessonsOn = (localDate) =>
		completionDates.filter((date) => !date || date >= localDate).length;

	const startDate = user.planStartDate ?? today;
	const daysLeft = countDaysBetween(today, targetDate);
	const remainingShare = daysLeft / Math.max(countDaysBetween(startDate, targetDate), 1);
	const expectedRemainingCount = Math.ceil(countOpenLessonsOn(startDate) * remainingShare);
	const remainingCount = completionDates.filter((date) => !date).length;
	const plan = {
		daysLeft,
		remainingCount,
		lessonsPerDay: Math.ceil(countOpenLessonsOn(today) / Math.max(daysLeft, 1)),
		behindCount: Math.max(remainingCount - expectedRemainingCount, 0),
	};
	return { ...plan, status: getPlanStatus(plan) };
}

function getPlanStatus({ daysLeft, remainingCount, lessonsPerDay, behindCount }) {
	if (daysLeft < 0) return "date_passed";
	if (remainingCount === 0) return "complete";
	if (lessonsPerDay > MAX_LESSONS_PER_DAY) return "too_short";
	return behindCount > 0 ? "behind" : "on_schedule";
}
