import { useCallback, useState } from "react";
import { NO_ANSWER } from "../../src/domain/assessments";
import { selectPlacementDraft } from "../../src/stores/placementStore";
import { useAppStore } from "../app/useAppContext";
import { useResource } from "../app/useResource";
import { useUser } from "../app/useUser";
import { useAction } from "../ui/useAction";

/** @import { PlacementDraft } from "../../src/stores/placementStore" */

/** @returns {PlacementDraft | undefined} The unfinished placement test of the study language. */
export function usePlacementDraft() {
	const user = useUser();
	return useAppStore("placement", (state) => selectPlacementDraft(state, user));
}

/** Starts or resumes the placement test. `data` is its draft, with its `studyLang`. */
export function usePlacementTest() {
	const openDraft = useAppStore("placement", (state) => state.openDraft);
	const { studyLang } = useUser();
	return useResource(
		useCallback(async () => ({ ...(await openDraft()), studyLang }), [openDraft, studyLang]),
	);
}

/**
 * Collects the answers of `placement`, forwards only. The last answer submits them.
 *
 * @param {PlacementDraft & {studyLang: string}} placement
 */
export function usePlacementAnswers({ studyLang, questions, answers: initialAnswers }) {
	const { saveAnswers, submitAnswers } = useAppStore("placement");
	const [answers, setAnswers] = useState(initialAnswers);
	const [selectedIndex, setSelectedIndex] = useState(NO_ANSWER);
	const [result, setResult] = useState(null);

	const [recordAnswer, isSaving] = useAction(async (optionIndex) => {
		const nextAnswers = [...answers, optionIndex];
		if (nextAnswers.length === questions.length) {
			return setResult(await submitAnswers(studyLang, nextAnswers));
		}
		await saveAnswers(studyLang, nextAnswers);
		setAnswers(nextAnswers);
		setSelectedIndex(NO_ANSWER);
	});

	return {
		questionIndex: answers.length,
		selectedIndex,
		setSelectedIndex,
		recordAnswer,
		isSaving,
		result,
	};
}
