import { FREE_ENTITLEMENT } from "./access";
import { assessOfflineReadiness, isJoiningSoon } from "./offlineReadiness";

const USER = { studyLang: "en", track: "ocean", position: "cabin", currentLevel: "A2" };
const PREMIUM = { ...FREE_ENTITLEMENT, tier: "premium", periodEnd: "2027-02-01T00:00:00Z" };

function createCourse(id, fields, lessonFields = [{ freeTier: true }, {}]) {
	const lessons = lessonFields.map((lesson, index) => ({
		id: `${id}-${index + 1}`,
		packBytes: 100,
		...lesson,
	}));
	return { id, studyLang: id.slice(0, 2), ...fields, lessons };
}

const COURSES = [
	createCourse("en-cabin", { kind: "position", position: "cabin" }),
	createCourse("en-bar", { kind: "position", position: "bar" }),
	createCourse("de-cabin", { kind: "position", position: "cabin" }),
	createCourse("en-questions", { kind: "interview_questions" }, [{}, { track: "hotel" }]),
	createCourse("en-phrasebook", { kind: "phrasebook" }, [
		{ freeTier: true },
		{ position: "bar" },
		{ position: "cabin" },
	]),
];

function assessReadiness(context, cardMedia = []) {
	const defaults = {
		courses: COURSES,
		index: {},
		user: USER,
		lessonProgress: new Map(),
		entitlement: PREMIUM,
		nowMs: Date.parse("2027-01-08"),
	};
	return assessOfflineReadiness({ ...defaults, ...context }, cardMedia);
}

const listLessonIds = ({ parts }) =>
	parts.flatMap(({ jobs }) => jobs.map(({ lessonId }) => lessonId));

it("lists the learner's shift phrases, interview questions and courses, in that order", () => {
	expect(listLessonIds(assessReadiness())).toEqual([
		"en-phrasebook-1",
		"en-phrasebook-3",
		"en-questions-1",
		"en-cabin-1",
		"en-cabin-2",
	]);
});

it("lists a lesson whose text is on the device without its media", () => {
	const index = { "en-cabin-1": { hasMedia: true }, "en-phrasebook-1": { hasMedia: false } };
	expect(listLessonIds(assessReadiness({ index, entitlement: FREE_ENTITLEMENT }))).toEqual([
		"en-phrasebook-1",
	]);
});

it("counts the lessons that need a subscription", () => {
	expect(assessReadiness({ entitlement: FREE_ENTITLEMENT }).lockedCount).toBe(3);
});

it("adds the missing media of the study language's cards that no listed lesson brings", () => {
	const { parts } = assessReadiness({}, [
		{ lessonId: "en-bar-1", missingCount: 2 },
		{ lessonId: "en-bar-2", missingCount: 0 },
		{ lessonId: "en-cabin-1", missingCount: 2 },
		{ lessonId: "de-cabin-1", missingCount: 2 },
	]);
	expect(parts.at(-1)).toEqual({
		jobs: [{ lessonId: "en-bar-1", kind: "cards", byteCount: 16_000 }],
	});
});

it.each([
	["joining", "2027-01-16", false],
	["joining", "2027-01-15", true],
	["joining", "2027-01-08", true],
	["joining", "2027-01-07", false],
	["joining", null, false],
	["interview", "2027-01-10", false],
])("on 8 January, the %s date %s is near: %s", (targetKind, targetDate, expected) => {
	expect(isJoiningSoon({ targetKind, targetDate }, "2027-01-08")).toBe(expected);
});
