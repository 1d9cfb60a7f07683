import { isOnboarded } from "../domain/onboarding";

/** @import { LearnerStores } from "./dependencies" */

/**
 * Returns which catalogs the device needs. Until a first lesson is finished, that is only the
 * outline of the study language, so that a slow connection is free for that lesson.
 *
 * @param {import("../domain/progressState").Progress} progress
 * @returns {"all" | "en" | "de" | null} Null before onboarding.
 */
export function getCatalogScope({ user, lessons }) {
	if (lessons.some(({ status }) => status === "done")) return "all";
	return isOnboarded(user) ? user.studyLang : null;
}

/**
 * Refreshes the catalogs of `getCatalogScope`.
 *
 * @param {LearnerStores} stores
 */
export async function refreshCatalogs({ progress, catalog }) {
	const scope = getCatalogScope(progress.getState().progress);
	if (scope === "all") await catalog.getState().refresh();
	else if (scope) await catalog.getState().refreshOutline(scope);
}
