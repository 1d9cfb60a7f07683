import { refreshCatalogs } from "../../src/stores/catalogRefresh";
import { findLessonSummary } from "../../src/stores/catalogStore";
import { createLearner } from "../support/fakeDevice";
import { openStores, recordFinishedLesson } from "../support/storeDriver";
import { setUpServer } from "../support/testServer";

const server = setUpServer();

async function openNewLearnerStores() {
	return openStores((await createLearner(server)).device);
}

/** Resolves to the objectives of a free and a paid English lesson, and of a German one. */
async function refreshObjectives(stores) {
	await refreshCatalogs(stores);
	return ["en-a1-lesson-1", "en-a1-lesson-4", "de-a1-lesson-4"].map(
		(id) => findLessonSummary(stores.catalog.getState().catalogs, id)?.objectiveEn,
	);
}

const OBJECTIVE = "Take a drink order.";

it("fetches only the study language's outline for a new learner", async () => {
	expect(await refreshObjectives(await openNewLearnerStores())).toEqual([OBJECTIVE, "", undefined]);
});

it("replaces the outline by both catalogs once a lesson is finished", async () => {
	const stores = await openNewLearnerStores();
	await refreshCatalogs(stores);

	await recordFinishedLesson(stores, "en-a1-lesson-1");

	expect(await refreshObjectives(stores)).toEqual([OBJECTIVE, OBJECTIVE, OBJECTIVE]);
});

it("never replaces a full catalog by an outline", async () => {
	const stores = await openNewLearnerStores();
	await stores.catalog.getState().refresh();

	expect(await refreshObjectives(stores)).toEqual([OBJECTIVE, OBJECTIVE, OBJECTIVE]);
});
