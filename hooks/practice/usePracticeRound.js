import { useCallback } from "react";
import { listDictationSentences } from "../../constants/dictation";
import { buildCardRound } from "../../src/domain/practice/cardQuestions";
import { buildDictationRound } from "../../src/domain/practice/dictation";
import { loadGrammarRound, loadMistakeRound } from "../../src/domain/practice/lessonQuestions";
import { useAppContext } from "../app/useAppContext";
import { useResource } from "../app/useResource";
import { useCardQueryRunner } from "../review/useDueCards";
import { useHasSound } from "../review/useHasSound";

/**
 * Builds the questions of a round when it opens.
 *
 * @param {object} params
 * @param {"strengthen" | "vocabulary" | "reading" | "listening" | "grammar" | "mistakes" | "numbers"} params.kind
 * @param {string} [params.lessonId] Limits `mistakes` and `grammar` to one lesson.
 * @param {string} [params.topic] Limits `numbers` to one topic.
 */
export function usePracticeRound({ kind, lessonId, topic }) {
	const { progress: progressStore, lessons: lessonStore } = useAppContext().stores;
	const queryCards = useCardQueryRunner();
	const hasSound = useHasSound();

	return useResource(
		useCallback(async () => {
			const { random } = Math;
			const { progress } = progressStore.getState();
			const { studyLang, explainLang } = progress.user;
			const lessonOptions = { lessonSource: lessonStore.getState(), lessonId, random };

			switch (kind) {
				case "mistakes":
					return loadMistakeRound(progress, lessonOptions);
				case "grammar":
					return loadGrammarRound(progress, lessonOptions);
				case "numbers":
					return buildDictationRound(listDictationSentences(studyLang), { topic, random });
				default:
					return queryCards((cards, filter) =>
						buildCardRound(cards, filter, { kind, explainLang, hasSound, random }),
					);
			}
		}, [kind, lessonId, topic, progressStore, lessonStore, queryCards, hasSound]),
	);
}
