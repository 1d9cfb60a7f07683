import { randomUUID } from "node:crypto";
import { createFakeDevice } from "./fakeDevice";
import { openStores, recordFinishedLesson, recordReview } from "./storeDriver";

export const LESSON_ID = "en-a1-lesson-1";
export const WORD_ID = `${LESSON_ID}.w1`;
export const PHRASE_ID = "phrase-00000000-0000-4000-8000-000000000001";

/** Returns the fields of an event that saves an English phrase, by default a new one. */
export function buildPhraseEvent(textTarget, phraseId = `phrase-${randomUUID()}`) {
	return {
		type: "phrase_saved",
		phraseId,
		studyLang: "en",
		textTarget,
		explanation: "Basamağa dikkat",
	};
}

/** Starts the stores on `device`, and returns the actions of its learner on the progress store. */
export async function openPhone(device) {
	const getState = () => phone.stores.progress.getState();
	const recordEvent = (type, fields) => getState().recordEvent(type, fields);
	const phone = {
		device,
		stores: await openStores(device),
		restartApp: async () => Object.assign(phone, { stores: await openStores(device) }),
		getState,
		getProgress: () => getState().progress,
		syncProgress: () => getState().sync(),
		recordEvent,
		finishLesson: (lessonId = LESSON_ID) => recordFinishedLesson(phone.stores, lessonId),
		reviewCards: (itemIds, rating) => recordReview(phone.stores, itemIds, rating),
		saveStep: (stepIndex) =>
			recordEvent("lesson_step", {
				lessonId: LESSON_ID,
				stepIndex,
				correctItemIds: [],
				retryItemIds: [],
			}),
		saveName: (displayName) => recordEvent("settings_changed", { settings: { displayName } }),
		savePhrase: (textTarget) => getState().recordEvents([buildPhraseEvent(textTarget, PHRASE_ID)]),

		/** Runs a sync that must fail, because its requests go through `transport`. */
		async failSync(transport) {
			device.transport = transport;
			await expect(phone.syncProgress()).rejects.toMatchObject({ code: "offline" });
			device.transport = fetch;
		},
	};
	return phone;
}

/** Signs in to `account` on a new phone, and syncs it. */
export async function addPhone(server, account) {
	const phone = await openPhone(createFakeDevice(server, await account.createSession()));
	await phone.syncProgress();
	return phone;
}

/** Syncs `phones` one after the other. */
export async function syncInOrder(...phones) {
	for (const phone of phones) await phone.syncProgress();
}
