import { countDaysBetween } from "./dates";

/** @import { Goal, User, UserSettings } from "../../services/api/schema" */
/** @typedef {{goal: Goal | undefined, targetDate: string | null, dailyMinutes: number}} GoalChoices */

const DEFAULT_DAILY_MINUTES = 20;

/**
 * Returns the choices that apply on `today`. `goal` is undefined until the learner has chosen one,
 * and again once its date has passed.
 *
 * @param {User} user
 * @param {string} today
 * @returns {GoalChoices}
 */
export function getGoalChoices(user, today) {
	const { goal, targetKind, targetDate, dailyMinutes = DEFAULT_DAILY_MINUTES } = user;
	if (!targetDate) return { goal, targetDate: null, dailyMinutes };
	if (targetDate < today) return { goal: undefined, targetDate: null, dailyMinutes };
	// Version 1.0 sets a date and its `targetKind` without `goal`.
	return { goal: targetKind, targetDate, dailyMinutes };
}

/**
 * Returns the settings that store `choices`.
 *
 * @param {GoalChoices} choices
 * @returns {UserSettings}
 */
export function toGoalSettings(choices) {
	return choices.targetDate ? { ...choices, targetKind: choices.goal } : choices;
}

/**
 * Returns the days from `today` to the learner's date, or Infinity if none lies ahead.
 *
 * @param {User} user
 * @param {string} today
 */
export function countDaysLeft(user, today) {
	const { targetDate } = getGoalChoices(user, today);
	return targetDate ? countDaysBetween(today, targetDate) : Infinity;
}
