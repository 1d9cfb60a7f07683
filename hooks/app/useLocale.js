import { useTranslation } from "react-i18next";
import { getTranslatedField } from "../../src/domain/text";
import { createFormatters } from "../../src/locales/formatters";

/** Returns the interface language with its translator and formatters. */
export function useLocale() {
	const { t, i18n } = useTranslation();
	const { language } = i18n;

	/** Rounds `seconds` up to minutes, or to hours above an hour and a half. */
	function formatWait(seconds) {
		const minutes = Math.ceil(seconds / 60);
		return minutes > 90
			? t("wait.hours", { count: Math.ceil(minutes / 60) })
			: t("wait.minutes", { count: minutes });
	}

	/** Uses the code's `_wait` text, if it has one, for an error that names a waiting time. */
	function translateError({ code, retrySeconds }) {
		const options = retrySeconds ? { context: "wait", wait: formatWait(retrySeconds) } : {};
		return t([`errors.${code}`, "errors.unknown"], options);
	}

	return {
		t,
		language,
		...createFormatters(language),
		translateField: (record, field) => getTranslatedField(record, field, language),
		formatWait,
		translateError,
	};
}
