import { indexEntry, searchEntries } from "./phraseSearch";

const entries = [
	["Would you like red wine?", "Kırmızı şarap ister misiniz?"],
	["wine", "şarap"],
	["das Frühstück", "kahvaltı"],
	["die Straße", "cadde"],
	["I'll bring a drink.", "İçecek getireyim."],
].map(([textTarget, explanationTr]) =>
	indexEntry({ textTarget, explanationTr, explanationEn: "" }),
);

const searchTexts = (query) => searchEntries(entries, query).map(({ textTarget }) => textTarget);

it("lists an exact match before a sentence that contains it", () => {
	expect(searchTexts("sarap")).toEqual(["wine", "Would you like red wine?"]);
});

it.each([
	["KAHVALTI", "das Frühstück"],
	["fruhstuck", "das Frühstück"],
	["strasse", "die Straße"],
	["icecek", "I'll bring a drink."],
	["i’ll", "I'll bring a drink."],
	[" wine  red ", "Would you like red wine?"],
])("finds %j", (query, expected) => {
	expect(searchTexts(query)).toEqual([expected]);
});
