import { EMPTY_ANSWER } from "../progress/interviewEvents";
import { countInterviewProgress, findNextTask } from "./interviewTasks";
import { pickMockQuestions, SELF_CHECKS } from "./mockInterview";

const CALENDAR = { today: "2027-01-18", getLocalDate: (date) => date.toISOString().slice(0, 10) };
const getTimestamp = (daysAgo) => `2027-01-${18 - daysAgo}T10:00:00Z`;
const PREPARED = { text: "Hello.", savedAt: getTimestamp(7) };
const REHEARSED = { ...PREPARED, rehearsalLevel: 1, rehearsedAt: getTimestamp(5) };

function buildQuestions(...answers) {
	return answers.map(({ isLocked = false, ...answer }, index) => ({
		lesson: { order: index },
		answer: { ...EMPTY_ANSWER, ...answer },
		isLocked,
	}));
}

function buildCheckedAnswers(daysAgo) {
	return Array(6).fill({
		...REHEARSED,
		checkedAt: getTimestamp(daysAgo),
		passedChecks: SELF_CHECKS,
	});
}

it.each([
	["starts with the introduction", [{}, {}], "prepare", 0],
	["rehearses a new answer before the next is prepared", [{}, PREPARED], "rehearse", 1],
	["prepares all answers before second rehearsals", [REHEARSED, {}], "prepare", 1],
	[
		"repeats the least rehearsed answer",
		[{ ...REHEARSED, rehearsalLevel: 2 }, REHEARSED],
		"rehearse",
		1,
	],
	[
		"rehearses after a failed self-check",
		[{}, { ...REHEARSED, checkedAt: getTimestamp(1) }],
		"rehearse",
		1,
	],
	[
		"ignores a self-check that a rehearsal followed",
		[{}, { ...REHEARSED, checkedAt: getTimestamp(6) }],
		"prepare",
		0,
	],
	["offers no mock interview two days after one", [...buildCheckedAnswers(2), {}], "prepare", 6],
	[
		"offers a mock interview three days after one",
		[...buildCheckedAnswers(3), {}],
		"mock",
		undefined,
	],
])("%s", (_, answers, expectedKind, expectedIndex) => {
	const { kind, question } = findNextTask(buildQuestions(...answers), CALENDAR);
	expect([kind, question?.lesson.order]).toEqual([expectedKind, expectedIndex]);
});

it("has no task for a free learner who rehearsed the introduction today", () => {
	const questions = buildQuestions(
		{ ...REHEARSED, rehearsedAt: getTimestamp(0) },
		{ isLocked: true },
	);
	expect(findNextTask(questions, CALENDAR)).toBeNull();
});

it("counts no draft, and today's mock interview once", () => {
	const today = getTimestamp(0);
	const questions = buildQuestions(
		{ blankValues: { name: "Ece" }, savedAt: today },
		{ ...PREPARED, savedAt: today },
		...buildCheckedAnswers(0),
	);
	expect(countInterviewProgress(questions, CALENDAR)).toEqual({
		questionCount: 8,
		preparedCount: 7,
		rehearsedCount: 6,
		doneTodayCount: 2,
	});
});

describe("a mock interview", () => {
	const pickIndexes = (...answers) =>
		pickMockQuestions(buildQuestions(...answers)).map(({ lesson }) => lesson.order);

	it("asks the introduction, and then prepared questions in order", () => {
		expect(pickIndexes({}, {}, {}, ...Array(5).fill(PREPARED))).toEqual([0, 3, 4, 5, 6, 7]);
	});

	it("prefers the questions that the last one left out", () => {
		const answers = [...buildCheckedAnswers(1), ...Array(5).fill(PREPARED)];
		expect(pickIndexes(...answers)).toEqual([0, 6, 7, 8, 9, 10]);
	});
});
