import { matchSpeech } from "./speechMatch";

it.each([
	["en", "I'm not sure. I'll ask the chef.", "I am not sure I will ask the chef"],
	["en", "It is here, and I cannot move it.", "it’s here and I can't move it"],
	["en", "He's left, and I'd go too.", "he has left and I would go too"],
	["en", "OK, Mr. Brown.", "okay mister brown"],
	["en", "The guest's Wi-Fi works at check-in.", "the guests wifi works at check in"],
	["en", "Your life jacket is in the bathroom.", "your lifejacket is in the bath room"],
	["en", "Here is your key.", "um here is is your key please"],
	["en", "We have twenty-five guests.", "we have 25 guests"],
	["en", "Cabin two fifteen.", "cabin 215"],
	["en", "Cabin four oh two.", "cabin 402"],
	["en", "Two hundred and fifteen plates.", "215 plates"],
	["en", "Three thousand guests.", "3,000 guests"],
	["en", "On the seventh deck.", "on the 7th deck"],
	["en", "At seven thirty.", "at 7:30"],
	["en", "At half past seven.", "at 7:30"],
	["en", "At eight o'clock.", "at 8:00"],
	["en", "Twelve dollars and fifty cents.", "$12.50"],
	["en", "It is eighteen percent.", "it is 18%"],
	["de", "Ich prüfe die Allergenliste.", "ich prüfe die Allergen Liste"],
	["de", "Das Frühstücksbuffet ist dort.", "das Frühstück Buffet ist dort"],
	["de", "Wie geht's?", "wie geht es"],
	["de", "Die Straße ist groß.", "die Strasse ist gross"],
	["de", "Zimmer hundertfünfundzwanzig.", "Zimmer 125"],
	["de", "Um halb acht.", "um 7:30 Uhr"],
	["de", "Um vierzehn Uhr dreißig.", "um 14:30 Uhr"],
	["de", "Zwölf Euro fünfzig, bitte.", "12,50 € bitte"],
	["de", "Im siebten Stock.", "im 7. Stock"],
	["de", "Nur eine Minute.", "nur 1 Minute"],
])("hears every word of %s %j in %j", (studyLang, line, transcript) => {
	expect(matchSpeech(line, transcript, studyLang).missedWords).toEqual([]);
});

it.each([
	["en", "I'll ask the chef right away.", "I'll ask chef right away", ["the"]],
	["en", "I can't help.", "I can help", ["can't"]],
	["en", "Cabin fifteen, please.", "cabin 50 please", ["fifteen"]],
	["en", "The soup of the day.", "soup of the day", ["The"]],
	["de", "Ich helfe dem Gast.", "ich helfe den Gast", ["dem"]],
	["de", "Um halb acht.", "um 8:30 Uhr", ["halb"]],
])("misses words of %s %j in %j", (studyLang, line, transcript, expected) => {
	expect(matchSpeech(line, transcript, studyLang).missedWords).toEqual(expected);
});

it.each([
	["what would like", true],
	["what like", false],
])("decides whether %j passes for a line of four words", (transcript, expected) => {
	expect(matchSpeech("What would you like?", transcript, "en").isPassed).toBe(expected);
});
