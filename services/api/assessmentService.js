import { hasField } from "./httpClient";

/** @import { ExamAttempt, Placement, PlacementResult } from "./schema" */

/** Creates the calls for the placement test, level exams and the screening test. */
export function createAssessmentService(sendRequest) {
	async function requestAttempt(method, path, options) {
		const isExpected = hasField("remainingSeconds");
		return (await sendRequest(method, path, { ...options, isExpected })).data;
	}

	return {
		/** @returns {Promise<Placement>} */
		async startPlacement(studyLang) {
			const options = { body: { studyLang }, isExpected: hasField("questions") };
			return (await sendRequest("POST", "/placements", options)).data;
		},

		/** @returns {Promise<PlacementResult>} */
		async submitPlacement(id, answers) {
			const { data } = await sendRequest("POST", "/placements/{id}/submit", {
				params: { path: { id } },
				body: { answers },
				isExpected: hasField("level"),
			});
			return data;
		},

		/** @returns {Promise<ExamAttempt[]>} */
		async listAttempts(studyLang) {
			const options = { params: { query: { studyLang } }, isExpected: hasField("attempts") };
			return (await sendRequest("GET", "/exams", options)).data.attempts;
		},

		/** @returns {Promise<ExamAttempt>} */
		startExam: (studyLang, level) =>
			requestAttempt("POST", "/exams", { body: { studyLang, level } }),

		/** @returns {Promise<ExamAttempt>} */
		startScreening: (studyLang) => requestAttempt("POST", "/screenings", { body: { studyLang } }),

		/** @returns {Promise<ExamAttempt>} */
		getAttempt: (id) => requestAttempt("GET", "/exams/{id}", { params: { path: { id } } }),

		saveAnswer: (id, questionIndex, optionIndex) =>
			sendRequest("PUT", "/exams/{id}/answers/{questionIndex}", {
				params: { path: { id, questionIndex } },
				body: { optionIndex },
			}),

		/** @returns {Promise<ExamAttempt>} */
		submitAttempt: (id, answers) =>
			requestAttempt("POST", "/exams/{id}/submit", { params: { path: { id } }, body: { answers } }),
	};
}
