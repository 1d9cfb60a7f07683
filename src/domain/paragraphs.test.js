import { splitParagraphs } from "./paragraphs";

const LONG_SENTENCE = `${"Word ".repeat(25)}end.`;

it("gives each long sentence a paragraph", () => {
	expect(splitParagraphs(`${LONG_SENTENCE} ${LONG_SENTENCE}`)).toEqual([
		LONG_SENTENCE,
		LONG_SENTENCE,
	]);
});

it("keeps short sentences together", () => {
	expect(splitParagraphs("The verb comes second. A job takes no article.")).toHaveLength(1);
});

it.each([
	["a quotation", `Say "Sorry. ${LONG_SENTENCE}"`],
	["brackets", `It changes (Hilf! ${LONG_SENTENCE})`],
	["an abbreviation", `Say Mrs. ${LONG_SENTENCE}`],
	["an ordinal", `Am 3. ${LONG_SENTENCE}`],
])("does not split at the full stop in %s", (_, text) => {
	expect(splitParagraphs(text)).toEqual([text]);
});
