import { useEffect, useEffectEvent, useState } from "react";
import { createUtterance, needsPhoneVoice } from "../../src/domain/voices";
import { selectIsOnline } from "../../src/stores/connectionStore";
import { useAppContext, useAppStore } from "../app/useAppContext";
import { useMediaUri } from "../downloads/useMediaUri";
import { usePhoneVoices } from "./usePhoneVoices";
import { usePlayback } from "./usePlayback";
import { useChosenVoiceId } from "./useVoiceChoice";

export const SLOW_RATE = 0.7;

/**
 * Returns the playback state and controls of one word, line or question. Text without an
 * `audioUrl`, such as the learner's own, is spoken by the phone when it has a voice.
 *
 * @param {{audioUrl?: string, textTarget?: string, isRecording?: boolean, speaker?: string}} item
 * @param {object} [options]
 * @param {boolean} [options.autoPlay] Plays as soon as it is ready.
 * @param {string} [options.voiceId] Overrides the learner's choice.
 * @param {boolean} [options.loadsClip] False leaves the clip unloaded, and so not ready.
 */
export function useSound(item, { autoPlay, voiceId: overridingVoiceId, loadsClip = true } = {}) {
	const { media } = useAppContext().learner;
	const { playingRate, hasFailed, playSound, stopSound } = usePlayback();
	const chosenVoiceId = useChosenVoiceId();
	const voiceId = overridingVoiceId ?? chosenVoiceId;
	const voices = usePhoneVoices(needsPhoneVoice(item, voiceId));
	const utterance = voices ? createUtterance(item, voices, voiceId) : undefined;
	const usesClip = voices !== null && !utterance;
	const clip = useMediaUri(usesClip && loadsClip ? item.audioUrl : null);
	const isReady = Boolean(utterance ?? clip.uri);
	const getUri = item.audioUrl ? () => clip.uri ?? media.fetchUri(item.audioUrl) : undefined;

	/** Resolves to true when the sound has played to its end. */
	const play = (rate) => playSound({ utterance, getUri, rate });

	const startAutoPlay = useEffectEvent(() => {
		play();
		return stopSound;
	});
	useEffect(() => {
		if (autoPlay && isReady) return startAutoPlay();
	}, [autoPlay, isReady]);

	const isUnavailable = hasFailed || (usesClip && clip.isUnavailable);
	return { isReady, isUnavailable, playingRate, play, stop: stopSound };
}

/**
 * A `useSound` for long lists: a clip that the device lacks is downloaded only when it is played.
 *
 * @param {Parameters<typeof useSound>[0]} item
 */
export function useSoundOnDemand(item) {
	const { media } = useAppContext().learner;
	const isOnline = useAppStore("connection", selectIsOnline);
	const [isRequested, setIsRequested] = useState(false);
	const sound = useSound(item, { autoPlay: isRequested, loadsClip: isRequested });
	if (isRequested || sound.isReady || !item.audioUrl) return sound;

	const isReady = isOnline || media.findUri(item.audioUrl) !== null;
	return { ...sound, isReady, play: () => setIsRequested(true) };
}

/**
 * A `useSound` for one of the learner's recordings.
 *
 * @param {string | null} [uri]
 */
export function useRecordedSound(uri) {
	const { playingRate, playSound, stopSound } = usePlayback();
	const play = () => playSound({ getUri: () => uri });
	return { isReady: Boolean(uri), playingRate, play, stop: stopSound };
}
