import { Map as ImmutableMap } from "immutable";
import { createSeededRandom } from "../../../tests/support/seededRandom";
import { loadGrammarRound, loadMistakeRound } from "./lessonQuestions";

const [STORED_ID, MISSING_ID, GERMAN_ID] = ["en-bar-wine", "en-bar-beer", "de-bar-wein"];

function createLesson(id) {
	const items = ["multiple_choice", "fill_in", "word_order"].map((format, index) => ({
		id: `${id}.e${index + 1}`,
		type: "exercise",
		exercise: { format },
	}));
	return { id, items };
}

/** Each of `lessonIds` is finished, with its first exercise missed. */
async function loadItemIds(loadRound, lessonIds, options) {
	const rows = lessonIds.map((lessonId) => [
		lessonId,
		{ lessonId, status: "done", mistakeItemIds: [`${lessonId}.e1`] },
	]);
	const progress = { user: { studyLang: "en" }, lessons: ImmutableMap(rows) };
	const lessonSource = {
		readLesson: async (id) => (id === MISSING_ID ? null : createLesson(id)),
		openLesson: async (id) => createLesson(id),
	};
	const random = createSeededRandom("lessons");
	const items = await loadRound(progress, { lessonSource, random, ...options });
	return items.map(({ id }) => id).sort();
}

it("asks the mistakes of the study language that are on the phone", async () => {
	const itemIds = await loadItemIds(loadMistakeRound, [STORED_ID, MISSING_ID, GERMAN_ID]);
	expect(itemIds).toEqual([`${STORED_ID}.e1`]);
});

it("fetches a lesson when the phone has none of the mistakes", async () => {
	expect(await loadItemIds(loadMistakeRound, [MISSING_ID])).toEqual([`${MISSING_ID}.e1`]);
});

it("limits a round to `lessonId`", async () => {
	const itemIds = await loadItemIds(loadMistakeRound, [STORED_ID, "en-bar-gin"], {
		lessonId: STORED_ID,
	});
	expect(itemIds).toEqual([`${STORED_ID}.e1`]);
});

it("asks the gaps and word orders of finished lessons in a grammar round", async () => {
	expect(await loadItemIds(loadGrammarRound, [STORED_ID])).toEqual([
		`${STORED_ID}.e2`,
		`${STORED_ID}.e3`,
	]);
});
