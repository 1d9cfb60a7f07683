import { createDoneDates, createPathContext } from "../../tests/support/pathFixtures";
import { findNextLesson, listPathLessons } from "./learningPath";

function listPathIds(options) {
	return listPathLessons(createPathContext(options)).map(({ lesson }) => lesson.id);
}

describe("listPathLessons", () => {
	it("gives a beginner the starter course, then A1 alternating with job lessons", () => {
		expect(listPathIds({ currentLevel: "A1" }).slice(0, 7).join(" ")).toBe(
			"starter-1 starter-2 starter-3 a1-1 bar-1 a1-2 bar-2",
		);
	});

	it("leaves out the starter course for a learner who is well into A1", () => {
		expect(listPathIds({ currentLevel: "A1", doneDates: createDoneDates("a1", 8) })).not.toContain(
			"starter-1",
		);
	});

	it("gives two job lessons for each general one above A1", () => {
		expect(listPathIds().slice(0, 6).join(" ")).toBe("bar-1 bar-2 a2-1 ocean-1 bar-3 a2-2");
	});

	it("starts with the general and the own position's interview lessons before an interview", () => {
		expect(listPathIds({ goal: "interview" }).slice(0, 2)).toEqual(["interview-1", "interview-3"]);
	});

	it("never has another position's interview lesson", () => {
		expect(listPathIds({ goal: "interview" })).not.toContain("interview-2");
	});

	it("does not make a beginner's near interview wait for the whole starter course", () => {
		const settings = { currentLevel: "A1", targetKind: "interview", targetDate: "2027-03-22" };
		expect(listPathIds(settings).slice(0, 5).join(" ")).toBe(
			"starter-1 starter-2 interview-1 starter-3 interview-3",
		);
	});

	it("drops the interview lessons once the date has passed", () => {
		expect(
			listPathIds({ goal: "interview", targetKind: "interview", targetDate: "2027-02-28" }),
		).toEqual(listPathIds());
	});

	it("starts with the first days and safety before joining", () => {
		expect(listPathIds({ goal: "joining" }).slice(0, 3)).toEqual(["ocean-1", "ocean-4", "bar-1"]);
	});

	it("has each lesson once before joining", () => {
		expect(listPathIds({ goal: "joining" }).sort()).toEqual(listPathIds().sort());
	});
});

describe("findNextLesson", () => {
	function findNextId({ interruptedId, canPlay = () => true, canLoad = () => true, ...options }) {
		const context = createPathContext(options);
		context.lessonProgress.set(interruptedId, {
			status: "in_progress",
			updatedAt: "2027-03-01T13:00:00",
		});
		return findNextLesson(listPathLessons(context), { ...context, canPlay, canLoad }).lesson.id;
	}

	it("takes the path's first unfinished lesson", () => {
		expect(findNextId({ doneDates: createDoneDates("bar", 2) })).toBe("a2-1");
	});

	it("returns to an interrupted lesson", () => {
		expect(findNextId({ interruptedId: "ocean-2" })).toBe("ocean-2");
	});

	it.each([
		[{ position: "cabin" }, "bar-3", "cabin-1"],
		[{ currentLevel: "B1" }, "a2-2", "b1-1"],
		[{ track: "river" }, "ocean-1", "river-1"],
	])("leaves the old course after the change %j", (settings, interruptedId, expectedId) => {
		const doneDates = { ...createDoneDates("bar", 2), ...createDoneDates("a2", 1) };
		expect(findNextId({ ...settings, doneDates, interruptedId })).toBe(expectedId);
	});

	it("prefers an open lesson to a locked one", () => {
		expect(findNextId({ canPlay: ({ id }) => id === "ocean-1" })).toBe("ocean-1");
	});

	it("offers a locked lesson when none is open", () => {
		expect(findNextId({ canPlay: () => false })).toBe("bar-1");
	});

	it("prefers a downloaded lesson while offline", () => {
		expect(findNextId({ canLoad: ({ id }) => id === "ocean-2" })).toBe("ocean-2");
	});
});
