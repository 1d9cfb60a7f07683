import { findWeakestSkill } from "./screeningReadiness";

const createResult = (correctCounts) => ({
	skillScores: Object.entries(correctCounts).map(([skill, correctCount]) => ({
		skill,
		correctCount,
		questionCount: 10,
	})),
});

it("sums the three latest tests that have skill scores", () => {
	const results = [
		{},
		{ listening: 8, grammar: 7 },
		{ listening: 4, grammar: 8 },
		{ listening: 5, grammar: 6 },
		{ listening: 10, grammar: 0 },
	].map(createResult);
	expect(findWeakestSkill(results)).toEqual({
		skill: "listening",
		correctCount: 17,
		questionCount: 30,
	});
});

it("finds none when every answer was correct", () => {
	expect(findWeakestSkill([createResult({ listening: 10, grammar: 10 })])).toBeUndefined();
});
