import {
	applyAnswer,
	buildRunEvent,
	findNextExercise,
	NEW_RUN,
	rateRun,
	resumeRun,
} from "./lessonRun";

const createExercise = (id, format = "fill_in") => ({ id, type: "exercise", exercise: { format } });
const createLesson = (...exercises) => ({
	id: "en-bar-wine",
	items: [{ id: "w1", type: "word" }, ...exercises],
});
const lesson = createLesson(createExercise("e1"), createExercise("e2"));

function answerExercises(playedLesson, ...grades) {
	return grades.reduce((run, isCorrect) => applyAnswer(playedLesson, run, isCorrect), NEW_RUN);
}

it("repeats a wrong exercise after the last item", () => {
	expect(findNextExercise(lesson, answerExercises(lesson, false, true))).toMatchObject({
		item: { id: "e1" },
		isRetry: true,
	});
});

it("moves an exercise that is wrong again behind the other retries", () => {
	expect(answerExercises(lesson, false, false, false).retryItemIds).toEqual(["e2", "e1"]);
});

it("finishes with only the first answers scored", () => {
	expect(buildRunEvent(lesson, answerExercises(lesson, false, true, true))).toEqual({
		type: "lesson_finished",
		lessonId: lesson.id,
		correctItemIds: ["e2"],
		missedItemIds: ["e1"],
		cardItemIds: ["w1"],
	});
});

it("resumes at the last item when an edit removed the saved step", () => {
	const saved = { stepIndex: 5, correctItemIds: ["e1", "e3"], retryItemIds: ["e4"] };
	expect(resumeRun(lesson, saved)).toEqual({
		stepIndex: 2,
		correctItemIds: ["e1"],
		retryItemIds: [],
	});
});

it("resumes among the retries of a run that is past its last item", () => {
	const saved = { stepIndex: 3, correctItemIds: ["e1"], retryItemIds: ["e2"] };
	expect(findNextExercise(lesson, resumeRun(lesson, saved)).isRetry).toBe(true);
});

it.each([
	[8, "perfect"],
	[6, "good"],
	[4, "fair"],
	[3, "weak"],
	[0, "weak"],
])("rates %i of 8 correct answers as %s", (correctCount, expected) => {
	const itemIds = Array.from({ length: 8 }, (_, index) => `e${index}`);
	const fullLesson = createLesson(...itemIds.map((id) => createExercise(id)));
	expect(rateRun(fullLesson, { correctItemIds: itemIds.slice(0, correctCount) })).toBe(expected);
});

describe("a lesson with an unknown item type and exercise format", () => {
	const newerLesson = createLesson(
		{ id: "v1", type: "video" },
		createExercise("e1", "crossword"),
		createExercise("e2"),
		createExercise("e3", "crossword"),
	);

	it("asks only the known exercise", () => {
		expect(findNextExercise(newerLesson, NEW_RUN).item.id).toBe("e2");
	});

	it("finishes after it, with no mistake", () => {
		expect(buildRunEvent(newerLesson, answerExercises(newerLesson, true))).toMatchObject({
			type: "lesson_finished",
			missedItemIds: [],
		});
	});

	it("resumes at the known exercise when a newer app stopped at the last one", () => {
		const saved = { stepIndex: 4, correctItemIds: [], retryItemIds: ["e1"] };
		expect(resumeRun(newerLesson, saved)).toMatchObject({ stepIndex: 3, retryItemIds: [] });
	});
});
