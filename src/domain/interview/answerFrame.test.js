import { blankSchema, interviewAnswerSchema } from "../formSchemas";
import {
	fillBlank,
	fillFrame,
	formatDraft,
	getBlankContext,
	hasCustomText,
	splitFrame,
	translateFrame,
} from "./answerFrame";

const NAME = { id: "name", label: { tr: "adınız" }, choices: [] };
const JOB = {
	id: "job",
	label: { tr: "işiniz" },
	choices: [{ text: "Ich bin Köchin.", tr: "Aşçıyım. (kadın)" }],
};
const FRAME = {
	template: { text: "Hallo! {job} Ich heiße {name}.", tr: "Merhaba! {job} Adım {name}." },
	blanks: [NAME, JOB],
};
const VALUES = { name: "Ece", job: "Ich bin Köchin." };
const ANSWER = { text: "Hallo! Ich bin Köchin. Ich heiße Ece.", blankValues: VALUES };

it("gives the text when the last blank is filled", () => {
	const actual = fillBlank(FRAME, { job: VALUES.job }, { blankId: "name", value: "Ece" });
	expect(actual).toEqual({ answerText: ANSWER.text, blankValues: VALUES });
});

it("gives a draft when a blank is emptied", () => {
	const actual = fillBlank(FRAME, VALUES, { blankId: "name", value: "" });
	expect(actual).toEqual({ answerText: "", blankValues: { job: VALUES.job } });
});

it("refuses a value that makes the answer too long for the server", () => {
	const change = { blankId: "name", value: "a".repeat(1490) };
	expect(() => fillBlank(FRAME, VALUES, change)).toThrow("exceeds 1500");
});

it("keeps typed braces and dollar signs as text", () => {
	expect(fillFrame(FRAME, { ...VALUES, name: "{job} $&" })).toMatch("Ich heiße {job} $&.");
});

it("names the open blanks of a draft", () => {
	expect(formatDraft(FRAME, { name: "Ece" }, "tr")).toBe("Hallo! [işiniz] Ich heiße Ece.");
});

it("translates choices without their remarks, and keeps typed words", () => {
	expect(translateFrame(FRAME, VALUES, "tr")).toBe("Merhaba! Aşçıyım. Adım Ece.");
});

it("keeps punctuation in one word with its blank", () => {
	expect(splitFrame(FRAME).at(-1)).toEqual([{ blank: NAME }, { text: "." }]);
});

it.each([
	["name", "Ich heiße ____."],
	["job", ""],
])("gives the blank %s the context %j", (blankId, expected) => {
	expect(getBlankContext(FRAME, {}, blankId)).toBe(expected);
});

describe("after an editor's change", () => {
	it.each([
		["wording", { text: "{job} Mein Name ist {name}." }, [NAME, JOB]],
		["a removed blank", { text: "Ich heiße {name}." }, [NAME]],
		["a new blank", { text: "{job} {name} {age}" }, [NAME, JOB, { ...NAME, id: "age" }]],
	])("of %s, an answer stays as custom text", (_, template, blanks) => {
		expect(hasCustomText({ template, blanks }, ANSWER)).toBe(true);
	});

	it("of the choices, an answer stays in its frame", () => {
		expect(hasCustomText({ ...FRAME, blanks: [NAME, { ...JOB, choices: [] }] }, ANSWER)).toBe(
			false,
		);
	});
});

describe("typed text", () => {
	const validateAnswer = (answerText) => interviewAnswerSchema.validate({ answerText });

	it("keeps line breaks, and drops what the server refuses", () => {
		expect(validateAnswer(" One.\0\uFFFD Two.\n\nThree.\u202E ").value.answerText).toBe(
			"One. Two.\n\nThree.",
		);
	});

	it.each([
		["1,500 code points", "😀".repeat(1500), undefined],
		["1,501 code points", "a".repeat(1501), "interview.editor.invalidLength"],
		["white space", " \n ", "interview.editor.invalidLength"],
		["an open blank", "Ich heiße [adınız].", "interview.editor.openBlank"],
	])("of %s is validated", (_, text, expectedMessage) => {
		expect(validateAnswer(text).error?.message).toBe(expectedMessage);
	});

	it("is one line in a blank", () => {
		expect(blankSchema.validate({ value: "Ece\nKaya " }).value).toEqual({ value: "Ece Kaya" });
	});
});
