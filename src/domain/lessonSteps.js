import { listDialogueLines } from "./lessonItems";

/** @import { Item, Lesson } from "../../services/api/schema" */

/**
 * A screen before the exercises.
 *
 * @typedef {object} StudyStep
 * @property {"word" | "warmUp" | "dialogue" | "grammar"} kind
 * @property {Item[]} items
 * @property {number} itemIndex The `stepIndex` that a run saves on reaching this step.
 */

/**
 * One of the learner's dialogue lines, with the line before it.
 *
 * @typedef {{line: Item, previousLine?: Item}} SpeakingTurn
 */

const WARM_UP_SIZE = 4;
const MIN_WARM_UP_SIZE = 2;

/**
 * Derives the steps before the exercises: the words with a warm-up after every four, the dialogue
 * as one step, and the grammar card.
 *
 * @param {Lesson} lesson
 * @returns {StudyStep[]}
 */
export function listStudySteps(lesson) {
	const listItems = (itemType) => lesson.items.filter(({ type }) => type === itemType);
	const steps = [];
	const addStep = (kind, items, savedItem = items[0]) =>
		steps.push({ kind, items, itemIndex: lesson.items.indexOf(savedItem) });

	const words = listItems("word");
	for (let start = 0; start < words.length; start += WARM_UP_SIZE) {
		const group = words.slice(start, start + WARM_UP_SIZE);
		group.forEach((word) => addStep("word", [word]));
		// A warm-up is no item, so a lesson that was left during one resumes at its last word.
		if (group.length >= MIN_WARM_UP_SIZE) addStep("warmUp", group, group.at(-1));
	}
	const lines = listDialogueLines(lesson);
	if (lines.length > 0) addStep("dialogue", lines);
	listItems("grammar").forEach((card) => addStep("grammar", [card]));
	return steps;
}

/**
 * Returns the index of the study step that shows the item at `stepIndex`, or `steps.length` when
 * that item is an exercise.
 *
 * @param {Lesson} lesson
 * @param {StudyStep[]} steps
 * @param {number} stepIndex
 */
export function findStudyStepIndex(lesson, steps, stepIndex) {
	const remainingItems = lesson.items.slice(stepIndex);
	const index = steps.findIndex(({ items }) => remainingItems.includes(items.at(-1)));
	return index === -1 ? steps.length : index;
}

/**
 * @param {Lesson} lesson
 * @returns {SpeakingTurn[]}
 */
export function listSpeakingTurns(lesson) {
	return listDialogueLines(lesson)
		.map((line, index, lines) => ({ line, previousLine: lines[index - 1] }))
		.filter(({ line }) => line.speaker === "learner");
}

/** @param {SpeakingTurn} turn */
export function listTurnLines({ previousLine, line }) {
	return previousLine ? [previousLine, line] : [line];
}
