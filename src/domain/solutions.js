import { splitAtGap } from "./gaps";
import { formatSentence } from "./wordOrder";

/**
 * Returns the question of an exercise together with its answer, which is highlighted.
 *
 * @param {import("../../services/api/schema").Item} item
 * @param {"en" | "de"} studyLang
 * @returns {import("./textSegments").TextSegment[]}
 */
export function formatSolution(item, studyLang) {
	if (item.exercise.format === "word_order")
		return [{ text: formatSentence(item, studyLang), isHighlighted: true }];

	const [before, after] = splitAtGap(item) ?? [`${item.textTarget}\n`, ""];
	return [
		{ text: before, isHighlighted: false },
		{ text: item.exercise.answer, isHighlighted: true },
		{ text: after, isHighlighted: false },
	];
}
