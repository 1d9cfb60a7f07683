function createCourse(id, fields, length, fieldsByOrder = {}) {
	const lessons = Array.from({ length }, (_, index) => ({
		id: `${id}-${index + 1}`,
		...fieldsByOrder[index + 1],
	}));
	return { id, ...fields, lessons };
}

const COURSES = [
	createCourse("ocean", { kind: "life_board", track: "ocean" }, 4, {
		1: { topic: "first_days" },
		4: { topic: "safety" },
	}),
	createCourse("river", { kind: "life_board", track: "river" }, 4),
	createCourse("bar", { kind: "position", position: "bar" }, 6),
	createCourse("cabin", { kind: "position", position: "cabin" }, 6),
	createCourse("interview", { kind: "interview" }, 3, {
		2: { position: "cabin" },
		3: { position: "bar" },
	}),
	createCourse("starter", { kind: "starter" }, 3),
	createCourse("a1", { kind: "level", level: "A1" }, 10),
	createCourse("a2", { kind: "level", level: "A2" }, 10),
	createCourse("b1", { kind: "level", level: "B1" }, 40),
];

/**
 * Creates the PathContext of an A2 bartender on an ocean ship, whose path has 20 lessons.
 * `doneDates` maps the id of each finished lesson to its local date.
 */
export function createPathContext({ today = "2027-03-01", doneDates = {}, ...settings } = {}) {
	const rows = Object.entries(doneDates).map(([id, date]) => {
		const completedAt = `${date}T12:00:00`;
		return [id, { status: "done", completedAt, updatedAt: completedAt }];
	});
	return {
		courses: COURSES,
		user: { track: "ocean", position: "bar", currentLevel: "A2", ...settings },
		lessonProgress: new Map(rows),
		today,
	};
}

/** Returns the `doneDates` of a course's first `lessonCount` lessons. */
export function createDoneDates(courseId, lessonCount, date = "2027-03-01") {
	return Object.fromEntries(
		Array.from({ length: lessonCount }, (_, index) => [`${courseId}-${index + 1}`, date]),
	);
}
