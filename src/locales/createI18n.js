import { createInstance } from "i18next";
import en from "./en";
import tr from "./tr";

/**
 * Creates the translator of the interface text, starting in `language`.
 *
 * @param {string} language
 */
export function createI18n(language) {
	const i18n = createInstance();
	i18n.init({
		lng: language,
		resources: { en: { translation: en }, tr: { translation: tr } },
		initAsync: false,
		// React Native renders values as text, and the PDF template escapes its own.
		interpolation: { escapeValue: false },
	});
	return i18n;
}
