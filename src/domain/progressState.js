import { Map as ImmutableMap, Set as ImmutableSet } from "immutable";
import { getStudyLang } from "./contentIds";
import { pickContent } from "./progress/cardContent";

/** @import { Favorite, InterviewAnswer, ItemContent, LessonProgress, Phrase, ReviewCard, SyncResponse, User } from "../../services/api/schema" */

/**
 * Persistent collections keep the cost of applying one event independent of the history's size.
 *
 * @typedef {object} Progress
 * @property {User} user
 * @property {ImmutableMap<string, LessonProgress>} lessons By lesson id.
 * @property {ImmutableMap<string, ReviewCard>} cards By item id.
 * @property {ImmutableMap<string, Phrase>} phrases By phrase id, deleted ones included.
 * @property {ImmutableSet<string>} studyDates
 * @property {ImmutableMap<string, string>} studyTimes A local timestamp for each study date that has one.
 * @property {ImmutableSet<string>} favoriteIds
 * @property {ImmutableMap<string, ItemContent>} favoriteItems The content of synced favourites, by item id.
 * @property {ImmutableMap<string, InterviewAnswer>} interviewAnswers By the lesson id of the question.
 */

/**
 * @param {User} user
 * @returns {Progress}
 */
export function createProgress(user) {
	return {
		user,
		lessons: ImmutableMap(),
		cards: ImmutableMap(),
		phrases: ImmutableMap(),
		studyDates: ImmutableSet(),
		studyTimes: ImmutableMap(),
		favoriteIds: ImmutableSet(),
		favoriteItems: ImmutableMap(),
		interviewAnswers: ImmutableMap(),
	};
}

/**
 * Merges the server's changes into `progress`.
 *
 * @param {Progress} progress
 * @param {SyncResponse} changes
 * @returns {Progress}
 */
export function mergeChanges(progress, changes) {
	return {
		user: changes.user,
		lessons: progress.lessons.merge(changes.lessonProgress.map((row) => [row.lessonId, row])),
		// A changed card omits the content that the device already has.
		cards: progress.cards
			.mergeWith(
				(known, changed) =>
					"textTarget" in changed ? changed : { ...pickContent(known), ...changed },
				changes.reviewCards.map((card) => [card.itemId, card]),
			)
			.deleteAll(changes.phrases.filter(({ isDeleted }) => isDeleted).map(({ id }) => id)),
		phrases: progress.phrases.merge(changes.phrases.map((phrase) => [phrase.id, phrase])),
		studyDates: progress.studyDates.union(changes.studyDates),
		studyTimes: progress.studyTimes.merge(changes.studyTimes),
		favoriteIds: changes.favorites.reduce(applyFavorite, progress.favoriteIds),
		favoriteItems: changes.favorites.reduce(
			(items, { itemId, item }) => (item ? items.set(itemId, item) : items.delete(itemId)),
			progress.favoriteItems,
		),
		// A snapshot or a server of version 1.0 has no such list.
		interviewAnswers: progress.interviewAnswers.merge(
			changes.interviewAnswers?.map((answer) => [answer.lessonId, answer]),
		),
	};
}

/**
 * Returns `progress` as plain lists that `mergeChanges` reads back.
 *
 * @param {Progress} progress
 */
export function serializeProgress(progress) {
	return {
		user: progress.user,
		lessonProgress: [...progress.lessons.values()],
		reviewCards: [...progress.cards.values()],
		phrases: [...progress.phrases.values()],
		studyDates: [...progress.studyDates],
		studyTimes: progress.studyTimes.toObject(),
		favorites: [...progress.favoriteIds].map((itemId) => ({
			itemId,
			isFavorite: true,
			item: progress.favoriteItems.get(itemId),
		})),
		interviewAnswers: [...progress.interviewAnswers.values()],
	};
}

/**
 * Adds `itemId` to `favoriteIds`, or removes it.
 *
 * @param {Progress["favoriteIds"]} favoriteIds
 * @param {Favorite} favorite
 */
export function applyFavorite(favoriteIds, { itemId, isFavorite }) {
	return isFavorite ? favoriteIds.add(itemId) : favoriteIds.delete(itemId);
}

/**
 * Returns the ids of the exercises in `studyLang` that the learner missed and has not yet answered
 * correctly.
 *
 * @param {Progress["lessons"]} lessons
 * @param {string} studyLang
 */
export function listMistakeItemIds(lessons, studyLang) {
	return [...lessons.values()]
		.filter(({ lessonId }) => getStudyLang(lessonId) === studyLang)
		.flatMap(({ mistakeItemIds = [] }) => mistakeItemIds);
}
