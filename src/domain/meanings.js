/** @typedef {{textTarget: string, explanationTr: string, explanationEn: string}} ExplainedText */

/**
 * Splits an explanation into its senses, without the remarks in brackets.
 *
 * @param {string} explanation
 * @example listSenses("(sınavı) geçmek; uzatmak") // ["geçmek", "uzatmak"]
 */
export function listSenses(explanation) {
	return explanation
		.replace(/\([^)]*\)/g, "")
		.split(/[,;]/)
		.map((sense) => sense.trim())
		.filter(Boolean);
}

/**
 * Reports whether two words have a Turkish sense in common, or the same English explanation.
 *
 * @param {ExplainedText} first
 * @param {ExplainedText} second
 */
export function shareSense(first, second) {
	const keys = listSenseKeys(first);
	return listSenseKeys(second).some((key) => keys.includes(key));
}

/**
 * Returns the keys that `shareSense` compares, for looking a sense up in a map.
 *
 * @param {ExplainedText} text
 */
export function listSenseKeys({ explanationTr = "", explanationEn }) {
	const turkishKeys = [explanationTr, ...listSenses(explanationTr)];
	return explanationEn ? [...turkishKeys, `en:${explanationEn}`] : turkishKeys;
}
