import { useTranslation } from "react-i18next";
import { getTranslatedField } from "../../src/domain/text";
import { createFormatters } from "../../src/locales/formatters";

/** Returns the interface language with its translator and formatters. */
export function useLocale() {
	const { t, i18n } = useTranslation();
	const { language } = i18n;
	return {
		t,
		language,
		...createFormatters(language),
		translateField: (record, field) => getTranslatedField(record, field, language),
		translateError: (error) => t([`errors.${error.code}`, "errors.unknown"]),
	};
}
