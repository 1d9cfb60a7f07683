import { advanceRound, describeRound, startRound } from "./roundRun";

const playRound = (results) =>
	describeRound(results.reduce(advanceRound, startRound(["a", "b", "c"])));

it("ends after the last step when none was missed", () => {
	expect(playRound([true, true, true])).toMatchObject({ step: undefined, correctCount: 3 });
});

it("repeats a missed step after the last one", () => {
	expect(playRound([true, false, true])).toMatchObject({ step: "b", isRetry: true, stepNumber: 3 });
});

it("moves a step that is missed again behind the other repeats", () => {
	expect(playRound([false, false, true, false]).step).toBe("b");
});

it("counts only first results", () => {
	expect(playRound([false, true, true, true])).toMatchObject({
		correctCount: 2,
		missedSteps: ["a"],
	});
});
