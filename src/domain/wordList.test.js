import { collectPhrases, readWordList } from "./wordList";

const PAIRS = [
	["towel", "havlu"],
	["pillow", "yastık"],
];

function importList(text, existingPhrases = []) {
	const { rows, layout } = readWordList(text);
	return collectPhrases(rows, layout, existingPhrases);
}

const listPairs = (text) =>
	importList(text).phrases.map(({ textTarget, explanation }) => [textTarget, explanation]);
const createRows = (rowCount) =>
	Array.from({ length: rowCount }, (_, index) => `item ${index}\tşey ${index}`).join("\n");

const EXPORTED_DELIMITERS = ["\t", ";", "; ", ",", ", ", "|", " | "];
const DASHES = [" - ", " – ", "\u00a0-\u00a0", "- ", "-", "–"];
const OTHER_TYPED_DELIMITERS = [" = ", ": ", ":", " → ", " -> ", " => ", " / ", "       "];

it.each([...EXPORTED_DELIMITERS, ...DASHES, ...OTHER_TYPED_DELIMITERS])(
	"splits rows at %j",
	(delimiter) => {
		expect(listPairs(PAIRS.map((pair) => pair.join(delimiter)).join("\n"))).toEqual(PAIRS);
	},
);

it.each([
	["a header", "English\tTürkçe\ntowel\thavlu\npillow\tyastık"],
	["an upper-case Turkish header", "ANLAMI;İNGİLİZCE\nhavlu;towel\nyastık;pillow"],
	["a numbering column", "1\ttowel\thavlu\n2\tpillow\tyastık"],
	["a header over a numbering column", "No,Word,Meaning\n1,towel,havlu\n2,pillow,yastık"],
	["numbered lines", "1. towel - havlu\n2) pillow - yastık"],
	["bullets", "- towel - havlu\n• pillow - yastık"],
	["a word processor's numbering", "1.\ttowel - havlu\n2.\tpillow - yastık"],
	["a word processor's bullets", "\uf0b7\ttowel: havlu\n•\tpillow: yastık"],
	["dashes after its numbers", "1 - towel: havlu\n2-) pillow: yastık"],
	["a chat's bold marks", "*towel* - havlu\n**pillow** - yastık"],
	["bold marks after numbers", "1. **towel** - havlu\n2. **pillow** - yastık"],
	["tabs for alignment", "towel\t\thavlu\npillow\tyastık"],
	["uneven spaces around its dashes", "towel- havlu\npillow -yastık"],
	["Turkish first", "havlu;towel\nyastık;pillow"],
	["empty rows", "\n\ntowel;havlu\n;\n  \npillow;yastık\n"],
	["a byte order mark and mixed line ends", "\ufefftowel,havlu\r\npillow,yastık\r"],
	["decomposed letters and direction marks", "\u200etowel;havlu\npillow;yastık".normalize("NFD")],
	["a Markdown table", "| Word | Meaning |\n|---|---|\n| towel | havlu |\n| pillow | yastık |"],
	["two delimiters", "towel\thavlu\npillow - yastık"],
	["a third column", "towel\thavlu\tnoun\npillow\tyastık\tnoun"],
])("reads a list with %s", (_, text) => {
	expect(importList(text).badRows).toEqual([]);
	expect(listPairs(text)).toEqual(PAIRS);
});

it.each([
	['"Yes; of course";Evet, tabii', ["Yes; of course", "Evet, tabii"]],
	['"Yes; of course",Tabii', ["Yes; of course", "Tabii"]],
	['"Yes, of course", "Evet, tabii"', ["Yes, of course", "Evet, tabii"]],
	["check-in - giriş, kayıt, varış", ["check-in", "giriş, kayıt, varış"]],
	["tip: bahşiş; ipucu", ["tip", "bahşiş; ipucu"]],
	["Vor- und Nachname - ad soyad", ["Vor- und Nachname", "ad soyad"]],
	['"Do not disturb" sign - kapı kartı', ['"Do not disturb" sign', "kapı kartı"]],
	['"bath\ntowel"\tbanyo havlusu', ["bath towel", "banyo havlusu"]],
])("keeps the punctuation inside %j", (text, expected) => {
	expect(listPairs(text)).toEqual([expected]);
});

it("splits no sentence at its comma when the rows have different dashes", () => {
	expect(listPairs("Yes, please - Evet, lütfen\nNo, thanks – Hayır, sağ olun")).toEqual([
		["Yes, please", "Evet, lütfen"],
		["No, thanks", "Hayır, sağ olun"],
	]);
});

it("reads the rows after an unclosed quote", () => {
	expect(listPairs('"sheet;çarşaf\ntowel;havlu\npillow;yastık').slice(1)).toEqual(PAIRS);
});

it("keeps an ordinal number that is part of one phrase", () => {
	expect(listPairs("1. Stock - birinci kat\ndas Tuch - bez")[0][0]).toBe("1. Stock");
});

it.each([
	["incomplete", "blanket"],
	["tooLong", `${"a".repeat(201)},uzun`],
	["ambiguous", "Yes,please,Evet,lütfen"],
])("names a row that is %s by its number", (reason, line) => {
	const { badRows } = importList(`towel,havlu\n\n${line}\npillow,yastık`);
	expect(badRows).toMatchObject([{ number: 3, reason }]);
});

it("skips and counts the duplicates of the list and of the learner's phrases", () => {
	const text = "Towel - HAVLU\npillow - yastık\npillow - yastık, minder";
	expect(importList(text, [{ textTarget: "towel", explanation: "havlu" }])).toMatchObject({
		phrases: [{ textTarget: "pillow" }],
		duplicateCount: 2,
	});
});

it("keeps a word that has a second meaning", () => {
	expect(listPairs("tip - bahşiş\ntip - ipucu")).toHaveLength(2);
});

it("accepts 2,000 rows under a header", () => {
	expect(listPairs(`English\tTürkçe\n${createRows(2_000)}`)).toHaveLength(2_000);
});

it.each([2_001, 100_000])("refuses %d rows", (rowCount) => {
	expect(readWordList(createRows(rowCount))).toEqual({ errorCode: "tooLong" });
});

it.each(["", "towel\npillow", "1\ttowel\n2\tpillow", "English;Türkçe"])(
	"refuses %j, which has no pairs",
	(text) => {
		expect(readWordList(text)).toEqual({ errorCode: "noPairs" });
	},
);
