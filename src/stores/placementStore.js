import { createStore } from "zustand/vanilla";

/** @import { StoreDependencies } from "./dependencies" */

const DRAFTS_KEY = "placementDrafts";
// After one of these the draft can never be submitted.
const FINAL_ERROR_CODES = ["retry_not_available", "test_unavailable", "not_found"];

const getVersion1AnswersKey = (placementId) => `placement:${placementId}`;

/**
 * An unfinished placement test. `id` and `questions` are absent until the server has sent them.
 * `previousRetryAt` is the user's `placementRetryAt` at the start, which any submission changes.
 *
 * @typedef {Partial<import("../../services/api/schema").Placement> & {answers: number[], previousRetryAt?: string}} PlacementDraft
 */

/**
 * Returns the draft of the user's study language, unless any phone has submitted its test.
 *
 * @param {{drafts: Record<string, PlacementDraft>}} state
 * @param {import("../../services/api/schema").User} user
 * @returns {PlacementDraft | undefined}
 */
export function selectPlacementDraft({ drafts }, { studyLang, placementRetryAt }) {
	const draft = drafts[studyLang];
	return draft?.previousRetryAt === placementRetryAt[studyLang] ? draft : undefined;
}

/**
 * Loads the store of unfinished placement tests, whose answers the server receives only at the end.
 *
 * @param {Pick<StoreDependencies, "storage" | "api" | "progress">} dependencies
 */
export async function openPlacementStore({ storage, api, progress }) {
	const storedDrafts = await storage.readValue(DRAFTS_KEY);

	return createStore((set, get) => {
		async function saveDraft(studyLang, draft) {
			const drafts = { ...get().drafts, [studyLang]: draft };
			await storage.writeValue(DRAFTS_KEY, drafts);
			set({ drafts });
			return draft;
		}

		async function sendRequest(studyLang, request) {
			try {
				return await request();
			} catch (error) {
				if (FINAL_ERROR_CODES.includes(error.code)) await get().discardDraft(studyLang);
				throw error;
			}
		}

		return {
			/** @type {Record<string, PlacementDraft>} By study language. */
			drafts: storedDrafts ?? {},

			/** Resolves to the draft of the current study language, from the device if it has the questions. */
			async openDraft() {
				const { user } = progress.getState().progress;
				const known = selectPlacementDraft(get(), user);
				if (known?.questions) return known;

				const { studyLang } = user;
				const previousRetryAt = user.placementRetryAt[studyLang];
				// Saved first, so that Home offers the test if the request fails.
				await saveDraft(studyLang, { answers: [], previousRetryAt });
				const placement = await sendRequest(studyLang, () =>
					api.assessments.startPlacement(studyLang),
				);
				const answers = (await storage.readValue(getVersion1AnswersKey(placement.id))) ?? [];
				return saveDraft(studyLang, { ...placement, answers, previousRetryAt });
			},

			saveAnswers: (studyLang, answers) =>
				saveDraft(studyLang, { ...get().drafts[studyLang], answers }),

			/** @returns {Promise<import("../../services/api/schema").PlacementResult>} */
			async submitAnswers(studyLang, answers) {
				const { id } = get().drafts[studyLang];
				const result = await sendRequest(studyLang, () =>
					api.assessments.submitPlacement(id, answers),
				);
				const { level, retryAt: placementRetryAt } = result;
				await progress.getState().receiveLevel({ studyLang, level, placementRetryAt });
				await get().discardDraft(studyLang);
				return result;
			},

			discardDraft: (studyLang) => saveDraft(studyLang, undefined),
		};
	});
}
