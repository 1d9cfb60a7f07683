import { CARD_FILTER, createCards } from "../../../tests/support/cardFixtures";
import { createSeededRandom } from "../../../tests/support/seededRandom";
import { gradeResponse } from "../grading";
import { createCardPool } from "./cardPool";
import { buildCardQuestion, buildCardRound } from "./cardQuestions";

function createEntry(textTarget, explanationTr, explanationEn, fields) {
	const text = { textTarget, explanationTr, explanationEn };
	const state = { studyLang: "de", lessonId: "de-bar-wein", dueDate: "2027-02-01" };
	return createCards(1, { ...text, ...state, ...fields })[0];
}

const fork = createEntry("die Gabel", "çatal", "fork", { plural: "die Gabeln" });
const clean = createEntry("putzen", "temizlemek", "to clean");
const learnerLine = createEntry(
	"Ich bringe sofort eine Gabel.",
	"Hemen çatal getiriyorum.",
	"I'll bring a fork.",
	{ speaker: "learner" },
);
const partnerLine = createEntry("Wo ist der Aufzug?", "Asansör nerede?", "Where is the lift?", {
	speaker: "partner",
});
const CARDS = [
	fork,
	clean,
	createEntry("reinigen", "temizlemek, arıtmak", "to cleanse"),
	createEntry("sauber", "temiz", "clean"),
	createEntry("der Teller", "tabak", "plate"),
	createEntry("kochen", "pişirmek", "to cook"),
	learnerLine,
	partnerLine,
	createEntry("Vielen Dank!", "Çok teşekkürler!", "Many thanks!", { speaker: "partner" }),
	createEntry("Guten Appetit!", "Afiyet olsun!", "Enjoy your meal!", { speaker: "learner" }),
];
const OPTIONS = { explainLang: "tr", hasSound: () => true, random: createSeededRandom("cards") };

function askCard(card, { task, cards = CARDS, ...options } = {}) {
	const context = { ...OPTIONS, pool: createCardPool(cards, "de"), ...options };
	return buildCardQuestion(card, context, task && [task]);
}

describe("the task", () => {
	it.each([
		[1, "pickText"],
		[3, "listen"],
		[8, "order"],
		[22, "gap"],
	])("of a learner's line at an interval of %i days is %s", (intervalDays, expectedTask) => {
		expect(askCard({ ...learnerLine, intervalDays }).task).toBe(expectedTask);
	});

	it("of a mature word is typing", () => {
		expect(askCard({ ...clean, intervalDays: 22 }).task).toBe("type");
	});

	it("of a partner's line stays listening", () => {
		expect(askCard({ ...partnerLine, intervalDays: 60 }).task).toBe("listen");
	});

	it("is reading in place of listening when the clip is not on the phone", () => {
		expect(askCard(partnerLine, { hasSound: () => false }).task).toBe("pickMeaning");
	});

	it("needs no distractor for the learner's only card", () => {
		const phrase = createEntry("Feierabend", "paydos", "paydos", { isOwn: true, intervalDays: 1 });
		expect(askCard(phrase, { cards: [phrase] }).task).toBe("type");
	});
});

it("offers no distractor that shares a meaning or a root with the answer", () => {
	expect(askCard(clean, { task: "pickText" }).exercise.options.sort()).toEqual([
		"der Teller",
		"die Gabel",
		"kochen",
		"putzen",
	]);
});

it.each(
	[
		["type", clean, "reinigen", true],
		["type", clean, "sauber", false],
		["type", fork, "Gabel", true],
		["type", fork, "der Gabel", false],
		["plural", fork, "Gabeln", true],
		["plural", fork, "die Gabeln", true],
		["plural", fork, "Gabel", false],
		["article", fork, "die", true],
	].map(([task, card, response, isCorrect]) => ({ task, card, response, isCorrect })),
)(
	"grades $response for $card.textTarget in the task $task as $isCorrect",
	({ task, card, response, isCorrect }) => {
		expect(gradeResponse(askCard(card, { task }).exercise, response).isCorrect).toBe(isCorrect);
	},
);

it("leaves out of a line the word that its lesson teaches", () => {
	expect(askCard(learnerLine, { task: "gap" }).textTarget).toBe("Ich bringe sofort eine G••••.");
});

it.each(["order", "gap", "type"])("lets the learner overrule the task %s", (task) => {
	expect(askCard(learnerLine, { task }).canOverrule).toBe(true);
});

it.each(["der Joghurt", "der Zentiliter", "die Essstäbchen", "die Daumen drücken"])(
	"does not ask for the article of %s",
	(textTarget) => {
		expect(askCard(createEntry(textTarget, "anlam", "meaning"), { task: "article" })).toBeNull();
	},
);

it.each([
	["strengthen", 10],
	["vocabulary", 6],
	["reading", 4],
])("builds a %s round from the %i cards that suit it", (kind, expectedCount) => {
	const filter = { ...CARD_FILTER, studyLang: "de" };
	expect(buildCardRound(CARDS, filter, { ...OPTIONS, kind })).toHaveLength(expectedCount);
});
