import { describeFlashcard, findPartnerLine } from "./flashcards";

const word = { studyLang: "en", textTarget: "towel" };
const line = { studyLang: "en", textTarget: "I'll bring a towel, sir.", speaker: "learner" };
const partnerLine = { studyLang: "en", textTarget: "I am Mrs Keller.", speaker: "partner" };

it.each([
	["a word explained in Turkish", word, "tr", "translate"],
	["a line that answers another", { ...line, partnerLine }, "tr", "reply"],
	["a partner's line", partnerLine, "tr", "understand"],
	["an English word explained in English", word, "en", "define"],
	[
		"an own phrase, whose explanation has any language",
		{ ...word, isOwn: true },
		"en",
		"translate",
	],
])("chooses the question for %s", (_, card, explainLang, question) => {
	expect(describeFlashcard(card, explainLang)).toEqual({ question });
});

it("has an English line that is explained in English completed from a hint", () => {
	expect(describeFlashcard(line, "en").hint).toBe("I'•• b•••• a t••••, sir.");
});

it("hides something of a line that has only short words", () => {
	expect(describeFlashcard({ ...line, textTarget: "Yes, I do." }, "en").hint).toBe("Y••, I d•.");
});

it.each([
	[partnerLine, partnerLine],
	[line, undefined],
	[undefined, undefined],
])("shows the previous line only if the partner says it (%#)", (previousLine, expected) => {
	const cards = new Map([["s1", previousLine]]);
	expect(findPartnerLine({ ...line, replyToItemId: "s1" }, cards)).toBe(expected);
});
