import { HOUR_MS } from "./dates";
import { createSpeakingRound, finishTurn, isSpeakingPaused } from "./speakingRound";

const playRound = (...verdicts) =>
	verdicts.reduce(finishTurn, createSpeakingRound([{ line: "first" }, { line: "second" }]));

it("asks a missed line again after the others", () => {
	expect(playRound(false, true).turns).toEqual([{ line: "first", isRetry: true }]);
});

it("ends when a line is missed for the second time", () => {
	expect(playRound(false, true, false).turns).toEqual([]);
});

it("counts only first attempts as passed", () => {
	expect(playRound(false, true, true).passedCount).toBe(1);
});

it.each([
	["59 minutes later", HOUR_MS - 60_000, true],
	["an hour later", HOUR_MS, false],
	["with the clock set back a day", -24 * HOUR_MS, false],
])("checks the speaking pause %s", (_, elapsedMs, expected) => {
	const pausedAtMs = Date.UTC(2027, 0, 8);
	expect(isSpeakingPaused(pausedAtMs, pausedAtMs + elapsedMs)).toBe(expected);
});
