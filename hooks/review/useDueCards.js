import { useMemo } from "react";
import { addDays } from "../../src/domain/dates";
import { findNextReviewDate, selectDueCards } from "../../src/domain/reviewQueue";
import { useAppStore } from "../app/useAppContext";
import { useLocale } from "../app/useLocale";
import { useToday } from "../app/useNow";
import { useUser } from "../app/useUser";

/** Returns the number of review cards left today. */
export function useDueCardCount() {
	return useCardQuery(selectDueCards).length;
}

/** Returns the sentence that says when the next cards come. */
export function useNextReviewText() {
	const { t, formatDate } = useLocale();
	const tomorrow = addDays(useToday(), 1);
	const nextDate = useCardQuery(findNextReviewDate);
	if (!nextDate) return t("review.noCards");
	return nextDate === tomorrow
		? t("review.nextTomorrow")
		: t("review.nextOn", { date: formatDate(nextDate) });
}

function useCardQuery(runQuery) {
	const user = useUser();
	const today = useToday();
	const cards = useAppStore("progress", (state) => state.progress.cards);
	return useMemo(
		() => runQuery([...cards.values()], { studyLang: user.studyLang, today, user }),
		[runQuery, cards, user, today],
	);
}
