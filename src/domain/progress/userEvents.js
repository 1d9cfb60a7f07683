/** @import { EventReducer } from "../progressReducer" */
/** @import { User } from "../../../services/api/schema" */

/** @type {EventReducer} */
export function applySettingsChanged({ user }, { settings }) {
	return { user: updateUser(user, settings) };
}

/**
 * Returns `user` with `fields`, and with the current level that follows from them.
 *
 * @param {User} user
 * @param {Partial<User>} fields
 */
export function updateUser(user, fields) {
	const changedUser = { ...user, ...fields };
	return { ...changedUser, currentLevel: changedUser.levels[changedUser.studyLang] };
}

/**
 * Returns `user` with `points` more.
 *
 * @param {User} user
 * @param {number} points
 */
export function addPoints(user, points) {
	return { ...user, points: user.points + points };
}

/** @type {EventReducer} */
export function addStudyDate({ studyDates, studyTimes }, { localDate, occurredAt }) {
	if (studyDates.has(localDate)) return {};
	return {
		studyDates: studyDates.add(localDate),
		studyTimes: studyTimes.set(localDate, occurredAt),
	};
}
