import { useIsFocused } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { listCardEntries } from "../../src/domain/cardEntries";
import { addDays } from "../../src/domain/dates";
import { findPartnerLine } from "../../src/domain/flashcards";
import { findNextReviewDate, selectDueCards } from "../../src/domain/reviewQueue";
import { useAppContext, useAppStore } from "../app/useAppContext";
import { useLocale } from "../app/useLocale";
import { useToday } from "../app/useNow";
import { useResource } from "../app/useResource";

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

/** Selects the cards that are due when the review opens. Later ratings do not change them. */
export function useReviewCards() {
	const { progress } = useAppContext().stores;
	const queryCards = useCardQueryRunner();
	return useResource(
		useCallback(async () => {
			const { cards } = progress.getState().progress;
			return queryCards(selectDueCards).map((card) => ({
				...card,
				partnerLine: findPartnerLine(card, cards),
			}));
		}, [progress, queryCards]),
	);
}

/**
 * Returns `query(cards, filter)` for the learner's cards. It follows their changes only while the
 * screen is focused, so an answer in a session does not rerun it for the screen below.
 *
 * @template Result
 * @param {(cards: import("../../src/domain/cardEntries").CardEntry[], filter: import("../../src/domain/reviewQueue").CardFilter) => Result} query
 * @returns {Result}
 */
export function useCardQuery(query) {
	const today = useToday();
	const latestProgress = useAppStore("progress", (state) => state.progress);
	const [progress, setProgress] = useState(latestProgress);
	if (useIsFocused() && progress !== latestProgress) setProgress(latestProgress);

	const { user, cards, phrases } = progress;
	return useMemo(
		() => runQuery(query, { user, cards, phrases }, today),
		[query, user, cards, phrases, today],
	);
}

/** Returns a stable function that runs a query once, on the cards of that moment. */
export function useCardQueryRunner() {
	const { services, stores } = useAppContext();
	const { clock } = services;
	const { progress } = stores;
	return useCallback(
		(query) => runQuery(query, progress.getState().progress, clock.getLocalDate(clock.now())),
		[clock, progress],
	);
}

function runQuery(query, progress, today) {
	const { user } = progress;
	return query(listCardEntries(progress), { studyLang: user.studyLang, today, user });
}
