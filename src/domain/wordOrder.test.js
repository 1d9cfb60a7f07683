import { findMisplacedIndexes, formatSentence } from "./wordOrder";

function createItem(sentence, explanationTr) {
	const answer = sentence[0].toLowerCase() + sentence.slice(1, -1).replaceAll(",", "");
	return { exercise: { answer }, explanationTr };
}

it.each([
	["en", "Where is the bottle opener?", "Şişe açacağı nerede?"],
	["en", "What we need is time.", "Bize gereken, zaman."],
	["en", "If you arrive early, we'll keep your bags.", "Erken gelirseniz çantalarınızı saklarız."],
	["en", "It was funny, wasn't it?", "Komikti, değil mi?"],
	["de", "Ist der Schlüssel hier?", "Anahtar burada mı? (Fiille başlayın.)"],
	["de", "Sieben, acht, neun, zehn.", "Sırayla sayın: 7, 8, 9, 10"],
	["de", "Heiz den Ofen vor!", "Fırını önceden ısıt!"],
	["de", "Glaubst du, dass er wütend ist?", "Sence öfkeli mi?"],
	["de", "Er geht, ohne dass wir es merken.", "Biz fark etmeden gidiyor."],
	["de", "Wenn es brennt, rufen Sie die Feuerwehr.", "Yangın çıkarsa itfaiyeyi arayın."],
	["de", "Kennst du den Mann, der dort wartet?", "Orada bekleyen adamı tanıyor musun?"],
	["de", "Bis wann brauchen Sie das Kleid?", "Elbise ne zamana lazım?"],
	["de", "Er ist älter als ich.", "O benden büyük."],
])("writes the %s answer %j", (studyLang, expected, cue) => {
	expect(formatSentence(createItem(expected, cue), studyLang)).toBe(expected);
});

it("marks only the tile that has to move", () => {
	const words = "Rechnung ich bringe die".split(" ");
	expect(findMisplacedIndexes({ answer: "ich bringe die Rechnung" }, words)).toEqual([0]);
});

it("marks the tiles against the nearest accepted order", () => {
	const exercise = {
		answer: "ich bringe sofort die Rechnung",
		acceptedAnswers: ["die Rechnung bringe ich sofort"],
	};
	expect(findMisplacedIndexes(exercise, "die Rechnung ich sofort bringe".split(" "))).toEqual([4]);
});
