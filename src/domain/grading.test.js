import * as fc from "fast-check";
import { gradeResponse } from "./grading";

const gradeTyped = (answer, response) => gradeResponse({ format: "fill_in", answer }, response);

describe("typed answers", () => {
	it.each([
		["I'll", "I’ll "],
		["I'll", "I´ll"],
		["I’ll", "I'll"],
		["is", "İs"],
		["is", "ıs"],
		["wine", "WINE"],
		["has gone", " has  gone."],
		["One moment, please.", "One moment please"],
	])("accepts answer %j typed as %j", (answer, response) => {
		expect(gradeTyped(answer, response)).toEqual({ isCorrect: true });
	});

	it.each([
		["Straße", "Strasse"],
		["möchte", "moechte"],
		["möchte", "mo\u0308chte"],
		["Sie", "sie"],
		["Gabel", "gabel"],
		["die Gabel", "die gabel"],
	])("accepts answer %j typed as %j and gives the standard spelling", (answer, response) => {
		expect(gradeTyped(answer, response)).toEqual({ isCorrect: true, standardSpelling: answer });
	});

	it.each([
		["möchte", "mochte"],
		["dem", "den"],
		["we'll", "well"],
		["3,50", "350"],
		["is", ""],
	])("rejects answer %j typed as %j", (answer, response) => {
		expect(gradeTyped(answer, response)).toEqual({ isCorrect: false });
	});

	it.each(["___ you have a table?", "Good evening. ___ you have a table?"])(
		"gives no standard spelling for the capital that starts %j",
		(prompt) => {
			const exercise = { format: "fill_in", answer: "Do" };
			expect(gradeResponse(exercise, "do", prompt)).toEqual({ isCorrect: true });
		},
	);

	it("accepts any answer typed in capitals on a Turkish keyboard", () => {
		fc.assert(
			fc.property(fc.stringMatching(/^[a-zäöüß]{1,20}$/), (answer) => {
				expect(gradeTyped(answer, answer.toLocaleUpperCase("tr")).isCorrect).toBe(true);
			}),
			{ seed: 1 },
		);
	});

	it("rejects any answer with one more letter", () => {
		fc.assert(
			fc.property(fc.stringMatching(/^[a-zäöüß]{1,20}$/), (answer) => {
				expect(gradeTyped(answer, `${answer}n`).isCorrect).toBe(false);
			}),
			{ seed: 1 },
		);
	});
});

describe("word order", () => {
	const exercise = {
		format: "word_order",
		answer: "ich bringe sofort die Rechnung",
		acceptedAnswers: ["sofort bringe ich die Rechnung"],
	};

	it("accepts an order from acceptedAnswers", () => {
		expect(gradeResponse(exercise, "sofort bringe ich die Rechnung").isCorrect).toBe(true);
	});

	it("rejects any other order", () => {
		expect(gradeResponse(exercise, "sofort ich bringe die Rechnung").isCorrect).toBe(false);
	});
});

it("distinguishes options that differ only in case", () => {
	expect(gradeResponse({ format: "multiple_choice", answer: "Sie" }, "sie").isCorrect).toBe(false);
});
