import { useRef, useState } from "react";
import { advanceRound, describeRound, startRound } from "../../src/domain/roundRun";
import { useAppContext } from "../app/useAppContext";
import { useAction } from "../ui/useAction";
import { useAnswerRecorder } from "./useAnswerRecorder";

/**
 * Steps through `cards`, and records each rating before the next card appears. Forgotten cards
 * repeat at the end without a rating.
 *
 * @param {import("../../src/domain/cardEntries").CardEntry[]} cards
 */
export function useReviewSession(cards) {
	const { services, stores } = useAppContext();
	const recordAnswer = useAnswerRecorder();
	const [state, setState] = useState(() => ({ run: startRound(cards) }));
	const { run, isFlipped = false, lastRating } = state;
	const round = describeRound(run);
	// The last card can be undone and rated again, but a review finishes once.
	const isFinishRecorded = useRef(false);

	async function recordFinish() {
		if (isFinishRecorded.current) return;
		await stores.progress.getState().recordEvent("review_finished", {
			studyLang: round.step.studyLang,
			answeredCount: cards.length,
		});
		isFinishRecorded.current = true;
	}

	async function recordRating(rating) {
		const undoAnswer = await recordAnswer("card_reviewed", { itemId: round.step.itemId, rating });
		if (round.stepNumber === round.stepCount) await recordFinish();
		return { previousRun: run, undoAnswer };
	}

	const [rateCard] = useAction(async (rating) => {
		setState({
			lastRating: round.isRetry ? undefined : await recordRating(rating),
			run: advanceRound(run, rating === "knew"),
		});
		services.haptics.signalAnswer(rating === "knew");
	});

	const [undoRating] = useAction(async () => {
		await lastRating.undoAnswer();
		setState({ run: lastRating.previousRun, isFlipped: true });
	});

	return {
		...round,
		isFlipped,
		flipCard: () => setState({ ...state, isFlipped: true }),
		rateCard,
		undoRating: lastRating && undoRating,
	};
}
