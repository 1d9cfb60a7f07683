const LOCALES = { tr: "tr-TR", en: "en-GB" };

/**
 * Creates the number and date formatters of an interface language.
 *
 * @param {string} language
 */
export function createFormatters(language) {
	const locale = LOCALES[language];
	const formatUtcDate = (value, options) =>
		new Date(value).toLocaleDateString(locale, { ...options, timeZone: "UTC" });
	const formatNumber = (value) => value.toLocaleString(locale, { maximumFractionDigits: 1 });

	return {
		formatNumber,

		/** Formats a local date, or the UTC date of a timestamp, with the month spelled out. */
		formatDate: (value) => formatUtcDate(value, { day: "numeric", month: "long", year: "numeric" }),

		formatMonth: (month) => formatUtcDate(`${month}-01`, { month: "long", year: "numeric" }),

		formatWeekday: (localDate) => formatUtcDate(localDate, { weekday: "narrow" }),

		formatDateTime: (timestamp) =>
			new Date(timestamp).toLocaleString(locale, {
				day: "numeric",
				month: "long",
				hour: "2-digit",
				minute: "2-digit",
			}),

		formatBytes: (byteCount) =>
			byteCount < 1_000_000
				? `${Math.ceil(byteCount / 1_000)}\u00a0kB`
				: `${formatNumber(byteCount / 1_000_000)}\u00a0MB`,

		formatPrice: (minorUnits, currency) =>
			(minorUnits / 100).toLocaleString(locale, { style: "currency", currency }),
	};
}

/**
 * Formats `value` with at least two digits.
 *
 * @param {number} value
 */
export function padTwoDigits(value) {
	return String(value).padStart(2, "0");
}

/**
 * Formats a duration as MM:SS, or as HH:MM:SS from one hour up.
 *
 * @param {number} totalSeconds
 */
export function formatCountdown(totalSeconds) {
	const hours = Math.floor(totalSeconds / 3600);
	const parts = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60];
	return (hours > 0 ? [hours, ...parts] : parts).map(padTwoDigits).join(":");
}
