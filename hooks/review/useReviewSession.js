import { useState } from "react";
import { useAction } from "../ui/useAction";
import { useAppContext, useAppStore } from "../app/useAppContext";
import { useSyncOnLeave } from "../app/useSyncOnLeave";
import { useUser } from "../app/useUser";

/** Steps through `entries`, and records each rating before the next card appears. */
export function useReviewSession(entries) {
	const { haptics } = useAppContext().services;
	const { studyLang } = useUser();
	const recordEvent = useAppStore("progress", (state) => state.recordEvent);
	const [ratings, setRatings] = useState([]);
	const [isFlipped, setIsFlipped] = useState(false);
	const entry = entries[ratings.length];
	useSyncOnLeave();

	const [rateCard] = useAction(async (rating) => {
		await recordEvent("card_reviewed", { itemId: entry.id, rating });
		if (entry === entries.at(-1)) {
			await recordEvent("review_finished", { studyLang, answeredCount: entries.length });
		}
		haptics.signalAnswer(rating === "knew");
		setRatings([...ratings, rating]);
		setIsFlipped(false);
	});

	return {
		entry,
		answeredCount: ratings.length,
		knewCount: ratings.filter((rating) => rating === "knew").length,
		isFlipped,
		flipCard: () => setIsFlipped(true),
		rateCard,
	};
}
