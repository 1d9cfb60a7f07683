import { findNextLesson } from "./courses";

const user = { track: "ocean", position: "bar", currentLevel: "A1" };
const createCourse = (id, fields) => ({
	...fields,
	lessons: [{ id: `${id}-1` }, { id: `${id}-2` }],
});
const courses = [
	createCourse("ocean", { kind: "life_board", track: "ocean" }),
	createCourse("bar", { kind: "position", position: "bar" }),
	createCourse("interview", { kind: "interview" }),
	createCourse("b2", { kind: "level", level: "B2" }),
];

function findNextId({ statuses = {}, canPlay = () => true, canLoad = () => true, settings }) {
	const rows = Object.entries(statuses).map(([id, status]) => [
		id,
		{ status, updatedAt: "2027-01-08T10:00:00Z" },
	]);
	return findNextLesson({
		courses,
		user: { ...user, ...settings },
		lessonProgress: new Map(rows),
		canPlay,
		canLoad,
	})?.lesson.id;
}

it("starts a new learner in their position's course", () => {
	expect(findNextId({})).toBe("bar-1");
});

it("returns to an interrupted lesson", () => {
	expect(findNextId({ statuses: { "ocean-2": "in_progress" } })).toBe("ocean-2");
});

it("continues the course that was studied last", () => {
	expect(findNextId({ statuses: { "b2-1": "done" } })).toBe("b2-2");
});

it("prefers another course's open lesson to a locked one", () => {
	expect(
		findNextId({ statuses: { "bar-1": "done" }, canPlay: ({ id }) => id.endsWith("-1") }),
	).toBe("ocean-1");
});

it("offers a locked lesson when none is open", () => {
	expect(findNextId({ statuses: { "bar-1": "done" }, canPlay: () => false })).toBe("bar-2");
});

it("follows the position's course with the interview course before an interview", () => {
	const settings = { targetKind: "interview", targetDate: "2027-02-19" };
	expect(findNextId({ statuses: { "bar-1": "done", "bar-2": "done" }, settings })).toBe(
		"interview-1",
	);
});

it("prefers a downloaded lesson while offline", () => {
	expect(findNextId({ canLoad: ({ id }) => id === "ocean-2" })).toBe("ocean-2");
});
