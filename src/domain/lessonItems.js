/** @import { Item, Lesson } from "../../services/api/schema" */

const STUDY_ITEM_TYPES = ["word", "sentence", "grammar"];
const EXERCISE_FORMATS = ["multiple_choice", "listen_and_pick", "fill_in", "word_order"];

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

/** @param {Lesson} lesson */
export function findGrammarItem(lesson) {
	return lesson.items.find(({ type }) => type === "grammar");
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

/**
 * Reports whether this version of the app can show `item`. Newer content may have other types and
 * exercise formats.
 *
 * @param {Item} item
 */
export function isSupportedItem({ type, exercise }) {
	return type === "exercise"
		? EXERCISE_FORMATS.includes(exercise.format)
		: STUDY_ITEM_TYPES.includes(type);
}

/**
 * Returns the exercises that this version of the app can show.
 *
 * @param {Lesson} lesson
 */
export function listExercises(lesson) {
	return lesson.items.filter((item) => item.type === "exercise" && isSupportedItem(item));
}

/**
 * Returns the line with which voices are compared: the first that has a rendered clip.
 *
 * @param {Lesson} lesson
 */
export function findVoiceSample(lesson) {
	return listDialogueLines(lesson).find(({ audioUrl, isRecording }) => audioUrl && !isRecording);
}
