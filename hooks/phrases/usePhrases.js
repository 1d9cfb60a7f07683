import { useDeferredValue, useMemo, useState } from "react";
import { searchEntries } from "../../src/domain/phraseSearch";
import { useAppStore } from "../app/useAppContext";
import { usePhraseIndex } from "./usePhraseIndex";
import { useToast } from "../ui/useToast";

/** Returns the phrasebook's search state, results and favourites. */
export function usePhrases() {
	const { showError } = useToast();
	const favoriteIds = useAppStore("progress", (state) => state.progress.favoriteIds);
	const recordEvent = useAppStore("progress", (state) => state.recordEvent);
	const [query, setQuery] = useState("");
	const [filter, setFilter] = useState("all");
	const deferredQuery = useDeferredValue(query);
	const { entries, isLoading } = usePhraseIndex();

	const results = useMemo(() => {
		const matches = searchEntries(entries, deferredQuery);
		if (filter === "favorites") return matches.filter(({ id }) => favoriteIds.has(id));
		return filter === "own" ? matches.filter(({ isOwn }) => isOwn) : matches;
	}, [entries, deferredQuery, filter, favoriteIds]);

	function toggleFavorite(itemId) {
		const isFavorite = !favoriteIds.has(itemId);
		recordEvent("favorite_changed", { itemId, isFavorite }).catch(showError);
	}

	return { query, setQuery, filter, setFilter, results, isLoading, favoriteIds, toggleFavorite };
}
