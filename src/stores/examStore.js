import { createStore } from "zustand/vanilla";
import { computeRemainingSeconds } from "../domain/assessments";
import { createMutex } from "./mutex";

/**
 * Creates the store of one open attempt.
 *
 * @param {object} options
 * @param {import("../../services/api/schema").ExamAttempt} options.attempt As just received.
 */
export function createExamStore({ attempt, api, examAnswers, clock }) {
	const { id: attemptId } = attempt;
	const runRequest = createMutex();

	return createStore((set, get) => {
		function requestAttempt(sendRequest) {
			return runRequest(async () => {
				// Taken first, since the app can be suspended while the response is on its way.
				const reading = clock.takeReading();
				const serverAttempt = await sendRequest();
				set({
					result: serverAttempt.submittedAt ? serverAttempt : null,
					anchor: { ...reading, remainingSeconds: serverAttempt.remainingSeconds },
				});
			});
		}

		return {
			questions: attempt.questions,
			answers: attempt.answers,
			anchor: { ...clock.takeReading(), remainingSeconds: attempt.remainingSeconds },
			/** The closed attempt. */
			result: null,

			async chooseOption(questionIndex, optionIndex) {
				const answers = [...get().answers];
				answers[questionIndex] = optionIndex;
				set({ answers });
				await examAnswers.getState().enqueue({ attemptId, questionIndex, optionIndex });
			},

			/** Reads the server's remaining time. Past the deadline, that gives the result. */
			refresh: () => requestAttempt(() => api.assessments.getAttempt(attemptId)),

			submit: () => requestAttempt(() => api.assessments.submitAttempt(attemptId, get().answers)),

			/** The server decides: a device clock that was set forward ends no attempt. */
			async submitIfExpired() {
				await get().refresh();
				const { result, anchor } = get();
				if (!result && computeRemainingSeconds(anchor, clock.takeReading()) === 0)
					await get().submit();
			},
		};
	});
}
