import { useCallback } from "react";
import { getLessonId } from "../../src/domain/contentIds";
import { toPhraseEntry } from "../../src/domain/phraseSearch";
import { selectDueCards } from "../../src/domain/reviewQueue";
import { useAppContext } from "../app/useAppContext";
import { useResource } from "../app/useResource";

/** Loads, from the device, the text of the cards that are due when the review opens. */
export function useReviewEntries() {
	const { services, stores } = useAppContext();
	const { progress, lessons } = stores;

	return useResource(
		useCallback(async () => {
			const { user, cards, phrases } = progress.getState().progress;
			const today = services.clock.getLocalDate(services.clock.now());
			const dueCards = selectDueCards([...cards.values()], {
				studyLang: user.studyLang,
				today,
				user,
			});

			async function readEntry(card) {
				if (card.textTarget) return { ...card, id: card.itemId };
				if (phrases.has(card.itemId)) return toPhraseEntry(phrases.get(card.itemId));
				// The card comes from a lesson that has not been synced yet.
				const lesson = await lessons.getState().readLesson(getLessonId(card.itemId));
				return lesson?.items.find(({ id }) => id === card.itemId);
			}
			return (await Promise.all(dueCards.map(readEntry))).filter(Boolean);
		}, [services, progress, lessons]),
	);
}
