import { useEffect, useEffectEvent } from "react";
import { useAppContext } from "../app/useAppContext";
import { usePlayback } from "../audio/usePlayback";

/**
 * A `useSound` for a clip that ships with the app. It plays at once.
 *
 * @param {number} clip An asset module.
 */
export function useBundledSound(clip) {
	const { bundledAssets } = useAppContext().services;
	const { playingRate, hasFailed, playSound, stopSound } = usePlayback();
	const play = (rate) => playSound({ getUri: () => bundledAssets.getUri(clip), rate });

	const startAutoPlay = useEffectEvent(() => play());
	useEffect(() => {
		startAutoPlay();
	}, [clip]);

	return { isReady: true, isUnavailable: hasFailed, playingRate, play, stop: stopSound };
}
