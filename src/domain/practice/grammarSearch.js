import { indexEntry, searchEntries } from "../phraseSearch";

/** @import { Item, LessonSummary } from "../../../services/api/schema" */
/** @typedef {{lesson: LessonSummary, item?: Item}} StudiedGrammar `item` is absent while the lesson is not on the phone. */

/**
 * Indexes `cards`, and returns the function that searches them. Matches in a title come before
 * matches in an explanation or an example.
 *
 * @param {StudiedGrammar[]} cards
 * @param {"tr" | "en"} explainLang
 * @returns {(query: string) => StudiedGrammar[]}
 */
export function createGrammarSearch(cards, explainLang) {
	const indexes = [listTitles, listBodyTexts].map((listTexts) =>
		cards.map((card) => indexTexts(card, listTexts(card))),
	);
	return (query) => {
		const matches = indexes.flatMap((entries) => searchEntries(entries, query, explainLang));
		return [...new Set(matches.map(({ card }) => card))];
	};
}

function listTitles({ lesson, item }) {
	return [
		item ? item.grammar.title : { text: lesson.title, tr: lesson.titleTr, en: lesson.titleEn },
	];
}

function listBodyTexts({ item }) {
	return item ? [{ tr: item.explanationTr, en: item.explanationEn }, ...item.grammar.examples] : [];
}

function indexTexts(card, texts) {
	const joinField = (name) => texts.map((text) => text[name]).join(" ");
	return indexEntry({
		id: card.lesson.id,
		card,
		textTarget: joinField("text"),
		explanationTr: joinField("tr"),
		explanationEn: joinField("en"),
	});
}
