import { useEffect, useEffectEvent, useId, useState } from "react";
import { selectIsOnline } from "../../src/stores/connectionStore";
import { useAppContext, useAppStore } from "../app/useAppContext";
import { useMediaUri } from "../downloads/useMediaUri";
import { useHasPhoneVoice } from "./usePhoneVoices";
import { useToast } from "../ui/useToast";
import { useUser } from "../app/useUser";

export const SLOW_RATE = 0.7;

/**
 * Returns the playback state and controls of one word, line or question. The phone's voice replaces
 * a rendered clip when the learner chose it, but never an editor's recording.
 *
 * @param {{audioUrl?: string, textTarget?: string, isRecording?: boolean}} item
 * @param {{autoPlay?: boolean, voice?: "clips" | "phone"}} [options] `voice` overrides the setting.
 */
export function useSound({ audioUrl, textTarget: text, isRecording }, { autoPlay, voice } = {}) {
	const id = useId();
	const { showError } = useToast();
	const { studyLang } = useUser();
	const chosenVoice = useAppStore("settings", (state) => voice ?? state.values.voice);
	const hasPhoneVoice = useHasPhoneVoice();
	const playingRate = useAppStore("playback", ({ playing }) =>
		playing?.id === id ? playing.rate : null,
	);
	const playSound = useAppStore("playback", (state) => state.play);
	const stopSound = useAppStore("playback", (state) => state.stop);

	const usesPhoneVoice = chosenVoice === "phone" && hasPhoneVoice && Boolean(text) && !isRecording;
	const { uri, isUnavailable } = useMediaUri(usesPhoneVoice ? null : audioUrl);
	const isReady = usesPhoneVoice || uri !== null;

	/** Resolves to true when the sound has played to its end. */
	const play = (rate) => playSound({ id, uri, text, studyLang, rate }).catch(showError);

	const playAutomatically = useEffectEvent(() => play());
	useEffect(() => {
		if (autoPlay && isReady) playAutomatically();
		return () => stopSound(id);
	}, [autoPlay, isReady, stopSound, id]);

	return { isReady, isUnavailable: !isReady && isUnavailable, playingRate, play };
}

/** A `useSound` for long lists: a clip that the device lacks is downloaded only when it is played. */
export function useSoundOnDemand(item) {
	const { media } = useAppContext().learner;
	const isOnline = useAppStore("connection", selectIsOnline);
	const [isRequested, setIsRequested] = useState(false);
	const sound = useSound(
		{ ...item, audioUrl: isRequested ? item.audioUrl : null },
		{ autoPlay: isRequested },
	);
	if (isRequested || sound.isReady || !item.audioUrl) return sound;

	const isReady = isOnline || media.findUri(item.audioUrl) !== null;
	return { ...sound, isReady, play: () => setIsRequested(true) };
}
