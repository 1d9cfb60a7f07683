import { createStore } from "zustand/vanilla";

/** @import { StoreDependencies } from "./dependencies" */

const RECORDING_DIRECTORY = "recordings";
const RECORDING_EXTENSION = ".m4a";

/**
 * Loads the store of the last recording of each interview answer. Nothing in it is uploaded.
 *
 * @param {Pick<StoreDependencies, "storage" | "files">} dependencies
 */
export async function openRecordingStore({ storage, files }) {
	const getPath = (lessonId) => `${RECORDING_DIRECTORY}/${lessonId}${RECORDING_EXTENSION}`;
	const findUri = (lessonId) => storage.findFileUri(getPath(lessonId));
	const lessonIds = (await storage.listFileNames(RECORDING_DIRECTORY))
		.filter((name) => name.endsWith(RECORDING_EXTENSION))
		.map((name) => name.slice(0, -RECORDING_EXTENSION.length));

	return createStore((set, get) => ({
		/** @type {Record<string, string>} By the lesson id of the question. */
		uris: Object.fromEntries(lessonIds.map((lessonId) => [lessonId, findUri(lessonId)])),

		/** Replaces the question's recording with a copy of the recorder's temporary file. */
		async saveRecording(lessonId, temporaryUri) {
			await storage.writeFile(getPath(lessonId), await files.readBytes(temporaryUri));
			set({ uris: { ...get().uris, [lessonId]: findUri(lessonId) } });
		},
	}));
}
