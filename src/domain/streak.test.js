import * as fc from "fast-check";
import vectors from "../../server/testdata/vectors/streak.json";
import { listMonthDates } from "./dates";
import { computeStreak } from "./streak";

it.each(vectors)("$name", ({ studyDates, studyTimes = {}, today, now, expected }) => {
	const times = { studyTimes: new Map(Object.entries(studyTimes)), now };
	expect(computeStreak(studyDates, today, times)).toBe(expected);
});

it("ignores a date that a wrong clock put a month ahead", () => {
	expect(computeStreak(["2027-01-07", "2027-01-08", "2027-02-08"], "2027-01-08")).toBe(2);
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
