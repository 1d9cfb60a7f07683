import { computeStudyPlan } from "./studyPlan";

const createLessons = (prefix, length) =>
	Array.from({ length }, (_, index) => ({ id: `${prefix}-${index}` }));
const barLessons = createLessons("bar", 20);
const courses = [
	{ kind: "position", position: "bar", lessons: barLessons },
	{ kind: "interview", lessons: createLessons("interview", 10) },
];

/** Computes a plan that runs for the 10 days from 1 March, with lessons done on `doneDate`. */
function computePlan({
	today = "2027-03-01",
	doneCount = 0,
	doneDate = "2027-03-01",
	...settings
}) {
	const user = {
		track: "ocean",
		position: "bar",
		currentLevel: "A1",
		planStartDate: "2027-03-01",
		targetDate: "2027-03-11",
		targetKind: "joining",
		...settings,
	};
	const rows = barLessons
		.slice(0, doneCount)
		.map(({ id }) => [id, { completedAt: `${doneDate}T10:00:00Z` }]);
	return computeStudyPlan({ courses, user, lessonProgress: new Map(rows), today });
}

it("has no plan without a date", () => {
	expect(computePlan({ targetDate: null })).toBeNull();
});

it("is on schedule on the first day, before any lesson", () => {
	expect(computePlan({})).toMatchObject({ status: "on_schedule", lessonsPerDay: 2 });
});

it("adds the interview course before an interview", () => {
	expect(computePlan({ targetKind: "interview" }).lessonsPerDay).toBe(3);
});

it("keeps today's pace while today's lessons are being done", () => {
	expect(computePlan({ doneCount: 12 }).lessonsPerDay).toBe(2);
});

it("reports the missed lessons and raises the pace", () => {
	expect(computePlan({ today: "2027-03-06", doneCount: 4 })).toMatchObject({
		status: "behind",
		behindCount: 6,
		lessonsPerDay: 4,
	});
});

it("does not count lessons from before the plan as its progress", () => {
	expect(
		computePlan({ today: "2027-03-06", doneCount: 10, doneDate: "2027-02-01" }).behindCount,
	).toBe(5);
});

it("is complete when every lesson is done", () => {
	expect(computePlan({ doneCount: 20 }).status).toBe("complete");
});

it("ends on the day after the date", () => {
	expect(computePlan({ today: "2027-03-12" }).status).toBe("date_passed");
});

it("reports a date that leaves too little time for the lessons", () => {
	expect(computePlan({ targetDate: "2027-03-02" }).status).toBe("too_short");
});
