/** @typedef {{id: string, locale: string, isEnhanced: boolean}} PhoneVoice */
/** @typedef {{text: string, voice: PhoneVoice, pitch: number}} Utterance */

/** The voice id that stands for the course's clips. */
export const CLIP_VOICE_ID = "clips";
/** The voice id that stands for the phone's best voice. Version 1.0 stored only these two ids. */
export const BEST_VOICE_ID = "phone";

const PREFERRED_LOCALES = { en: ["en-US", "en-GB"], de: ["de-DE"] };
const PARTNER_PITCH = 0.8;

/**
 * Returns those of `locales` that belong to `studyLang`, the accent of the course first.
 *
 * @param {string[]} locales
 * @param {"en" | "de"} studyLang
 */
export function sortLocales(locales, studyLang) {
	const ownLocales = locales.filter((locale) => locale.split("-")[0] === studyLang);
	const preferredLocales = PREFERRED_LOCALES[studyLang].filter((locale) =>
		locales.includes(locale),
	);
	return [...new Set([...preferredLocales, ...ownLocales])];
}

/**
 * Returns the voices for `studyLang`, best first.
 *
 * @param {PhoneVoice[]} voices
 * @param {"en" | "de"} studyLang
 */
export function rankVoices(voices, studyLang) {
	const locales = sortLocales(
		voices.map(({ locale }) => locale),
		studyLang,
	);
	return voices
		.filter(({ locale }) => locales.includes(locale))
		.sort(
			(first, second) =>
				second.isEnhanced - first.isEnhanced ||
				locales.indexOf(first.locale) - locales.indexOf(second.locale) ||
				// Android lists its voices in no fixed order. Its "de-DE-language" only repeats another.
				(first.id < second.id ? 1 : -1),
		);
}

/**
 * @param {PhoneVoice[]} rankedVoices
 * @param {string} [voiceId]
 * @returns {PhoneVoice | undefined} Undefined for the clips, and for a voice that is gone.
 */
export function findVoice(rankedVoices, voiceId) {
	if (voiceId === BEST_VOICE_ID) return rankedVoices[0];
	return rankedVoices.find(({ id }) => id === voiceId);
}

/**
 * Reports whether the phone should speak `item` if it has the voice. It speaks what has no clip,
 * and replaces a rendered clip when the learner chose it, but never an editor's recording.
 *
 * @param {{textTarget?: string, audioUrl?: string | null, isRecording?: boolean}} item
 * @param {string} [voiceId] The learner's choice.
 */
export function needsPhoneVoice({ textTarget, audioUrl, isRecording }, voiceId = CLIP_VOICE_ID) {
	return Boolean(textTarget) && (!audioUrl || (!isRecording && voiceId !== CLIP_VOICE_ID));
}

/**
 * Returns how the phone speaks `item`. The partner of a dialogue gets a second voice of the same
 * locale and quality, or else a lower pitch.
 *
 * @param {{textTarget?: string, audioUrl?: string | null, isRecording?: boolean, speaker?: string}} item
 * @param {PhoneVoice[]} rankedVoices
 * @param {string} [voiceId] The learner's choice.
 * @returns {Utterance | undefined} Undefined when the clip plays, or nothing can.
 */
export function createUtterance(item, rankedVoices, voiceId) {
	if (!needsPhoneVoice(item, voiceId)) return undefined;
	const voice = findVoice(rankedVoices, voiceId) ?? (item.audioUrl ? undefined : rankedVoices[0]);
	if (!voice) return undefined;

	const text = item.textTarget;
	if (item.speaker !== "partner") return { text, voice, pitch: 1 };
	const partnerVoice = rankedVoices.find(
		({ id, locale, isEnhanced }) =>
			id !== voice.id && locale === voice.locale && isEnhanced === voice.isEnhanced,
	);
	return { text, voice: partnerVoice ?? voice, pitch: partnerVoice ? 1 : PARTNER_PITCH };
}
