import { getLessonId } from "./contentIds";

/**
 * Groups the clips and pictures of review cards by the lesson that the cards come from.
 *
 * @param {Iterable<import("../../services/api/schema").ReviewCard>} cards
 * @returns {Map<string, string[]>} Media URLs by lesson id.
 */
export function groupCardMediaUrls(cards) {
	const urlsByLessonId = new Map();
	for (const { itemId, audioUrl, imageUrl } of cards) {
		const urls = [audioUrl, imageUrl].filter(Boolean);
		if (urls.length === 0) continue;
		const lessonId = getLessonId(itemId);
		urlsByLessonId.set(lessonId, [...(urlsByLessonId.get(lessonId) ?? []), ...urls]);
	}
	return urlsByLessonId;
}
