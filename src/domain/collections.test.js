import { listCollectionLessons } from "./collections";

it("leaves out the lessons of other positions and tracks", () => {
	const lessons = [
		{ id: "common" },
		{ id: "bar", position: "bar" },
		{ id: "cabin", position: "cabin" },
		{ id: "river", track: "river" },
		{ id: "hotel", track: "hotel" },
	];
	const courses = [{ kind: "interview_questions", lessons }];

	const actual = listCollectionLessons(courses, "interview_questions", {
		position: "cabin",
		track: "river",
	});

	expect(actual.map(({ lesson }) => lesson.id)).toEqual(["common", "cabin", "river"]);
});
