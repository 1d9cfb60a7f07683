import { createDoneDates, createPathContext } from "../../tests/support/pathFixtures";
import { buildStudyPlanSettings, computeStudyPlan } from "./studyPlan";

// One lesson a day for the 10 days from 1 March.
const CHOICES = { goal: "joining", targetDate: "2027-03-11", dailyMinutes: 20 };

/** Returns the context of a learner who saved `choices` on 1 March. */
function createContext({ choices, ...options } = {}) {
	const settings = buildStudyPlanSettings({ ...CHOICES, ...choices }, createPathContext());
	return createPathContext({ ...settings, ...options });
}

function getStudyPlan({ canPlay = () => true, ...options } = {}) {
	return computeStudyPlan({ ...createContext(options), canPlay });
}

it.each([
	[20, 10, 10],
	[30, 20, 0],
])(
	"at %i minutes a day holds %i lessons and omits %i",
	(dailyMinutes, plannedCount, omittedCount) => {
		const { plannedLessons, omittedLessons } = getStudyPlan({ choices: { dailyMinutes } });
		expect([plannedLessons.length, omittedLessons.length]).toEqual([plannedCount, omittedCount]);
	},
);

it("omits nothing without a date", () => {
	expect(getStudyPlan({ choices: { targetDate: null } })).toMatchObject({
		status: "undated",
		omittedLessons: [],
	});
});

it("omits the same lessons after today's lesson as before it", () => {
	expect(getStudyPlan({ doneDates: createDoneDates("ocean", 1) }).omittedLessons).toEqual(
		getStudyPlan().omittedLessons,
	);
});

it.each([
	["2027-03-01", "on_schedule"],
	["2027-03-02", "behind"],
	["2027-03-11", "date_today"],
	["2027-03-12", "date_passed"],
])("without a finished lesson, the status on %s is %s", (today, expectedStatus) => {
	expect(getStudyPlan({ today }).status).toBe(expectedStatus);
});

it("counts the missed lessons", () => {
	expect(
		getStudyPlan({ today: "2027-03-06", doneDates: createDoneDates("bar", 2) }).behindCount,
	).toBe(3);
});

it("does not count earlier lessons as its progress", () => {
	const doneDates = createDoneDates("bar", 2, "2027-02-01");
	expect(getStudyPlan({ today: "2027-03-06", doneDates }).behindCount).toBe(5);
});

it.each([
	["a new level", { currentLevel: "B1" }],
	["a new position", { position: "cabin" }],
	["a new track", { track: "river" }],
	[
		"a new level, with a date from version 1.0",
		{ currentLevel: "B1", plannedLessonCount: undefined },
	],
])("stays on schedule after %s", (_, settings) => {
	const doneDates = { ...createDoneDates("bar", 3), ...createDoneDates("ocean", 1) };
	const choices = { targetDate: "2027-05-10" };
	expect(getStudyPlan({ choices, today: "2027-03-15", doneDates, ...settings }).status).toBe(
		"on_schedule",
	);
});

it("does not put a learner behind with lessons that are locked", () => {
	expect(getStudyPlan({ today: "2027-03-06", canPlay: () => false })).toMatchObject({
		status: "locked",
		behindCount: 0,
	});
});

it("is complete when every lesson is done", () => {
	const doneDates = {
		...createDoneDates("bar", 6),
		...createDoneDates("ocean", 4),
		...createDoneDates("a2", 10),
	};
	expect(getStudyPlan({ doneDates }).status).toBe("complete");
});

it.each([
	["keeps the schedule when the same date", CHOICES.targetDate, 5],
	["starts a new schedule when another date", "2027-03-20", 0],
])("%s is saved", (_, targetDate, expectedBehindCount) => {
	const today = "2027-03-06";
	const settings = buildStudyPlanSettings({ ...CHOICES, targetDate }, createContext({ today }));
	expect(getStudyPlan({ today, ...settings }).behindCount).toBe(expectedBehindCount);
});

it("saves no targetKind that version 1.0 does not know", () => {
	const choices = { ...CHOICES, goal: "general", targetDate: null };
	expect(buildStudyPlanSettings(choices, createContext())).not.toHaveProperty("targetKind");
});
