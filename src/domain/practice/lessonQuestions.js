import { getLessonId, getStudyLang } from "../contentIds";
import { compareTimestamps } from "../dates";
import { listExercises } from "../lessonItems";
import { ROUND_SIZE } from "../practiceQueue";
import { listMistakeItemIds } from "../progressState";
import { shuffleValues } from "../shuffle";

/** @import { Item, Lesson } from "../../../services/api/schema" */
/** @import { Progress } from "../progressState" */

/**
 * @typedef {object} LessonRoundOptions
 * @property {{readLesson: (id: string) => Promise<Lesson | null>, openLesson: (id: string) => Promise<Lesson>}} lessonSource
 * @property {string} [lessonId] Limits the round to this lesson.
 * @property {() => number} random
 */

const GRAMMAR_FORMATS = ["fill_in", "word_order"];

/**
 * Returns the ids of the finished lessons of `studyLang`, the latest first.
 *
 * @param {Progress["lessons"]} lessonProgress
 * @param {string} studyLang
 */
export function listFinishedLessonIds(lessonProgress, studyLang) {
	return [...lessonProgress.values()]
		.filter(({ lessonId, status }) => status === "done" && getStudyLang(lessonId) === studyLang)
		.sort((first, second) => compareTimestamps(second.completedAt, first.completedAt))
		.map(({ lessonId }) => lessonId);
}

/**
 * Resolves to up to ten exercises that the learner missed and has not put right.
 *
 * @param {Progress} progress
 * @param {LessonRoundOptions} options
 */
export function loadMistakeRound({ lessons, user }, options) {
	const itemIds = listMistakeItemIds(lessons, user.studyLang);
	const lessonIds = [...new Set(itemIds.map(getLessonId))];
	return loadExercises(lessonIds, ({ id }) => itemIds.includes(id), options);
}

/**
 * Resolves to up to ten gaps and word orders of finished lessons.
 *
 * @param {Progress} progress
 * @param {LessonRoundOptions} options
 */
export function loadGrammarRound({ lessons, user }, options) {
	const isGrammarExercise = ({ exercise }) => GRAMMAR_FORMATS.includes(exercise.format);
	return loadExercises(listFinishedLessonIds(lessons, user.studyLang), isGrammarExercise, options);
}

/**
 * Uses the lessons on the phone. Only if they have no match, as on a new phone, it fetches one.
 *
 * @returns {Promise<Item[]>}
 */
async function loadExercises(lessonIds, isMatch, { lessonSource, lessonId, random }) {
	const exercises = [];
	let missingLessonId;
	for (const id of lessonId ? [lessonId] : shuffleValues(lessonIds, random)) {
		const lesson = await lessonSource.readLesson(id);
		if (lesson) exercises.push(...listExercises(lesson).filter(isMatch));
		else missingLessonId = id;
		if (exercises.length >= ROUND_SIZE) break;
	}
	if (exercises.length === 0 && missingLessonId) {
		exercises.push(
			...listExercises(await lessonSource.openLesson(missingLessonId)).filter(isMatch),
		);
	}
	return shuffleValues(exercises, random).slice(0, ROUND_SIZE);
}
