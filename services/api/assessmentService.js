import { hasField } from "./httpClient";

/** @import { ExamAttempt, ExamUpdate, Placement, PlacementResult } from "./schema" */
/** @import { SendRequest } from "./httpClient" */

/**
 * Creates the calls for the placement test, exams and the screening test.
 *
 * @param {SendRequest} sendRequest
 */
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
		async listAttempts() {
			return (await sendRequest("GET", "/exams", { isExpected: hasField("attempts") })).data
				.attempts;
		},

		/**
		 * @param {import("../../src/domain/assessments").BankKey} bankKey
		 * @param {number} utcOffsetMinutes
		 * @returns {Promise<ExamAttempt>}
		 */
		startAttempt: ({ kind, ...subject }, utcOffsetMinutes) =>
			kind === "screening"
				? requestAttempt("POST", "/screenings", { body: subject })
				: requestAttempt("POST", "/exams", { body: { ...subject, utcOffsetMinutes } }),

		/** @returns {Promise<ExamAttempt>} */
		getAttempt: (id) => requestAttempt("GET", "/exams/{id}", { params: { path: { id } } }),

		/**
		 * @param {string} id
		 * @param {ExamUpdate} body
		 * @returns {Promise<ExamAttempt>}
		 */
		updateAttempt: (id, body) =>
			requestAttempt("PATCH", "/exams/{id}", { params: { path: { id } }, body }),
	};
}
