import { listEntryIds } from "../../src/domain/phraseEntries";
import { useAppStore } from "../app/useAppContext";
import { useAction } from "../ui/useAction";

/** @import { PhraseEntry } from "../../src/domain/phraseEntries" */

/**
 * Reports whether `entry`, or a duplicate that was merged into it, is a favourite.
 *
 * @param {PhraseEntry} entry
 */
export function useIsFavorite(entry) {
	return useAppStore("progress", ({ progress }) =>
		listEntryIds(entry).some((id) => progress.favoriteIds.has(id)),
	);
}

/**
 * Returns the actions that make `entry` a favourite and a review card.
 *
 * @param {PhraseEntry} entry
 */
export function usePhraseActions(entry) {
	const { favoriteIds, cards } = useAppStore("progress", (state) => state.progress);
	const recordEvents = useAppStore("progress", (state) => state.recordEvents);
	const markedIds = listEntryIds(entry).filter((id) => favoriteIds.has(id));
	const isFavorite = markedIds.length > 0;

	const [toggleFavorite] = useAction(() =>
		recordEvents(
			(isFavorite ? markedIds : [entry.id]).map((itemId) => ({
				type: "favorite_changed",
				itemId,
				isFavorite: !isFavorite,
			})),
		),
	);
	const [addCard] = useAction(() => recordEvents([{ type: "card_added", itemId: entry.id }]));

	const hasCard = listEntryIds(entry).some((id) => cards.has(id));
	return { isFavorite, toggleFavorite, hasCard, addCard };
}
