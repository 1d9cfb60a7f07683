const WORD = /\p{L}[\p{L}'’]*/gu;
const MIN_KEY_WORD_LENGTH = 4;

/**
 * Keeps the first letter of each word and replaces the others with dots.
 *
 * @param {string} text
 * @example maskWords("I'll ask, sir.") // "I'•• a••, s••."
 */
export function maskWords(text) {
	return text.replace(WORD, (word) => word[0] + word.slice(1).replace(/\p{L}/gu, "•"));
}

/**
 * Masks the longer words of a line, or all of them if it has only short ones.
 *
 * @param {string} line
 */
export function maskKeyWords(line) {
	const masked = line.replace(WORD, (word) =>
		word.length >= MIN_KEY_WORD_LENGTH ? maskWords(word) : word,
	);
	return masked === line ? maskWords(line) : masked;
}
