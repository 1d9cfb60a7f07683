// Content ids nest: course `en-bar`, lesson `en-bar-wine`, item `en-bar-wine.w1`.

const LANGUAGE_CODE_LENGTH = 2;

/**
 * Returns the study language of a course, lesson or item id.
 *
 * @param {string} contentId
 */
export function getStudyLang(contentId) {
	return contentId.slice(0, LANGUAGE_CODE_LENGTH);
}

/**
 * Returns the id of the lesson that holds `itemId`.
 *
 * @param {string} itemId
 */
export function getLessonId(itemId) {
	return itemId.slice(0, itemId.lastIndexOf("."));
}

/** @param {string} itemId */
export function isShiftPhraseId(itemId) {
	return itemId.startsWith("-phrasebook-", LANGUAGE_CODE_LENGTH);
}
