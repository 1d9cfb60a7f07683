import * as germanNumbers from "n2words/de-DE";
import * as englishNumbers from "n2words/en-US";
import { foldTypedText } from "./text";

const NUMBER_SPELLERS = { en: englishNumbers, de: germanNumbers };
const NUMBER = /([$€£]?)(\d{1,9})(?:([:.,])(\d\d))?(?:st|nd|rd|th)?(?: ?([$€£%°]|uhr\b))?/g;
const THOUSANDS_SEPARATOR = /(\d)[.,](?=\d{3}\b)/g;
const UNIT_WORDS = {
	en: {
		$: "dollar dollars",
		"€": "euro euros",
		"£": "pound pounds",
		"%": "percent",
		"°": "degrees",
	},
	de: { $: "dollar", "€": "euro", "£": "pfund", "%": "prozent", "°": "grad", uhr: "uhr" },
};
const REPLACEMENTS = {
	en: [
		[/\bwon't/g, "will not"],
		[/\bcan't/g, "can not"],
		[/n't/g, " not"],
		[/'ll/g, " will"],
		[/'re/g, " are"],
		[/'ve/g, " have"],
		[/'m\b/g, " am"],
		[/\bok\b/g, "okay"],
		[/\bmr\b/g, "mister"],
		[/\bdr\b/g, "doctor"],
		[/\bzero\b/g, "oh"],
	],
	de: [
		[/\bok\b/g, "okay"],
		[/\bdr\b/g, "doktor"],
		[/\bein(?=hundert|tausend)/g, ""],
	],
};

/**
 * Reduces written text to the words that are spoken: lower case, without punctuation, with
 * contractions and numbers written out.
 *
 * @param {string} text
 * @param {"en" | "de"} language
 * @param {{listsAllReadings?: boolean}} [options] Writes out every way to say a number, one after
 *   the other: "215" may have been "two fifteen", "two one five" or "two hundred and fifteen".
 */
export function listSpokenWords(text, language, { listsAllReadings } = {}) {
	const digitText = foldTypedText(text).replace(THOUSANDS_SEPARATOR, "$1");
	const spelledText = listsAllReadings
		? digitText.replace(NUMBER, (...match) => ` ${listReadings(match, language).join(" ")} `)
		: digitText.replace(/\d{1,9}/g, (digits) => ` ${spellCardinal(digits, language)} `);
	return REPLACEMENTS[language]
		.reduce((result, replacement) => result.replace(...replacement), foldTypedText(spelledText))
		.replace(/[éè]/g, "e")
		.split(/[^a-zß-öø-ž]+/)
		.filter(Boolean);
}

function listReadings([, currency, digits, separator, fraction, unit], language) {
	const readings = [
		...listIntegerReadings(digits, language),
		UNIT_WORDS[language][currency || unit],
	];
	if (!fraction) return readings;
	const fractionReadings = listIntegerReadings(fraction, language);
	if (separator === ":" || unit === "uhr")
		return [...readings, ...fractionReadings, ...listClockReadings(+digits, +fraction, language)];
	return [...readings, "and und", ...fractionReadings, "cent cents"];
}

function listIntegerReadings(digits, language) {
	const spellDigits = (part) => spellCardinal(part, language);
	const cardinal = spellDigits(digits).replace(/(hundred|thousand) /g, "$1 and ");
	const ordinal = Number(digits) > 0 ? NUMBER_SPELLERS[language].toOrdinal(Number(digits)) : "";
	const pairs = digits.length > 2 ? [digits.slice(0, -2), digits.slice(-2)] : [];
	const readings = [cardinal, ordinal, ...[...pairs, ...digits].map(spellDigits)];
	if (language === "en") return [...readings, digits.endsWith("00") ? "hundred" : ""];
	const inflections = ordinal ? ["n", "r", "s"].map((ending) => ordinal + ending) : [];
	return [...readings, ...inflections, digits === "1" ? "ein eine einen einem einer" : ""];
}

function listClockReadings(hour, minute, language) {
	const [thisHour, nextHour] = [hour, hour + 1].map((value) =>
		spellCardinal(value % 12 || 12, language),
	);
	const readingsByMinute = {
		0: [thisHour, "o'clock uhr hundred"],
		15: ["quarter past viertel nach", thisHour],
		30: language === "en" ? ["half past", thisHour] : ["halb", nextHour],
		45: ["quarter to viertel vor", nextHour],
	};
	return readingsByMinute[minute] ?? [];
}

function spellCardinal(digits, language) {
	return NUMBER_SPELLERS[language].toCardinal(Number(digits));
}
