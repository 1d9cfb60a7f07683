import { listCollectionJobs, listSmallUpdateJobs } from "../domain/downloadJobs";
import { listAllCourses } from "./catalogStore";

/** @import { LearnerStores } from "./dependencies" */
/** @import { Services } from "../../services/createServices" */

/**
 * Queues what arrives without being asked for: the collections' text, and small updates.
 *
 * @param {LearnerStores} stores
 * @param {Services["clock"]} clock
 */
export function enqueueAutomaticDownloads(stores, clock) {
	const { user, lessons: lessonProgress } = stores.progress.getState().progress;
	const context = {
		courses: listAllCourses(stores.catalog.getState().catalogs),
		index: stores.lessons.getState().index,
		user,
		lessonProgress,
		entitlement: stores.entitlement.getState().cached.entitlement,
		nowMs: clock.now().getTime(),
	};
	const jobs = [...listCollectionJobs(context), ...listSmallUpdateJobs(context)];
	return stores.downloads.getState().enqueueOnce(jobs);
}
