import { useDeferredValue, useEffect, useMemo, useState } from "react";
import { isShiftPhrase, mergeDuplicates } from "../../src/domain/phraseEntries";
import { prepareSearch, searchEntries } from "../../src/domain/phraseSearch";
import { useAppStore } from "../app/useAppContext";
import { useLocale } from "../app/useLocale";

// The screen is drawn first, and the search index is ready before the learner has begun to type.
const INDEXING_DELAY_MS = 200;

/**
 * Returns the search state of Phrases and what it lists. A query searches all of `entries`,
 * whichever filter is chosen.
 *
 * @param {import("../../src/domain/phraseSearch").IndexedEntry[]} [entries]
 */
export function usePhrases(entries) {
	const { language } = useLocale();
	const favoriteIds = useAppStore("progress", (state) => state.progress.favoriteIds);
	const [query, setQuery] = useState("");
	const [filter, setFilter] = useState("shift");
	const deferredQuery = useDeferredValue(query);
	const view = deferredQuery.trim() === "" ? filter : "search";

	useEffect(() => {
		if (!entries) return;
		const timer = setTimeout(() => prepareSearch(entries, language), INDEXING_DELAY_MS);
		return () => clearTimeout(timer);
	}, [entries, language]);

	const results = useMemo(() => {
		if (!entries || view === "shift") return [];
		if (view === "search") return searchEntries(entries, deferredQuery, language);
		const predicates = {
			lessons: (entry) => !entry.isOwn && !isShiftPhrase(entry),
			favorites: ({ id }) => favoriteIds.has(id),
			own: ({ isOwn }) => isOwn,
		};
		return mergeDuplicates(entries.filter(predicates[view]));
	}, [entries, view, deferredQuery, language, favoriteIds]);

	return { query, setQuery, filter, setFilter, view, results };
}
