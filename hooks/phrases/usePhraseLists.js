import { useEffect, useState } from "react";
import { useAppStore } from "../app/useAppContext";
import { useStudyLang } from "../app/useStudyLang";

/**
 * Returns the situations of `phrasebookIds` and every entry of the study language. Each is
 * undefined while it loads.
 *
 * @param {string[]} phrasebookIds A memoized list.
 * @returns {{situations?: import("../../src/domain/shiftPhrases").Situation[], entries?: import("../../src/domain/phraseSearch").IndexedEntry[], error: Error | null, reload: () => void}}
 */
export function usePhraseLists(phrasebookIds) {
	const studyLang = useStudyLang();
	const phrases = useAppStore("progress", (state) => state.progress.phrases);
	const cards = useAppStore("progress", (state) => state.progress.cards);
	const favoriteItems = useAppStore("progress", (state) => state.progress.favoriteItems);
	const lessonIndex = useAppStore("lessons", (state) => state.index);
	const { listsByLang, refresh } = useAppStore("phrases");
	const [error, setError] = useState(null);

	useEffect(() => {
		if (error) return;
		refresh({ studyLang, phrasebookIds, lessonIndex, phrases, cards, favoriteItems }).catch(
			setError,
		);
	}, [error, refresh, studyLang, phrasebookIds, lessonIndex, phrases, cards, favoriteItems]);

	return { ...listsByLang[studyLang], error, reload: () => setError(null) };
}
