/** @import { CardEntry } from "../cardEntries" */

export const ARTICLES = ["der", "die", "das"];

// Nouns that take more than one article with the same meaning, also at the end of a compound.
const VARIABLE_GENDER_NOUN =
	/(azubi|bonbon|cola|curry|dotter|e-mail|event|filter|flakon|gelee|gischt|gulasch|gummi|joghurt|keks|ketchup|laptop|liter|meter|pier|radler|safe|sakko|schlamassel|schorle|sellerie|service|teil|versäumnis|virus|vorgesetzte|angestellte|kundige)$/i;

/**
 * Splits a German noun that is taught with its article, such as "die Gabel".
 *
 * @param {CardEntry} card
 * @returns {{article: string, noun: string} | null}
 */
export function parseNoun({ studyLang, textTarget }) {
	const match = studyLang === "de" && /^(der|die|das) (\p{Lu}[\p{L}-]*)$/u.exec(textTarget);
	return match ? { article: match[1], noun: match[2] } : null;
}

/**
 * Reports whether the taught article of a noun is its only right one. "Die" without a plural may
 * itself be a plural, whose singular looks the same: die Essstäbchen, das Essstäbchen.
 *
 * @param {CardEntry} card
 */
export function hasSingleArticle(card) {
	const parsed = parseNoun(card);
	if (!parsed || card.isOwn || VARIABLE_GENDER_NOUN.test(parsed.noun)) return false;
	return parsed.article !== "die" || Boolean(card.plural);
}
