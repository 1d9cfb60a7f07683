import { useSound } from "../audio/useSound";

/**
 * A `useSound` for which the phone's voice stands in while the clip is unavailable.
 *
 * @param {import("../../services/api/schema").Item} item
 * @param {{autoPlay?: boolean}} [options]
 */
export function useSoundWithFallback(item, options) {
	const clip = useSound(item, options);
	const voice = useSound({ textTarget: clip.isUnavailable ? item.textTarget : "" }, options);
	return clip.isUnavailable && voice.isReady ? voice : clip;
}
