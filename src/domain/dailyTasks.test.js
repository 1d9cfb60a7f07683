import { listDailyMinutesOptions, listDailyTasks } from "./dailyTasks";
import { GOALS } from "./options";

const TODAY = "2027-03-01";
const ACTIVITY = {
	lesson: { doneCount: 0, availableCount: 50 },
	review: { doneCount: 0, availableCount: 20 },
	interview: { doneCount: 0, availableCount: 12 },
	practice: { doneCount: 0, availableCount: 30 },
};

/** Returns the minutes left of each task, by its kind. */
function getMinutesLeft(choices, activity) {
	const tasks = listDailyTasks({ dailyMinutes: 20, ...choices }, TODAY, {
		...ACTIVITY,
		...activity,
	});
	return Object.fromEntries(tasks.map(({ kind, minutesLeft }) => [kind, minutesLeft]));
}

it.each(GOALS.flatMap((goal) => listDailyMinutesOptions(goal).map((minutes) => [goal, minutes])))(
	"fits a full day for the goal %s into %i minutes",
	(goal, dailyMinutes) => {
		const minutes = Object.values(getMinutesLeft({ goal, dailyMinutes }));
		expect(minutes.reduce((sum, value) => sum + value)).toBeLessThanOrEqual(dailyMinutes);
	},
);

it("has an interview task before an interview", () => {
	expect(getMinutesLeft({ goal: "interview" })).toEqual({ lesson: 10, review: 5, interview: 5 });
});

it("fills spare minutes with practice", () => {
	expect(getMinutesLeft({ goal: "general" })).toEqual({ lesson: 10, review: 5, practice: 2 });
});

it("keeps a finished task in the list", () => {
	expect(getMinutesLeft({}, { lesson: { doneCount: 1, availableCount: 49 } }).lesson).toBe(0);
});

it("asks for no lesson when every one is locked", () => {
	expect(getMinutesLeft({}, { lesson: { doneCount: 0, availableCount: 0 } })).toEqual({
		review: 5,
		practice: 2,
	});
});

it("asks for no new lesson on the day of the interview", () => {
	expect(getMinutesLeft({ goal: "interview", targetDate: TODAY })).not.toHaveProperty("lesson");
});
