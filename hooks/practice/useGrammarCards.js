import { useCallback, useDeferredValue, useMemo, useState } from "react";
import { findGrammarItem } from "../../src/domain/lessonItems";
import { listFinishedLessonIds } from "../../src/domain/practice/lessonQuestions";
import { createGrammarSearch } from "../../src/domain/practice/grammarSearch";
import { useAppStore } from "../app/useAppContext";
import { useLocale } from "../app/useLocale";
import { useResource } from "../app/useResource";
import { useStudyLang } from "../app/useStudyLang";
import { useCourses } from "../courses/useCourses";

/** Returns the catalog's summaries of the finished lessons, the latest first. Each has a grammar card. */
export function useFinishedLessons() {
	const studyLang = useStudyLang();
	const { courses, lessonProgress } = useCourses();
	return useMemo(() => {
		const lessons = (courses ?? []).flatMap((course) => course.lessons);
		const lessonsById = new Map(lessons.map((lesson) => [lesson.id, lesson]));
		return listFinishedLessonIds(lessonProgress, studyLang)
			.map((lessonId) => lessonsById.get(lessonId))
			.filter(Boolean);
	}, [courses, lessonProgress, studyLang]);
}

/** Loads the studied grammar cards from the phone, and searches them. */
export function useGrammarCards() {
	const { language } = useLocale();
	const summaries = useFinishedLessons();
	const readLesson = useAppStore("lessons", (state) => state.readLesson);
	const lessonIndex = useAppStore("lessons", (state) => state.index);
	const [query, setQuery] = useState("");
	const deferredQuery = useDeferredValue(query);

	const search = useResource(
		useCallback(async () => {
			const cards = [];
			for (const summary of summaries) {
				const lesson = summary.id in lessonIndex ? await readLesson(summary.id) : null;
				cards.push({ lesson: summary, item: lesson && findGrammarItem(lesson) });
			}
			return createGrammarSearch(cards, language);
		}, [summaries, lessonIndex, readLesson, language]),
	);
	const searchCards = search.data;
	const results = useMemo(() => searchCards?.(deferredQuery) ?? [], [searchCards, deferredQuery]);
	return { search, hasCards: summaries.length > 0, query, setQuery, results };
}
