import { foldTypedText } from "./text";

/** @import { Item } from "../../services/api/schema" */

export const GAP = "___";
const CUE = /\s*\(([^()]*)\)/g;

/**
 * Returns the choices that the prompt of a gap lists, as in "That is ___ ice scoop. (a / an)", and
 * the prompt without them. A list that lacks the answer holds words to inflect, so it is no choice.
 *
 * @param {Item} item
 * @returns {{prompt: string, choices: string[]} | null}
 */
export function parseGapChoices({ textTarget, exercise }) {
	if (exercise.format !== "fill_in") return null;
	const isAnswer = (choice) => foldTypedText(choice) === foldTypedText(exercise.answer);

	for (const [cue, cueText] of textTarget.matchAll(CUE)) {
		const [list, ...hints] = cueText.split(", ");
		const choices = list.split("/").map((choice) => choice.trim());
		if (choices.length > 1 && choices.some(isAnswer)) {
			const remainingCue = hints.length > 0 ? ` (${hints.join(", ")})` : "";
			return { prompt: textTarget.replace(cue, remainingCue), choices };
		}
	}
	return null;
}

/**
 * Returns the prompt before and after its gap, without its cue, or null unless it has one gap.
 *
 * @param {Item} item
 * @returns {[string, string] | null}
 */
export function splitAtGap({ textTarget }) {
	const parts = textTarget.replace(CUE, "").trim().split(GAP);
	return parts.length === 2 ? parts : null;
}

/**
 * Returns the prompt with the answer in its gap, or null unless it has one gap.
 *
 * @param {Item} item
 */
export function fillGap(item) {
	return splitAtGap(item)?.join(item.exercise.answer) ?? null;
}
