import vectors from "../../server/testdata/vectors/events.json";
import { applyEvent } from "./progressReducer";
import { createProgress } from "./progressState";

const USER = { points: 0, studyLang: "en", currentLevel: "B1", levels: { en: "B1", de: "A1" } };

it.each(vectors)("$name", ({ events, expected }) => {
	const state = JSON.parse(JSON.stringify(events.reduce(applyEvent, createProgress(USER))));
	const getValue = (path) => path.split("/").reduce((value, key) => value[key], state) ?? null;
	const actual = Object.keys(expected).map((path) => [path, getValue(path)]);
	expect(Object.fromEntries(actual)).toEqual(expected);
});

it("reports the level of the new study language after a switch", () => {
	const event = { type: "settings_changed", settings: { studyLang: "de" } };
	expect(applyEvent(createProgress(USER), event).user.currentLevel).toBe("A1");
});

it("ignores an event type that it does not know", () => {
	expect(applyEvent(createProgress(USER), { type: "badge_earned" })).toEqual(createProgress(USER));
});
