import { createStores } from "../../src/stores/createStores";

/** Starts the app's stores on `device`, without screens and without background sync. */
export async function openStores(device) {
	const stores = createStores(device.services);
	await stores.session.getState().restore();
	return { ...stores, ...stores.session.getState().learner?.stores };
}

/** Records a finished run of a fixture lesson whose first `correctCount` exercises were right. */
export function recordFinishedLesson({ progress }, lessonId, correctCount = 4) {
	const toItemIds = (suffixes) => suffixes.map((suffix) => `${lessonId}.${suffix}`);
	return progress.getState().recordEvent("lesson_finished", {
		lessonId,
		correctItemIds: toItemIds(["e1", "e2", "e3", "e4"].slice(0, correctCount)),
		cardItemIds: toItemIds(["w1", "w2", "s1", "s2"]),
	});
}

/** Records a finished review in which every card of `itemIds` got `rating`. */
export async function recordReview({ progress }, itemIds, rating = "knew") {
	const { recordEvent } = progress.getState();
	for (const itemId of itemIds) await recordEvent("card_reviewed", { itemId, rating });
	await recordEvent("review_finished", { studyLang: "en", answeredCount: itemIds.length });
}
