import { ROUND_SIZE } from "./practiceQueue";

/** @import { ReviewCard } from "../../services/api/schema" */
/** @import { GoalChoices } from "./goal" */
/** @typedef {"lesson" | "review" | "interview" | "practice"} TaskKind */
/** @typedef {{kind: TaskKind, doneCount: number, remainingCount: number, minutesLeft: number}} DailyTask */

// Estimates for one lesson, review card, interview task and practice question.
const UNIT_MINUTES = { lesson: 10, review: 0.25, interview: 5, practice: 0.2 };
const FULL_REVIEW_MINUTES = 5;
// Before an interview, a quarter of the time goes to the learner's own answers.
const INTERVIEW_TIME_SHARE = 0.25;
const DAILY_MINUTES_OPTIONS = [15, 20, 30, 45, 60];

/**
 * Returns how many lessons and interview tasks fit into a day beside the review.
 *
 * @param {GoalChoices} choices
 */
export function getDailyQuota({ goal, dailyMinutes }) {
	const interviewMinutes = goal === "interview" ? dailyMinutes * INTERVIEW_TIME_SHARE : 0;
	const interviewCount = Math.floor(interviewMinutes / UNIT_MINUTES.interview);
	const lessonMinutes =
		dailyMinutes - FULL_REVIEW_MINUTES - interviewCount * UNIT_MINUTES.interview;
	return {
		lessonCount: Math.max(Math.floor(lessonMinutes / UNIT_MINUTES.lesson), 1),
		interviewCount,
	};
}

/**
 * Returns the minutes a day that hold one task of each kind that `goal` needs.
 *
 * @param {GoalChoices["goal"]} goal
 */
export function listDailyMinutesOptions(goal) {
	return DAILY_MINUTES_OPTIONS.filter(
		(dailyMinutes) =>
			goal !== "interview" || getDailyQuota({ goal, dailyMinutes }).interviewCount > 0,
	);
}

/**
 * Lists today's tasks. The review is always among them, practice only where time is left for it,
 * and the target date itself has no new lesson.
 *
 * @param {GoalChoices} choices
 * @param {string} today
 * @param {Record<TaskKind, {doneCount: number, availableCount: number}>} activity The units that
 *   the learner has done today, and those that they could still do.
 * @returns {DailyTask[]}
 */
export function listDailyTasks(choices, today, activity) {
	function createTask(kind, quota) {
		const { doneCount, availableCount } = activity[kind];
		const remainingCount = Math.min(Math.max(quota - doneCount, 0), availableCount);
		const minutesLeft = Math.ceil(remainingCount * UNIT_MINUTES[kind]);
		return { kind, doneCount, remainingCount, minutesLeft };
	}

	const { lessonCount, interviewCount } = getDailyQuota(choices);
	const mainTasks = [
		createTask("lesson", today === choices.targetDate ? 0 : lessonCount),
		createTask("review", Infinity),
		createTask("interview", interviewCount),
	];
	const allTasks = [...mainTasks, createTask("practice", ROUND_SIZE)];
	return (sumTotalMinutes(allTasks) <= choices.dailyMinutes ? allTasks : mainTasks).filter(
		({ kind, doneCount, remainingCount }) => kind === "review" || doneCount + remainingCount > 0,
	);
}

/**
 * Counts the cards that were answered on `today`, in the review and in practice.
 *
 * @param {ReviewCard[]} cards
 * @param {{today: string}} filter
 */
export function countAnsweredCards(cards, { today }) {
	return {
		reviewedCount: cards.filter((card) => card.lastReviewDate === today).length,
		practisedCount: cards.filter((card) => card.lastPracticeDate === today).length,
	};
}

function sumTotalMinutes(tasks) {
	return tasks.reduce(
		(sum, { kind, doneCount, remainingCount }) =>
			sum + (doneCount + remainingCount) * UNIT_MINUTES[kind],
		0,
	);
}
