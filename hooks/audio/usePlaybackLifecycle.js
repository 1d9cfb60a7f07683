import { useEffect } from "react";
import { useAppContext } from "../app/useAppContext";

/**
 * Stops the sound when the app leaves the foreground, where the phone's voice would speak on. On
 * return it lists the voices again, since the learner may have installed or removed one.
 */
export function usePlaybackLifecycle() {
	const { services, stores } = useAppContext();
	const { foreground } = services;
	const { playback } = stores;
	useEffect(
		() =>
			foreground.subscribe((isForeground) => {
				const { voices, loadVoices, stop } = playback.getState();
				if (!isForeground) stop();
				else if (voices) loadVoices();
			}),
		[foreground, playback],
	);
}
