const MAX_MERGED_LENGTH = 130;
// A shorter sentence is the rest of a list of examples: "Warte! Öffne!"
const MIN_PARAGRAPH_LENGTH = 20;
const SENTENCE_END = /[.?!]["”“)]* (?=["„(]?[A-ZÄÖÜÇİŞ]|")/g;
const ABBREVIATION_END = /(?:[ ("](?:Mrs?|Ms|Dr|e\.g|i\.e|z|z\. B|örn|\d{1,2})|\.\.)\. $/;

/**
 * Splits `text` into paragraphs of one sentence, or of several short ones.
 *
 * @param {string} text
 * @returns {string[]}
 */
export function splitParagraphs(text) {
	const paragraphs = [];
	for (const sentence of splitSentences(text)) {
		const isMerged =
			paragraphs.length > 0 &&
			(sentence.length < MIN_PARAGRAPH_LENGTH ||
				paragraphs.at(-1).length + sentence.length < MAX_MERGED_LENGTH);
		paragraphs.push(isMerged ? `${paragraphs.pop()} ${sentence}` : sentence);
	}
	return paragraphs;
}

function splitSentences(text) {
	const sentences = [];
	let start = 0;
	for (const { 0: mark, index } of text.matchAll(SENTENCE_END)) {
		const sentence = text.slice(start, index + mark.length);
		if (ABBREVIATION_END.test(sentence) || hasOpenDelimiter(sentence)) continue;
		sentences.push(sentence.trimEnd());
		start += sentence.length;
	}
	return [...sentences, text.slice(start)];
}

function hasOpenDelimiter(text) {
	return /["„(]/.test(text.replace(/"[^"]*"|„[^“]*“|\([^)]*\)/g, ""));
}
