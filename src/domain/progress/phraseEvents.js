import { applyFavorite } from "../progressState";
import { addCards } from "./cardEvents";

/** @import { EventReducer } from "../progressReducer" */
/** @import { Progress } from "../progressState" */

/** The server's limit of own phrases for one learner. */
export const MAX_PHRASE_COUNT = 5000;

/** @type {EventReducer} */
export function applyPhraseSaved({ phrases, cards }, event) {
	const { phraseId: id, studyLang, textTarget, explanation, occurredAt: updatedAt } = event;
	return {
		phrases: phrases.set(id, {
			id,
			studyLang,
			textTarget,
			explanation,
			isDeleted: false,
			updatedAt,
		}),
		cards: cards.has(id)
			? cards.update(id, (card) => ({ ...card, studyLang }))
			: addCards(cards, [id], event),
	};
}

/** @type {EventReducer} */
export function applyPhraseDeleted({ phrases, cards }, { phraseId: id, occurredAt }) {
	return {
		phrases: phrases.set(id, { id, isDeleted: true, updatedAt: occurredAt }),
		cards: cards.delete(id),
	};
}

/** @type {EventReducer} */
export function applyFavoriteChanged({ favoriteIds }, event) {
	return { favoriteIds: applyFavorite(favoriteIds, event) };
}

/**
 * Reports whether the change from `previous` to `next` progress adds phrases beyond the limit.
 *
 * @param {Progress} previous
 * @param {Progress} next
 */
export function exceedsPhraseLimit(previous, next) {
	if (next.phrases === previous.phrases) return false;
	const countPhrases = ({ phrases }) => phrases.count(({ isDeleted }) => !isDeleted);
	return countPhrases(next) > Math.max(countPhrases(previous), MAX_PHRASE_COUNT);
}
