import { useCallback, useState } from "react";
import { NO_ANSWER } from "../../src/domain/assessments";
import { useAction } from "../ui/useAction";
import { useAppContext } from "../app/useAppContext";
import { useResource } from "../app/useResource";
import { useUser } from "../app/useUser";

/** Starts or resumes the placement test, with the answers that were given before a restart. */
export function usePlacementTest() {
	const { api, placementDrafts } = useAppContext().learner;
	const { studyLang } = useUser();

	return useResource(
		useCallback(async () => {
			const placement = await api.assessments.startPlacement(studyLang);
			return { ...placement, answers: (await placementDrafts.read(placement.id)) ?? [] };
		}, [api, placementDrafts, studyLang]),
	);
}

/** Collects the answers of `placement`, forwards only. The last answer submits them. */
export function usePlacementAnswers(placement) {
	const { api, placementDrafts, stores } = useAppContext().learner;
	const [answers, setAnswers] = useState(placement.answers);
	const [selectedIndex, setSelectedIndex] = useState(NO_ANSWER);
	const [result, setResult] = useState(null);

	async function submitAnswers(allAnswers) {
		const placementResult = await api.assessments.submitPlacement(placement.id, allAnswers);
		await placementDrafts.remove(placement.id);
		// The new level arrives with the User.
		stores.progress.getState().requestSync();
		setResult(placementResult);
	}

	const [saveAnswer, isSaving] = useAction(async (optionIndex) => {
		const nextAnswers = [...answers, optionIndex];
		if (nextAnswers.length === placement.questions.length) return submitAnswers(nextAnswers);
		await placementDrafts.write(placement.id, nextAnswers);
		setAnswers(nextAnswers);
		setSelectedIndex(NO_ANSWER);
	});

	return {
		questionIndex: answers.length,
		selectedIndex,
		setSelectedIndex,
		saveAnswer,
		isSaving,
		result,
	};
}
