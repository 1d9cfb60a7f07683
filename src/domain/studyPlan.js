import { isLessonDone } from "./courses";
import { getDailyQuota } from "./dailyTasks";
import { countDaysBetween, toLocalDate } from "./dates";
import { countDaysLeft, getGoalChoices, toGoalSettings } from "./goal";
import { isJobLesson, listPathLessons } from "./learningPath";

/** @import { Course, LessonSummary, UserSettings } from "../../services/api/schema" */
/** @import { CourseLesson } from "./courses" */
/** @import { GoalChoices } from "./goal" */
/** @import { PathContext } from "./learningPath" */

/**
 * @typedef {object} StudyPlan
 * @property {"unset" | "undated" | "on_schedule" | "behind" | "locked" | "complete" | "date_today" | "date_passed"} status
 * @property {GoalChoices} choices
 * @property {number} daysLeft Infinity without a date.
 * @property {CourseLesson[]} doneLessons
 * @property {CourseLesson[]} plannedLessons The unfinished lessons that fit before the date.
 * @property {CourseLesson[]} omittedLessons Those that do not.
 * @property {number} doneTodayCount
 * @property {number} unlockedCount The unfinished lessons that the learner can play.
 * @property {number} behindCount
 */

/**
 * Takes as many lessons from the learning path as fit the learner's minutes and date.
 *
 * @param {PathContext & {canPlay: (lesson: LessonSummary, course: Course) => boolean}} context
 * @returns {StudyPlan}
 */
export function computeStudyPlan({ canPlay, ...context }) {
	const allocation = allocateLessons(context);
	const openLessons = [...allocation.plannedLessons, ...allocation.omittedLessons];
	const unlockedCount = openLessons.filter(({ lesson, course }) => canPlay(lesson, course)).length;
	const behindCount = Math.min(countMissedLessons(context, openLessons), unlockedCount);

	function getStatus() {
		const { goal, targetDate } = allocation.choices;
		if (!goal) return context.user.targetDate ? "date_passed" : "unset";
		if (targetDate === context.today) return "date_today";
		if (openLessons.length === 0) return "complete";
		if (unlockedCount === 0) return "locked";
		if (!targetDate) return "undated";
		return behindCount > 0 ? "behind" : "on_schedule";
	}
	return { ...allocation, unlockedCount, behindCount, status: getStatus() };
}

/**
 * Returns the settings that save `choices`. New choices start a new schedule today, and the
 * learner's current ones keep theirs.
 *
 * @param {GoalChoices} choices
 * @param {PathContext} context
 * @returns {UserSettings}
 */
export function buildStudyPlanSettings(choices, context) {
	const { user, today } = context;
	const settings = toGoalSettings(choices);
	const currentChoices = getGoalChoices(user, today);
	if (Object.keys(choices).every((key) => choices[key] === currentChoices[key])) {
		const { planStartDate, plannedLessonCount } = user;
		return { ...settings, planStartDate, plannedLessonCount };
	}

	const { plannedLessons, doneTodayCount } = allocateLessons({
		...context,
		user: { ...user, ...settings },
	});
	return {
		...settings,
		planStartDate: choices.targetDate && today,
		plannedLessonCount: doneTodayCount + plannedLessons.length,
	};
}

function allocateLessons(context) {
	const { user, lessonProgress, today } = context;
	const choices = getGoalChoices(user, today);
	const daysLeft = countDaysLeft(user, today);
	const { lessonCount } = getDailyQuota(choices);
	const doneTodayCount = countLessonsDoneSince(lessonProgress, today);
	const capacity = Math.max(lessonCount * daysLeft - Math.min(doneTodayCount, lessonCount), 0);

	const path = listPathLessons(context);
	const isDone = ({ lesson }) => isLessonDone(lessonProgress, lesson.id);
	const openLessons = path.filter((entry) => !isDone(entry));
	return {
		choices,
		daysLeft,
		doneTodayCount,
		doneLessons: path.filter(isDone),
		plannedLessons: openLessons.slice(0, capacity),
		omittedLessons: openLessons.slice(capacity),
	};
}

/**
 * The schedule spreads `plannedLessonCount` evenly over its days, and every finished lesson counts.
 * So a new level, position, track or language changes the path, but never puts the learner behind.
 */
function countMissedLessons({ user, lessonProgress, today }, openLessons) {
	const choices = getGoalChoices(user, today);
	if (!choices.targetDate) return 0;

	const startDate = user.planStartDate ?? today;
	const dayCount = Math.max(countDaysBetween(startDate, choices.targetDate), 1);
	const doneCount = countLessonsDoneSince(lessonProgress, startDate);
	// Version 1.0 sets a date without `plannedLessonCount`, so it may be absent or outdated.
	const plannedCount = Math.min(
		user.plannedLessonCount ?? doneCount + openLessons.filter(isJobLesson).length,
		getDailyQuota(choices).lessonCount * dayCount,
	);
	const expectedCount = Math.floor((plannedCount * countDaysBetween(startDate, today)) / dayCount);
	return Math.max(expectedCount - doneCount, 0);
}

function countLessonsDoneSince(lessonProgress, localDate) {
	return [...lessonProgress.values()].filter(
		({ completedAt }) => completedAt && toLocalDate(new Date(completedAt)) >= localDate,
	).length;
}
