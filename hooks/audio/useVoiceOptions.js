import { CLIP_VOICE_ID, findVoice } from "../../src/domain/voices";
import { useLocale } from "../app/useLocale";
import { usePhoneVoices } from "./usePhoneVoices";
import { useChosenVoiceId } from "./useVoiceChoice";

const OFFERED_VOICE_COUNT = 3;

/** Returns the voices to choose from: the phone's best, the one in use, and the course's clips. */
export function useVoiceOptions() {
	const { t } = useLocale();
	const voices = usePhoneVoices() ?? [];
	const chosenVoiceId = useChosenVoiceId();
	const currentId = findVoice(voices, chosenVoiceId)?.id ?? CLIP_VOICE_ID;

	// Android names a voice only by its identifier, so the voices are numbered.
	const phoneOptions = voices
		.filter(({ id }, index) => index < OFFERED_VOICE_COUNT || id === currentId)
		.map(({ id }, index) => ({ id, title: t("voice.phoneVoice", { number: index + 1 }) }));
	const options = [...phoneOptions, { id: CLIP_VOICE_ID, title: t("voice.clips") }];
	const currentOption = options.find(({ id }) => id === currentId);

	return {
		options,
		currentOption,
		suggestedOption: chosenVoiceId ? currentOption : options[0],
		hasPhoneVoice: voices.length > 0,
	};
}
