/** @import { Lesson } from "../../services/api/schema" */

/**
 * Returns the words and sentences, which become review cards and phrasebook entries.
 *
 * @param {Lesson} lesson
 */
export function listCardItems(lesson) {
	return lesson.items.filter(({ type }) => type === "word" || type === "sentence");
}

/** @param {Lesson} lesson */
export function listDialogueLines(lesson) {
	return lesson.items.filter(({ type }) => type === "sentence");
}

/**
 * Returns the lesson's media URLs in the order of first use.
 *
 * @param {Lesson} lesson
 */
export function listMediaUrls(lesson) {
	const urls = lesson.items.flatMap(({ imageUrl, audioUrl }) => [imageUrl, audioUrl]);
	return [...new Set(urls.filter(Boolean))];
}
