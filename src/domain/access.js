import { HOUR_MS } from "./dates";

/** @import { Course, Entitlement, LessonSummary, User } from "../../services/api/schema" */
/** @typedef {{entitlement: Entitlement, refreshedAtMs: number}} CachedEntitlement */

// Every learner has the free tier of these courses.
const COMMON_COURSE_KINDS = ["starter", "phrasebook", "interview_questions"];
const ENTITLEMENT_MAX_AGE_MS = 72 * HOUR_MS;

/** @type {Entitlement} */
export const FREE_ENTITLEMENT = {
	tier: "free",
	planMonths: null,
	status: "active",
	periodEnd: null,
	providerSubscriptionId: "",
	upcomingPeriods: [],
};

/**
 * Reports whether `entitlement` unlocks paid content at `nowMs`.
 *
 * @param {Entitlement} entitlement
 * @param {number} nowMs
 */
export function hasSubscription({ tier, status, periodEnd }, nowMs) {
	const isPaid = status === "active" || status === "canceled";
	return tier !== "free" && isPaid && Date.parse(periodEnd) > nowMs;
}

/**
 * The access rule that the server enforces too.
 *
 * @param {{lesson: LessonSummary, course: Course, user: User, entitlement: Entitlement, isFinished?: boolean, nowMs: number}} context
 */
export function canOpenLesson({ lesson, course, user, entitlement, isFinished = false, nowMs }) {
	const hasFreeTier =
		COMMON_COURSE_KINDS.includes(course.kind) ||
		isOwnCourse(course, user) ||
		(isFinished && course.kind !== "interview");
	return (lesson.freeTier && hasFreeTier) || hasSubscription(entitlement, nowMs);
}

/**
 * Reports whether `course` is the learner's track, position or current level.
 *
 * @param {Course} course
 * @param {User} user
 */
export function isOwnCourse(course, user) {
	return (
		course.track === user.track ||
		course.position === user.position ||
		course.level === user.currentLevel
	);
}

/**
 * Returns the entitlement that the device acts on at `nowMs`: the free one once the cache is too
 * old or no paid period is running.
 *
 * @param {CachedEntitlement} cached
 * @param {number} nowMs
 * @returns {Entitlement}
 */
export function getEffectiveEntitlement({ entitlement, refreshedAtMs }, nowMs) {
	// The absolute value keeps a clock that was set back from extending the cache's life.
	if (Math.abs(nowMs - refreshedAtMs) > ENTITLEMENT_MAX_AGE_MS) return FREE_ENTITLEMENT;
	return getEntitlementAt(entitlement, nowMs);
}

/**
 * Returns `entitlement` as of `nowMs`, when one of its upcoming periods may have started.
 *
 * @param {Entitlement} entitlement
 * @param {number} nowMs
 * @returns {Entitlement}
 */
export function getEntitlementAt(entitlement, nowMs) {
	if (hasSubscription(entitlement, nowMs)) return entitlement;

	const period = entitlement.upcomingPeriods.find(
		({ startsAt, endsAt }) => Date.parse(startsAt) <= nowMs && nowMs < Date.parse(endsAt),
	);
	if (!period) return FREE_ENTITLEMENT;
	return { ...FREE_ENTITLEMENT, tier: period.tier, periodEnd: period.endsAt };
}

/**
 * The device's access rule. A lesson that the device holds locks only when a successful refresh
 * shows no access, so a paying learner without a connection is never locked out.
 *
 * @param {{lesson: LessonSummary, course: Course, user: User, cached: CachedEntitlement, isOnDevice: boolean, isFinished?: boolean, nowMs: number}} context
 */
export function canPlayLesson({ cached, isOnDevice, nowMs, ...context }) {
	const entitlement = getEffectiveEntitlement(cached, nowMs);
	if (canOpenLesson({ ...context, entitlement, nowMs })) return true;
	return (
		Boolean(isOnDevice || context.isFinished) &&
		canOpenLesson({ ...context, entitlement: cached.entitlement, nowMs: cached.refreshedAtMs })
	);
}
