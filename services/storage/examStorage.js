import { enqueueAnswer } from "../../src/domain/attempts";

/** @import { Attempt, QueuedAnswer } from "../../src/domain/attempts" */

const ATTEMPTS_KEY = "examAttempts";
const QUEUE_KEY = "examAnswers";
const VERSION_1_ATTEMPT_KEY = "runningTest";
const DETAILS_DIRECTORY = "exams";

const getFileName = (attemptId) => `${attemptId}.json`;
const getPath = (fileName) => `${DETAILS_DIRECTORY}/${fileName}`;

/**
 * Creates the device's copy of exam and screening attempts. Questions and mistakes go into files.
 *
 * @param {ReturnType<typeof import("./userStorage").createUserStorage>} storage
 */
export function createExamStorage(storage) {
	/** Version 1.0.0 kept only the identity and the countdown of the attempt that it had started last. */
	async function readVersion1Attempts() {
		const stored = await storage.readValue(VERSION_1_ATTEMPT_KEY);
		if (!stored) return [];
		const { anchor: countdown, ...identity } = stored;
		const { remainingSeconds, ...reading } = countdown;
		const startedAt = new Date(reading.wallMs).toISOString();
		return [{ ...identity, startedAt, submittedAt: null, remainingSeconds, reading }];
	}

	return {
		/** @returns {Promise<{attempts: Attempt[], queue: QueuedAnswer[]}>} */
		async readState() {
			const attempts = (await storage.readValue(ATTEMPTS_KEY)) ?? (await readVersion1Attempts());
			// Version 1.0.0 also queued the choices that were replaced.
			const queue = ((await storage.readValue(QUEUE_KEY)) ?? []).reduce(enqueueAnswer, []);
			return { attempts, queue };
		},

		/** @param {{attempts?: Attempt[], queue?: QueuedAnswer[]}} changes */
		writeState: ({ attempts, queue }) =>
			Promise.all([
				attempts && storage.writeValue(ATTEMPTS_KEY, attempts),
				queue && storage.writeValue(QUEUE_KEY, queue),
			]),

		/** @returns {Promise<Attempt | null>} The attempt as it was last received with its questions. */
		readDetails: (attemptId) => storage.readJsonFile(getPath(getFileName(attemptId))),

		/** @param {Attempt} attempt */
		writeDetails: (attempt) =>
			storage.writeFile(getPath(getFileName(attempt.id)), JSON.stringify(attempt)),

		/** @param {Attempt[]} attempts The attempts whose details stay. */
		async removeOtherDetails(attempts) {
			const keptNames = attempts.map(({ id }) => getFileName(id));
			for (const name of await storage.listFileNames(DETAILS_DIRECTORY)) {
				if (!keptNames.includes(name)) await storage.removeFile(getPath(name));
			}
		},
	};
}
