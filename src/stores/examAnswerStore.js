import { createStore } from "zustand/vanilla";
import { createMutex } from "./mutex";

const QUEUE_KEY = "examAnswers";
// The attempt takes no more answers, so a retry is pointless.
const FINAL_ERROR_CODES = ["exam_closed", "not_found"];

/** Loads the queue of exam answers that the server lacks. Background sync sends it, on any screen. */
export async function openExamAnswerStore({ storage, api, requestSend }) {
	const storedQueue = await storage.readValue(QUEUE_KEY);
	// Keeps an earlier choice from overtaking a later one on the way to the server.
	const runSender = createMutex();

	return createStore((set, get) => {
		async function writeQueue(queue) {
			set({ queue });
			await storage.writeValue(QUEUE_KEY, queue);
		}

		async function sendAnswer({ attemptId, questionIndex, optionIndex }) {
			try {
				await api.assessments.saveAnswer(attemptId, questionIndex, optionIndex);
			} catch (error) {
				if (!FINAL_ERROR_CODES.includes(error.code)) throw error;
			}
		}

		/** Sends the last choice for each question: one to try the connection, then the rest in parallel. */
		async function sendBatch(batch) {
			const answersByQuestion = new Map(
				batch.map((answer) => [`${answer.attemptId}/${answer.questionIndex}`, answer]),
			);
			const [first, ...others] = answersByQuestion.values();
			await sendAnswer(first);
			// Waits for every request, so that none can overtake the next batch.
			const results = await Promise.allSettled(others.map(sendAnswer));
			const failure = results.find(({ status }) => status === "rejected");
			if (failure) throw failure.reason;
			await writeQueue(get().queue.slice(batch.length));
		}

		return {
			/** @type {{attemptId: string, questionIndex: number, optionIndex: number}[]} Oldest first. */
			queue: storedQueue ?? [],

			async enqueue(answer) {
				try {
					await writeQueue([...get().queue, answer]);
				} finally {
					// The answer is sent even when the device cannot store it.
					requestSend();
				}
			},

			sendAnswers: () =>
				runSender(async () => {
					while (get().queue.length > 0) await sendBatch(get().queue);
				}),
		};
	});
}
