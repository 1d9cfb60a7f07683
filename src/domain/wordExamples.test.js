import { findWordExample } from "./wordExamples";

function listHighlights(studyLang, word, sentence) {
	const lesson = {
		id: `${studyLang}-a1-test`,
		items: [{ type: "sentence", textTarget: sentence }],
	};
	return findWordExample(lesson, word)
		?.segments.filter(({ isHighlighted }) => isHighlighted)
		.map(({ text }) => text);
}

it.each([
	["en", { textTarget: "save" }, "I'm saving my money.", ["saving"]],
	["en", { textTarget: "put through" }, "I'm putting you through.", ["putting", "through"]],
	["en", { textTarget: "by the way" }, "Go by bus, by the way.", ["by the way"]],
	["de", { textTarget: "der Vorrat", plural: "die Vorräte" }, "Wir haben Vorräte.", ["Vorräte"]],
	["de", { textTarget: "abräumen" }, "Ich räume den Tisch ab.", ["räume", "ab"]],
	["de", { textTarget: "sich kümmern um" }, "Ich kümmere mich um ihn.", ["kümmere", "um"]],
	["de", { textTarget: "essen", forms: "isst, aß, hat gegessen" }, "Schon gegessen?", ["gegessen"]],
])("finds the %s word %j in %j", (studyLang, word, sentence, expected) => {
	expect(listHighlights(studyLang, word, sentence)).toEqual(expected);
});

it("does not take a longer word for the word", () => {
	expect(listHighlights("en", { textTarget: "rest" }, "The restaurant is open.")).toBeUndefined();
});
