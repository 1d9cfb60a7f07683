import { useEffect, useMemo } from "react";
import { ignoreAppError } from "../../src/domain/appError";
import { getLessonId } from "../../src/domain/contentIds";
import { compareTimestamps } from "../../src/domain/dates";
import { indexEntry, toPhraseEntry } from "../../src/domain/phraseSearch";
import { useAppStore } from "../app/useAppContext";
import { useUser } from "../app/useUser";

/** Returns the searchable entries of the study language: own phrases, then those of lessons. */
export function usePhraseIndex() {
	const { studyLang } = useUser();
	const phrases = useAppStore("progress", (state) => state.progress.phrases);
	const cards = useAppStore("progress", (state) => state.progress.cards);
	const lessonIndex = useAppStore("lessons", (state) => state.index);
	const { entriesByLang, buildIndex } = useAppStore("phrases");
	const lessonEntries = entriesByLang[studyLang];

	useEffect(() => {
		buildIndex(studyLang, lessonIndex).catch(ignoreAppError);
	}, [buildIndex, studyLang, lessonIndex]);

	// Review cards supply the lessons that were finished on another phone.
	const cardEntries = useMemo(
		() =>
			[...cards.values()]
				.filter((card) => card.studyLang === studyLang && card.textTarget)
				.filter((card) => !(getLessonId(card.itemId) in lessonIndex))
				.map((card) => indexEntry({ ...card, id: card.itemId })),
		[cards, studyLang, lessonIndex],
	);

	const entries = useMemo(() => {
		const ownEntries = [...phrases.values()]
			.filter((phrase) => !phrase.isDeleted && phrase.studyLang === studyLang)
			.sort((first, second) => compareTimestamps(second.updatedAt, first.updatedAt))
			.map((phrase) => indexEntry(toPhraseEntry(phrase)));
		return [...ownEntries, ...(lessonEntries ?? []), ...cardEntries];
	}, [phrases, studyLang, lessonEntries, cardEntries]);

	return { entries, isLoading: lessonEntries === undefined };
}
