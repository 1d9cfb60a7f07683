import { NEW_RUN } from "./lessonRun";
import { applyEvent } from "./progressReducer";
import { createProgress } from "./progressState";

const LESSON_ID = "en-bar-wine";
const ITEM_ID = "en-bar-wine.w1";
const USER = { points: 0, studyLang: "en", currentLevel: "B1", levels: { en: "B1", de: "A1" } };

const finish = {
	type: "lesson_finished",
	lessonId: LESSON_ID,
	correctItemIds: ["e1", "e2"],
	cardItemIds: [ITEM_ID],
};
const step = { type: "lesson_step", lessonId: LESSON_ID, ...NEW_RUN, stepIndex: 2 };

/** Applies `[localDate, event]` pairs in the given order. */
function reduceEvents(...datedEvents) {
	return datedEvents
		.map(([localDate, event]) => ({ ...event, localDate, occurredAt: `${localDate}T10:00:00Z` }))
		.reduce(applyEvent, createProgress(USER));
}

it("keeps a lesson done after a later step", () => {
	const { lessons } = reduceEvents(["2027-01-08", finish], ["2027-01-09", step]);
	expect(lessons.get(LESSON_ID)).toMatchObject({ status: "done", stepIndex: 2, score: 2 });
});

it("ignores a step that is older than the last write", () => {
	const { lessons } = reduceEvents(["2027-01-09", finish], ["2027-01-08", step]);
	expect(lessons.get(LESSON_ID).stepIndex).toBe(0);
});

it("awards points for a replay", () => {
	expect(reduceEvents(["2027-01-08", finish], ["2027-01-09", finish]).user.points).toBe(140);
});

it("keeps a card's schedule through a replay", () => {
	const answer = { type: "card_reviewed", itemId: ITEM_ID, rating: "knew" };
	const { cards } = reduceEvents(
		["2027-01-08", finish],
		["2027-01-09", answer],
		["2027-01-10", finish],
	);
	expect(cards.get(ITEM_ID).dueDate).toBe("2027-01-12");
});

it("changes nothing for a review without an answered card", () => {
	const progress = reduceEvents(["2027-01-08", { type: "review_finished", answeredCount: 0 }]);
	expect(progress).toEqual(createProgress(USER));
});

it("reports the level of the new study language after a switch", () => {
	const { user } = reduceEvents([
		"2027-01-08",
		{ type: "settings_changed", settings: { studyLang: "de" } },
	]);
	expect(user.currentLevel).toBe("A1");
});

it("adds no card for an edit of a deleted phrase", () => {
	const { cards } = reduceEvents(
		["2027-01-08", { type: "phrase_deleted", phraseId: "phrase-1" }],
		["2027-01-09", { type: "phrase_saved", phraseId: "phrase-1" }],
	);
	expect(cards.size).toBe(0);
});
