import { createGrammarSearch } from "./grammarSearch";

function createCard(id, { title, titleTr, explanationTr, example }) {
	const grammar = { title: { text: title, tr: titleTr }, examples: [{ text: example }] };
	return { lesson: { id }, item: { explanationTr, grammar } };
}

const negation = createCard("de-bar-nein", {
	title: "Kein, keine",
	titleTr: "Olumsuzluk",
	explanationTr: "Akkusativ ile keinen olur.",
	example: "Ich habe keine Allergie.",
});
const accusative = createCard("de-bar-bestellen", {
	title: "Der Akkusativ",
	titleTr: "Belirtme durumu",
	explanationTr: "Yalnızca eril artikel değişir.",
	example: "Ich möchte den Salat.",
});
const missing = { lesson: { id: "de-bar-wein", title: "Wein", titleTr: "Şarap" } };
const search = createGrammarSearch([negation, accusative, missing], "tr");

it("lists every card for a blank query", () => {
	expect(search(" ")).toEqual([negation, accusative, missing]);
});

it("puts a match in a title before a match in an explanation", () => {
	expect(search("akkusativ")).toEqual([accusative, negation]);
});

it("finds a word of an example", () => {
	expect(search("möchte")).toEqual([accusative]);
});

it("finds a card that is not on the phone by the title of its lesson", () => {
	expect(search("sarap")).toEqual([missing]);
});
