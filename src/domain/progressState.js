import { Map as ImmutableMap, Set as ImmutableSet } from "immutable";

/** @import { LessonProgress, Phrase, ReviewCard, SyncResponse, User } from "../../services/api/schema" */

/**
 * Persistent collections keep the cost of applying one event independent of the history's size.
 *
 * @typedef {object} Progress
 * @property {User} user
 * @property {ImmutableMap<string, LessonProgress>} lessons By lesson id.
 * @property {ImmutableMap<string, ReviewCard>} cards By item id.
 * @property {ImmutableMap<string, Phrase>} phrases By phrase id, deleted ones included.
 * @property {ImmutableSet<string>} studyDates
 * @property {ImmutableSet<string>} favoriteIds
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
		favoriteIds: ImmutableSet(),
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
		// A changed card omits the item text that the device already has.
		cards: progress.cards
			.mergeWith(
				(known, changed) => ("textTarget" in changed ? changed : { ...known, ...changed }),
				changes.reviewCards.map((card) => [card.itemId, card]),
			)
			.deleteAll(changes.phrases.filter(({ isDeleted }) => isDeleted).map(({ id }) => id)),
		phrases: progress.phrases.merge(changes.phrases.map((phrase) => [phrase.id, phrase])),
		studyDates: progress.studyDates.union(changes.studyDates),
		favoriteIds: changes.favorites.reduce(applyFavorite, progress.favoriteIds),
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
		favorites: [...progress.favoriteIds].map((itemId) => ({ itemId, isFavorite: true })),
	};
}

/** Adds `itemId` to `favoriteIds`, or removes it. */
export function applyFavorite(favoriteIds, { itemId, isFavorite }) {
	return isFavorite ? favoriteIds.add(itemId) : favoriteIds.delete(itemId);
}
