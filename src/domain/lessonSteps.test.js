import { findStudyStepIndex, listSpeakingTurns, listStudySteps } from "./lessonSteps";

const createItems = (type, count) =>
	Array.from({ length: count }, (_, index) => ({ id: `${type}${index + 1}`, type }));
const lesson = {
	items: [
		...createItems("word", 8),
		...createItems("sentence", 7),
		...createItems("grammar", 1),
		...createItems("exercise", 8),
	],
};

it("follows every four words with a warm-up, and shows the dialogue as one step", () => {
	const wordGroup = ["word", "word", "word", "word", "warmUp"];
	expect(listStudySteps(lesson).map(({ kind }) => kind)).toEqual([
		...wordGroup,
		...wordGroup,
		"dialogue",
		"grammar",
	]);
});

it("has no warm-up for a single word", () => {
	expect(listStudySteps({ items: createItems("word", 5) }).at(-1).kind).toBe("word");
});

it("skips an unknown item, which still counts for the saved index", () => {
	const items = [...createItems("video", 1), ...createItems("grammar", 1)];
	expect(listStudySteps({ items })).toMatchObject([{ kind: "grammar", itemIndex: 1 }]);
});

it.each([
	[3, "word", "word4"],
	[4, "word", "word5"],
	[8, "dialogue", "sentence1"],
	[12, "dialogue", "sentence1"],
	[15, "grammar", "grammar1"],
])("resumes stepIndex %i at the %s step of %s", (stepIndex, kind, itemId) => {
	const steps = listStudySteps(lesson);
	const step = steps[findStudyStepIndex(lesson, steps, stepIndex)];
	expect([step.kind, step.items[0].id]).toEqual([kind, itemId]);
});

it("resumes an exercise's stepIndex after the last study step", () => {
	const steps = listStudySteps(lesson);
	expect(findStudyStepIndex(lesson, steps, 16)).toBe(steps.length);
});

it("gives each of the learner's lines a turn, with the line before it", () => {
	const items = ["learner", "partner", "learner"].map((speaker) => ({ type: "sentence", speaker }));
	expect(listSpeakingTurns({ items })).toEqual([
		{ line: items[0], previousLine: undefined },
		{ line: items[2], previousLine: items[1] },
	]);
});
