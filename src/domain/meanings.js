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
	if (first.explanationTr === second.explanationTr) return true;
	if (first.explanationEn && first.explanationEn === second.explanationEn) return true;
	const senses = listSenses(first.explanationTr);
	return listSenses(second.explanationTr).some((sense) => senses.includes(sense));
}
