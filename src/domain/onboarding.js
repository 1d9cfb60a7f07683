/**
 * Reports whether the learner has chosen a track and a position.
 *
 * @param {import("../../services/api/schema").User} user
 */
export function isOnboarded(user) {
	return Boolean(user.track && user.position);
}
