import { advanceRun, describeRun, getCurrentItem, NEW_RUN, resumeRun } from "./lessonRun";

const lesson = {
	id: "en-bar-wine",
	items: [
		{ id: "w1", type: "word" },
		{ id: "e1", type: "exercise" },
		{ id: "e2", type: "exercise" },
	],
};

function playLesson(...grades) {
	return [undefined, ...grades].reduce(
		(run, isCorrect) => advanceRun(lesson, run, isCorrect),
		NEW_RUN,
	);
}

it("repeats a wrong exercise after the last item", () => {
	expect(getCurrentItem(lesson, playLesson(false, true)).id).toBe("e1");
});

it("moves an exercise that is wrong again behind the other retries", () => {
	expect(playLesson(false, false, false).retryItemIds).toEqual(["e2", "e1"]);
});

it("finishes with only the first answers scored", () => {
	expect(describeRun(lesson, playLesson(false, true, true))).toEqual({
		type: "lesson_finished",
		lessonId: lesson.id,
		correctItemIds: ["e2"],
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
