import { listDictationSentences } from "../../../constants/dictation";
import { createSeededRandom } from "../../../tests/support/seededRandom";
import { STUDY_LANGS } from "../options";
import { buildDictationRound, DICTATION_TOPICS, gradeDictation } from "./dictation";

const random = createSeededRandom("dictation");

function isAccepted({ topic, answer, acceptedAnswers = [] }, response) {
	return gradeDictation({ format: "fill_in", topic, answer, acceptedAnswers }, response).isCorrect;
}

describe.each([
	["cabin", "8042", ["8042", " 80 42", "#8042", "8-0-4-2"], ["842", "8024", "eight"]],
	[
		"price",
		"12.50",
		["12,50", "12.5", "€12,50", "12.50 $", "12 50", "12 Euro 50"],
		["1250", "12.05", "12", "12.50.1"],
	],
	["price", "2,05", ["2.05", "2 Euro 5 Cent"], ["2,5", "205"]],
	["price", "30", ["30,00", "30.", "30,-"], ["13", "3.0", "30 cents", "30.000"]],
	["price", "0.85", [".85", "0,85", "85 cents"], ["85"]],
	[
		"time",
		"7:30",
		["7.30", "7,30", "07:30", "730", "0730", "7 30", "7.30 Uhr", "7:30 a.m."],
		["8.30", "7.3", "7:30 pm", "6:90"],
	],
	["time", "20:00", ["20", "20.00", "2000", "8 PM"], ["8", "2.00", "."]],
	["time", "12:00", ["12", "12 pm"], ["12 am"]],
	[
		"name",
		"Wright",
		["wright", "WRİGHT", "wrıght", "W-R-I-G-H-T", "w r i g h t"],
		["Right", "Wraight"],
	],
	["name", "Müller", ["mueller"], ["Muller", "Müler"]],
])("%s %s", (topic, answer, rightResponses, wrongResponses) => {
	it.each(rightResponses)("accepts %j", (response) => {
		expect(isAccepted({ topic, answer }, response)).toBe(true);
	});

	it.each(wrongResponses)("rejects %j", (response) => {
		expect(isAccepted({ topic, answer }, response)).toBe(false);
	});
});

describe.each(STUDY_LANGS)("the %s sentences", (studyLang) => {
	const sentences = listDictationSentences(studyLang);

	it("each have a clip", () => {
		expect(sentences.filter(({ clip }) => !clip)).toEqual([]);
	});

	it("each have an answer that the grader can read", () => {
		expect(sentences.filter((sentence) => !isAccepted(sentence, sentence.answer))).toEqual([]);
	});

	it("spell the names that they expect", () => {
		const readLetters = (text) =>
			text
				.replace(/(?:double|Doppel) (.)/, "$1 $1")
				.replace("Eszett", "ß")
				.split(/[ ,.]+/)
				.filter((word) => word.length === 1)
				.join("");
		const names = sentences.filter(({ topic }) => topic === "name");
		expect(names.filter((name) => !isAccepted(name, readLetters(name.text)))).toEqual([]);
	});

	it.each(DICTATION_TOPICS)("fill a round on the topic %s", (topic) => {
		const tasks = buildDictationRound(sentences, { topic, random }).map(({ task }) => task);
		expect(tasks).toEqual(Array(10).fill(topic));
	});

	it("give a mixed round every topic", () => {
		const tasks = buildDictationRound(sentences, { random }).map(({ task }) => task);
		expect(new Set(tasks)).toEqual(new Set(DICTATION_TOPICS));
	});
});
