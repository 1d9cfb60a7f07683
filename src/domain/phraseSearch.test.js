import { indexEntry, searchEntries } from "./phraseSearch";

function createEntry(textTarget, explanationTr, fields) {
	return indexEntry({
		id: `en-bar-1.${textTarget}`,
		textTarget,
		explanationTr,
		explanationEn: "",
		...fields,
	});
}

const ENTRIES = [
	["Would you like red wine?", "Kırmızı şarap ister misiniz?"],
	["wine", "şarap"],
	["das Frühstück", "kahvaltı"],
	["die Straße", "cadde"],
	["I'll bring a drink.", "İçecek getireyim."],
	["Wi-Fi", "kablosuz ağ"],
	["I don't understand.", "Anlamıyorum."],
	["Welcome!", "Hoş geldiniz!"],
	["das Handtuch", "havlu"],
	["weather", "hava"],
	["Shall I clean the room?", "Odayı temizleyeyim mi?"],
	["Please check in here.", "Kaydınızı burada yaptırın."],
	["suitcase", "bavul"],
].map(([textTarget, explanationTr]) => createEntry(textTarget, explanationTr));

function searchTexts(query, entries = ENTRIES, explainLang) {
	return searchEntries(entries, query, explainLang).map(({ textTarget }) => textTarget);
}

it.each([
	["KAHVALTI", "das Frühstück"],
	["fruhstuck", "das Frühstück"],
	["Fruehstueck", "das Frühstück"],
	["kahv", "das Frühstück"],
	["kahvlatı", "das Frühstück"],
	["strasse", "die Straße"],
	["icecek", "I'll bring a drink."],
	["i’ll", "I'll bring a drink."],
	["içeceğinizi getiriyorum", "I'll bring a drink."],
	["icecekgetirdim", "I'll bring a drink."],
	[" wine  red ", "Would you like red wine?"],
	["wifi", "Wi-Fi"],
	["wi fi", "Wi-Fi"],
	["check-in", "Please check in here."],
	["dont", "I don't understand."],
	["anlamadım", "I don't understand."],
	["hosgeldiniz", "Welcome!"],
	["havluları", "das Handtuch"],
	["tuch", "das Handtuch"],
	["temizleyebilir miyim", "Shall I clean the room?"],
	["temizleyebilirmiyim?", "Shall I clean the room?"],
	["valiziniz", "suitcase"],
])("finds %j", (query, expected) => {
	expect(searchTexts(query)).toEqual([expected]);
});

it.each(["(zzz*", "?!", "\\", "'-", "qq".repeat(10_000)])(
	"finds nothing for bad input %#",
	(query) => {
		expect(searchTexts(query)).toEqual([]);
	},
);

it("lists a word before a sentence that contains it", () => {
	expect(searchTexts("sarap")).toEqual(["wine", "Would you like red wine?"]);
});

it("lists the partial matches when no entry has every word", () => {
	expect(searchTexts("havluları getireyim").sort()).toEqual([
		"I'll bring a drink.",
		"das Handtuch",
	]);
});

it("lists a shift phrase first and a guest's line last", () => {
	const entries = [
		createEntry("No towel!", "Havlu yok!", { speaker: "partner" }),
		createEntry("towel", "havlu"),
		createEntry("I'll bring the towels.", "Havluları getireyim.", { id: "en-phrasebook-cabin.p1" }),
	];
	expect(searchTexts("havlu", entries)).toEqual(["I'll bring the towels.", "towel", "No towel!"]);
});

it("prefers the match of a noun to that of a filler", () => {
	const entries = [createEntry("Please.", "Lütfen."), createEntry("pillow", "yastık")];
	expect(searchTexts("lütfen yastık", entries)).toEqual(["pillow"]);
});

it("finds a shift phrase by its situation", () => {
	const situation = { textTarget: "Emergency", explanationTr: "Acil durumda" };
	expect(searchTexts("acil", [createEntry("Fire!", "Yangın var!", { situation })])).toEqual([
		"Fire!",
	]);
});

it.each([
	["tr", "grapes", []],
	["en", "grapes", ["wine"]],
	["en", "şarap", []],
])(
	"with explanations in %s, searches %j in no other explanation",
	(explainLang, query, expected) => {
		const entries = [createEntry("wine", "şarap", { explanationEn: "A drink made from grapes." })];
		expect(searchTexts(query, entries, explainLang)).toEqual(expected);
	},
);

it("lists a word that two lessons teach once for each meaning", () => {
	const entries = ["bahşiş", "bahşiş, servis parası", "ipucu"].map((meaning) =>
		createEntry("tip", meaning),
	);
	expect(searchEntries(entries, "tip").map(({ explanationTr }) => explanationTr)).toEqual([
		"bahşiş",
		"ipucu",
	]);
});
