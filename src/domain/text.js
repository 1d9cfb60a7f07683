/**
 * Removes the differences that keyboards cause: letter case, Turkish dotted and dotless i, ß,
 * apostrophe forms, decomposed accents and extra spaces.
 *
 * @param {string} text
 */
export function foldTypedText(text) {
	return text
		.normalize("NFC")
		.replace(/[İı]/g, "i")
		.toLowerCase()
		.replace(/ß/g, "ss")
		.replace(/[’‘´`ʼ]/g, "'")
		.replace(/\s+/g, " ")
		.trim();
}

/**
 * Upper-cases `text` by the rules of its own `language`, whatever the device's locale is.
 *
 * @param {string} text
 * @param {string} language
 */
export function toUpperCase(text, language) {
	return (language === "tr" ? text.replace(/i/g, "İ") : text).toUpperCase();
}

/**
 * Returns the `${field}Tr` or `${field}En` value of an API record.
 *
 * @param {object} record
 * @param {string} field
 * @param {"tr" | "en"} explainLang
 */
export function getTranslatedField(record, field, explainLang) {
	return record[explainLang === "tr" ? `${field}Tr` : `${field}En`];
}
