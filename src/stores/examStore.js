import { createStore } from "zustand/vanilla";
import { createMutex } from "./mutex";

/**
 * Loads the store of one open attempt. An answer goes to the device first and then to the server,
 * so a dropped link or a restart loses none.
 *
 * @param {{attempt: import("../../services/api/schema").ExamAttempt, api: object, answerDrafts: object, clock: object}} options
 */
export async function openExamStore({ attempt, api, answerDrafts, clock }) {
	const { id } = attempt;
	const createAnchor = ({ remainingSeconds }) => ({ remainingSeconds, ...clock.takeReading() });
	const anchor = createAnchor(attempt);
	const storedAnswers = (await answerDrafts.read(id)) ?? {};
	// Keeps an earlier choice from overtaking a later one on the way to the server.
	const runRequest = createMutex();

	return createStore((set, get) => {
		async function writeUnsentAnswers(unsentAnswers) {
			set({ unsentAnswers });
			await answerDrafts.write(id, unsentAnswers);
		}

		async function adoptAttempt(serverAttempt) {
			const result = serverAttempt.submittedAt ? serverAttempt : null;
			set({ result, anchor: createAnchor(serverAttempt) });
			if (result) await answerDrafts.remove(id);
		}

		async function sendUnsentAnswers() {
			for (const [questionIndex, optionIndex] of Object.entries(get().unsentAnswers)) {
				await api.assessments.saveAnswer(id, Number(questionIndex), optionIndex);
				const { [questionIndex]: latestOptionIndex, ...otherAnswers } = get().unsentAnswers;
				if (latestOptionIndex === optionIndex) await writeUnsentAnswers(otherAnswers);
			}
		}

		return {
			questions: attempt.questions,
			answers: attempt.answers.map((optionIndex, index) => storedAnswers[index] ?? optionIndex),
			/** @type {Record<number, number>} The option index by question index. */
			unsentAnswers: storedAnswers,
			anchor,
			/** The closed attempt. */
			result: null,

			async chooseOption(questionIndex, optionIndex) {
				const answers = [...get().answers];
				answers[questionIndex] = optionIndex;
				set({ answers });
				await writeUnsentAnswers({ ...get().unsentAnswers, [questionIndex]: optionIndex });
			},

			async sendAnswers() {
				try {
					await runRequest(sendUnsentAnswers);
				} catch (error) {
					if (error.code !== "exam_closed") throw error;
					await get().refresh();
				}
			},

			/** Reads the server's remaining time. Past the deadline, that gives the result. */
			refresh: () => runRequest(async () => adoptAttempt(await api.assessments.getAttempt(id))),

			/** The server decides: a device clock that was set forward ends no attempt. */
			async submitIfExpired() {
				await get().refresh();
				if (!get().result && get().anchor.remainingSeconds === 0) await get().submit();
			},

			submit: () =>
				runRequest(async () =>
					adoptAttempt(await api.assessments.submitAttempt(id, get().answers)),
				),
		};
	});
}
