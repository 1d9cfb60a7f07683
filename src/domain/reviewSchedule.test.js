import * as fc from "fast-check";
import vectors from "../../server/testdata/vectors/review.json";
import { createCard, scheduleCard } from "./reviewSchedule";

it.each(vectors)("$name", ({ card, answers, expected }) => {
	expect(answers.reduce(scheduleCard, card)).toMatchObject(expected);
});

it("keeps ease in whole tenths from 1.3 to 3.0 for any ratings", () => {
	const allowedEases = Array.from({ length: 18 }, (_, index) => (13 + index) / 10);
	const answerWhenDue = (card, rating) => scheduleCard(card, { rating, localDate: card.dueDate });
	fc.assert(
		fc.property(fc.array(fc.constantFrom("knew", "forgot"), { maxLength: 12 }), (ratings) => {
			const card = ratings.reduce(answerWhenDue, createCard({ localDate: "2027-01-08" }));
			expect(allowedEases).toContain(card.ease);
		}),
		{ seed: 1 },
	);
});
