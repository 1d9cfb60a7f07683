import { diffArrays } from "diff";

/** @import { Exercise, Item } from "../../services/api/schema" */

const ENGLISH_SUBJECT = "(?:I|you|he|she|it|we|they|there|someone)";
const GERMAN_SUBJECT = "(?:ich|du|er|sie|es|wir|ihr|Sie|man)";
const GERMAN_ARTICLE = "(?:der|die|das)";

// A comma follows each match. A rule leaves a comma out rather than risk a wrong one.
const COMMA_RULES = {
	en: [
		// A leading clause, before the subject of the main clause.
		`^(?:if|unless|although|however) \\S+ .+?(?= (?:${ENGLISH_SUBJECT}\\b\\S* \\S|so be ))`,
		"^(?:come what may|come to think of it|when in doubt|should you .+(?= (?:just|please) ))",
		" (?!to |and )\\S+(?= (?:please|thank you)$)",
		// A question tag.
		`\\S+ \\S+(?= \\w+n't ${ENGLISH_SUBJECT}$)`,
		`\\S+ \\S+(?= (?:so|but) ${ENGLISH_SUBJECT}\\b| (?:neither|none|both|all) of which )`,
	],
	de: [
		"^(?:guten (?:Morgen|Tag|Abend)|Entschuldigung)(?= (?!für |und ))",
		" [A-ZÄÖÜ]\\S{3,}(?= bitte$)",
		// A conjunction or question word that begins a later clause.
		"\\S+ (?!ohne |anstatt |als |und |oder )\\S+(?= (?:(?:ohne |anstatt )?dass|weil|wenn|ob|obwohl|falls|sobald|sofern|indem|bevor|nachdem|sondern|geschweige|desto|wer|was|wann|warum|wo|wodurch|woraufhin|wohingegen) )",
		`\\S+ \\S+(?= (?:als|damit|aber) ${GERMAN_SUBJECT} \\S)`,
		`\\S+ \\S+(?= (?:bis|während) ${GERMAN_ARTICLE} .+ (?!ge)[a-zäöü]+te?$)`,
		`\\S+ \\S+(?= (?:deshalb|trotzdem|folglich) \\S+[et] (?:${GERMAN_SUBJECT}|${GERMAN_ARTICLE}) )`,
		" zwar .+(?= aber )| insofern .+(?= als )|^sollte .+(?= so \\S+ )",
		// A leading clause, before the verb and subject of the main clause.
		`^(?:(?:selbst )?wenn|als(?! was)|bevor|nachdem|weil|obwohl|kaum dass) \\S+ .+?(?= \\S+ ${GERMAN_SUBJECT}(?: |$))`,
		`^wer .+t(?= de[mr] (?:wird|ist|hat) )|^so \\S+ \\S+ auch \\S+|^egal w\\S+ ${GERMAN_SUBJECT} \\S+`,
		// Reported speech without "dass".
		"^es heißt(?= d)|\\S+t(?= (?:er|sie) (?:habe|sei) )",
		// A relative clause: no noun follows what would otherwise be an article.
		` (?:[A-ZÄÖÜ]\\S{3,}|diejenigen|allen)(?= (?:deren |denen |(?:der|die|das|den|dem) (?:${GERMAN_SUBJECT} |ein |ins |[a-zäöüß ]+t$)))`,
		// An infinitive clause.
		"\\S+(?= (?:um|ohne) (?:.+ zu |\\S+zu)[a-zäöüß]+n$)",
		" (?:davon|darauf|Lust|du vor|vergessen|erlaubt|schwer|behauptet|bedauert)(?= .+ zu [a-zäöüß]+n$)",
	],
};

/**
 * Returns the answer of a word-order item as it is written. The answer is stored in mid-sentence
 * case without punctuation, so that no tile gives its position away.
 *
 * @param {Item} item
 * @param {"en" | "de"} studyLang
 */
export function formatSentence({ exercise, explanationTr }, studyLang) {
	if (exercise.sentence) return exercise.sentence;

	// The Turkish cue is a translation, which a hint in brackets may follow.
	const translation = explanationTr.replace(/\s*\(.*?\)/g, "");
	const [finalMark] = translation.match(/[?!]$/) ?? ".";
	const words = exercise.answer.split(" ");
	const isList = translation.split(", ").length === words.length;
	const text = isList ? words.join(", ") : insertCommas(exercise.answer, studyLang);
	return text[0].toUpperCase() + text.slice(1) + finalMark;
}

function insertCommas(text, studyLang) {
	return COMMA_RULES[studyLang]
		.reduce((result, rule) => result.replace(new RegExp(rule), "$&,"), text)
		.replace(/,+/g, ",");
}

/**
 * Returns the indexes of the fewest `words` that must move to give an accepted order.
 *
 * @param {Exercise} exercise
 * @param {string[]} words The tiles in the learner's order.
 */
export function findMisplacedIndexes({ answer, acceptedAnswers = [] }, words) {
	const tiles = words.map((word, index) => ({ word, index }));
	const comparator = (tile, word) => tile.word.toLowerCase() === word.toLowerCase();
	return [answer, ...acceptedAnswers]
		.map((order) =>
			diffArrays(tiles, order.split(" "), { comparator })
				.filter(({ removed }) => removed)
				.flatMap(({ value }) => value.map(({ index }) => index)),
		)
		.reduce((fewest, indexes) => (indexes.length < fewest.length ? indexes : fewest));
}
