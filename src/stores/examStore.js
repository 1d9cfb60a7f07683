import { createStore } from "zustand/vanilla";
import { createExamStorage } from "../../services/storage/examStorage";
import { ignoreAppError } from "../domain/appError";
import { computeRemainingSeconds } from "../domain/assessments";
import {
	createAnswer,
	enqueueAnswer,
	getDeadlineCountdown,
	isOpen,
	mergeAttempt,
} from "../domain/attempts";
import { createMutex } from "./mutex";

const DEADLINE_CHECK_INTERVAL_MS = 1_000;

/**
 * Loads the store that owns exam and screening attempts from start to result. Screens read and write
 * only the device's copy; background sync runs `sendAnswers`, `refresh` and `fetchClips`.
 *
 * @param {object} dependencies
 * @param {(taskName: string) => void} dependencies.requestRun Asks background sync to run a task.
 */
export async function openExamStore({ storage, api, media, clock, progress, requestRun }) {
	const examStorage = createExamStorage(storage);
	const storedState = await examStorage.readState();
	const detailsById = new Map();
	for (const { id } of storedState.attempts.filter(isOpen)) {
		detailsById.set(id, await examStorage.readDetails(id));
	}
	// Keeps an older response from replacing a newer one.
	const runRequest = createMutex();

	return createStore((set, get) => {
		const findAttempt = (attemptId) => get().attempts.find(({ id }) => id === attemptId);

		/** Stores the learner's own action. It is sent even when the device cannot store it. */
		function saveAction(changes) {
			set(changes);
			requestRun("examAnswers");
			return examStorage.writeState(changes);
		}

		/** Stores what the server holds too, so a failed write must not stop the test. */
		function saveServerState(changes) {
			set(changes);
			return examStorage.writeState(changes).catch(ignoreAppError);
		}

		/** Merges the attempts that `sendRequest` resolves to, and resolves to them. */
		async function receiveAttempts(sendRequest) {
			// Taken first, since the app can be suspended while the response is in flight.
			const reading = clock.takeReading();
			const received = [await sendRequest()].flat().map((attempt) => ({ ...attempt, reading }));
			for (const attempt of received.filter(({ questions }) => questions)) {
				detailsById.set(attempt.id, attempt);
				await examStorage.writeDetails(attempt).catch(ignoreAppError);
			}
			const openIds = get()
				.attempts.filter(isOpen)
				.map(({ id }) => id);
			await saveServerState({ attempts: received.reduce(mergeAttempt, get().attempts) });
			requestRun("examClips");
			for (const attempt of received) {
				if (attempt.passed && openIds.includes(attempt.id)) await applyPass(attempt);
			}
			return received;
		}

		async function applyPass({ studyLang, currentLevel }) {
			await progress
				.getState()
				.receiveLevel({ studyLang, level: currentLevel })
				.catch(ignoreAppError);
			requestRun("certificates");
		}

		async function sendUpdate(attemptId) {
			const batch = get().queue.filter((answer) => answer.attemptId === attemptId);
			const update = {
				answers: batch.map(({ attemptId, ...answer }) => answer),
				isSubmitted: findAttempt(attemptId)?.isSubmitRequested,
			};
			try {
				await receiveAttempts(() => api.assessments.updateAttempt(attemptId, update));
			} catch (error) {
				if (error.code !== "not_found") throw error;
				await saveServerState({ attempts: get().attempts.filter(({ id }) => id !== attemptId) });
			}
			await saveServerState({ queue: get().queue.filter((answer) => !batch.includes(answer)) });
		}

		function setFlags(attemptId, flags) {
			const update = (attempt) => (attempt.id === attemptId ? { ...attempt, ...flags } : attempt);
			return saveAction({ attempts: get().attempts.map(update) });
		}

		function isOverdue(attempt) {
			const countdown = getDeadlineCountdown(attempt);
			return isOpen(attempt) && computeRemainingSeconds(countdown, clock.takeReading()) === 0;
		}

		return {
			/** @type {import("../domain/attempts").Attempt[]} Newest first. */
			attempts: storedState.attempts,
			/** @type {import("../domain/attempts").QueuedAnswer[]} */
			queue: storedState.queue,

			/**
			 * Resolves to the id of a new attempt, or of the open or passed one that the server holds.
			 *
			 * @param {import("../domain/assessments").BankKey} bankKey
			 */
			async startAttempt(bankKey) {
				// The server must know the finished lessons and the name for the certificate.
				await progress.getState().sync();
				const sendStart = () => api.assessments.startAttempt(bankKey, clock.getUtcOffsetMinutes());
				try {
					const [attempt] = await runRequest(() => receiveAttempts(sendStart));
					return attempt.id;
				} catch (error) {
					// The attempt may have started although its response was lost.
					requestRun("exams");
					throw error;
				}
			},

			/** Resolves to the attempt with its questions and mistakes, from the device if it has them. */
			async loadDetails(attemptId) {
				const details = detailsById.get(attemptId) ?? (await examStorage.readDetails(attemptId));
				if (details && details.submittedAt === findAttempt(attemptId)?.submittedAt) return details;
				const getAttempt = () => api.assessments.getAttempt(attemptId);
				return (await runRequest(() => receiveAttempts(getAttempt)))[0];
			},

			chooseOption(attemptId, questionIndex, optionIndex) {
				const { queue } = get();
				const attempt = findAttempt(attemptId);
				const now = clock.takeReading();
				const answer = createAnswer({ attempt, queue, questionIndex, optionIndex, now });
				return saveAction({ queue: enqueueAnswer(queue, answer) });
			},

			/** The attempt stays open until the request has reached the server. */
			submitAttempt: (attemptId) => setFlags(attemptId, { isSubmitRequested: true }),

			markResultSeen: (attemptId) => setFlags(attemptId, { hasUnseenResult: false }),

			/** Sends the queued answers and submissions, in one request for each attempt. */
			sendAnswers: () =>
				runRequest(async () => {
					const { attempts, queue } = get();
					const attemptIds = new Set([
						...queue.map(({ attemptId }) => attemptId),
						...attempts.filter(({ isSubmitRequested }) => isSubmitRequested).map(({ id }) => id),
					]);
					for (const attemptId of attemptIds) await sendUpdate(attemptId);
				}),

			/** Replaces the attempts with the server's, and prepares the open ones for offline use. */
			async refresh() {
				await runRequest(async () => {
					const listedIds = (await receiveAttempts(api.assessments.listAttempts)).map(
						({ id }) => id,
					);
					const attempts = get().attempts.filter(({ id }) => listedIds.includes(id));
					await saveServerState({ attempts });
					await examStorage.removeOtherDetails(attempts);
				});
				for (const { id } of get().attempts.filter(isOpen)) await get().loadDetails(id);
			},

			/** @returns {string[]} The clips of the open attempts. */
			listClipUrls: () =>
				get()
					.attempts.filter(isOpen)
					.flatMap(({ id }) => detailsById.get(id)?.questions ?? [])
					.flatMap(({ audioUrl }) => audioUrl ?? []),

			fetchClips: () => media.fetchAll(get().listClipUrls()),

			/**
			 * Requests a refresh when a countdown ends, until the returned function is called. The server
			 * decides, so a device clock that was set forward ends no attempt.
			 */
			watchDeadlines() {
				let reportedAttempt;
				const timer = setInterval(() => {
					const overdueAttempt = get().attempts.find(isOverdue);
					if (overdueAttempt && overdueAttempt !== reportedAttempt) requestRun("exams");
					reportedAttempt = overdueAttempt;
				}, DEADLINE_CHECK_INTERVAL_MS);
				return () => clearInterval(timer);
			},
		};
	});
}
