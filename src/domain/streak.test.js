import * as fc from "fast-check";
import vectors from "../../server/testdata/vectors/streak.json";
import { listMonthDates } from "./dates";
import { computeStreak } from "./streak";

it.each(vectors)("$name", ({ studyDates, today, expected }) => {
	expect(computeStreak(studyDates, today)).toBe(expected);
});

it("counts 30 consecutive dates in any order", () => {
	const dates = listMonthDates("2027-04");
	fc.assert(
		fc.property(fc.shuffledSubarray(dates, { minLength: 30 }), (shuffledDates) => {
			expect(computeStreak(shuffledDates, "2027-04-30")).toBe(30);
		}),
		{ seed: 1 },
	);
});
