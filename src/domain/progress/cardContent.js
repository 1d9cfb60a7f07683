import { listCardItems } from "../lessonItems";

/** @import { Item, ItemContent, Lesson, ReviewCard } from "../../../services/api/schema" */

const CONTENT_FIELDS = [
	"textTarget",
	"explanationTr",
	"explanationEn",
	"imageUrl",
	"audioUrl",
	"isRecording",
	"speaker",
	"plural",
	"replyToItemId",
];

/**
 * Returns the content fields that a card or a lesson's item has.
 *
 * @param {ReviewCard | Item} source
 * @returns {ItemContent}
 */
export function pickContent(source) {
	const presentFields = CONTENT_FIELDS.filter((field) => (source[field] ?? null) !== null);
	return Object.fromEntries(presentFields.map((field) => [field, source[field]]));
}

/**
 * Returns the content that the server gives the cards of `lesson`.
 *
 * @param {Lesson} lesson
 * @returns {Record<string, ItemContent>} By item id.
 */
export function buildCardContents(lesson) {
	const entries = listCardItems(lesson).map((item, index, items) => {
		const previous = items[index - 1];
		const isReply = item.speaker && previous?.speaker && previous.speaker !== item.speaker;
		const replyToItemId = isReply ? previous.id : null;
		return [item.id, pickContent({ isRecording: false, ...item, replyToItemId })];
	});
	return Object.fromEntries(entries);
}
