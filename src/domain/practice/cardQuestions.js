import { selectRoundCards } from "../practiceQueue";
import { shuffleValues } from "../shuffle";
import { createCardPool, isLine } from "./cardPool";
import { TASK_BUILDERS } from "./tasks";

/** @import { Item } from "../../../services/api/schema" */
/** @import { CardEntry } from "../cardEntries" */
/** @import { TaskContext } from "./tasks" */

/**
 * An exercise item of a practice round. `id` names the card or the lesson exercise that its first
 * answer rates.
 *
 * @typedef {Partial<Item> & PracticeFields} PracticeQuestion
 * @typedef {object} PracticeFields
 * @property {string} [task] How the question asks. A lesson's exercise has none.
 * @property {CardEntry} [card] What a generated question is about.
 * @property {boolean} [canOverrule] There may be right answers that the exercise does not list.
 * @property {object} [silentFields] What replaces a listening task when the learner cannot listen.
 * @property {number} [clip] The bundled clip of a dictation.
 */

// Each "knew" moves a card one stage on: its interval is 1, 3, 8, then 22 days.
const STAGES = [
	{ maxIntervalDays: 1, word: ["pickText", "pickMeaning"], line: ["pickText"] },
	{ maxIntervalDays: 4, word: ["listen", "article"], line: ["listen"] },
	{ maxIntervalDays: 14, word: ["type", "article", "plural"], line: ["order"] },
	{ maxIntervalDays: Infinity, word: ["type", "plural"], line: ["gap"] },
];
const PARTNER_TASKS = ["listen", "pickMeaning"];
// These need no other card, and the last suits every card.
const LAST_RESORT_TASKS = ["order", "gap", "type"];

/** What each kind of round asks. Without `tasks`, the task follows the card's stage. */
const ROUND_KINDS = {
	strengthen: { canAsk: () => true },
	vocabulary: { canAsk: (card) => !isLine(card) },
	reading: { canAsk: isLine, tasks: ["pickMeaning"] },
	listening: { canAsk: (card, hasSound) => hasSound(card), tasks: ["listen"] },
};

/**
 * Builds a round of up to ten questions from the learner's cards.
 *
 * @param {CardEntry[]} cards
 * @param {import("../reviewQueue").CardFilter} filter
 * @param {{kind: keyof typeof ROUND_KINDS} & Omit<TaskContext, "pool">} options
 * @returns {PracticeQuestion[]}
 */
export function buildCardRound(cards, filter, { kind, explainLang, hasSound, random }) {
	const { canAsk, tasks } = ROUND_KINDS[kind];
	const context = { pool: createCardPool(cards, filter.studyLang), explainLang, hasSound, random };
	const roundCards = selectRoundCards(cards, filter, {
		random,
		canAsk: (card) => canAsk(card, hasSound),
	});
	// In the queue's order, the cards of one lesson and one stage would follow each other.
	return shuffleValues(roundCards, random)
		.map((card) => buildCardQuestion(card, context, tasks))
		.filter(Boolean);
}

/**
 * Asks `card` with the first of `tasks` that suits it.
 *
 * @param {CardEntry} card
 * @param {TaskContext} context
 * @param {string[]} [tasks] Keys of TASK_BUILDERS.
 * @returns {PracticeQuestion | null} Null if each of `tasks` needs more cards than the learner has.
 */
export function buildCardQuestion(card, context, tasks = listStageTasks(card, context.random)) {
	for (const task of tasks) {
		const fields = TASK_BUILDERS[task](card, context);
		if (fields) return { id: card.itemId, task, card, ...fields };
	}
	return null;
}

/** Returns the tasks of the card's stage, then the easier ones. A partner's line is only understood. */
function listStageTasks(card, random) {
	if (card.speaker === "partner") return PARTNER_TASKS;
	const stageIndex = STAGES.findIndex((stage) => card.intervalDays <= stage.maxIntervalDays);
	const stageTasks = STAGES.slice(0, stageIndex + 1)
		.reverse()
		.flatMap((stage) => shuffleValues(isLine(card) ? stage.line : stage.word, random));
	return [...stageTasks, ...LAST_RESORT_TASKS];
}
