import { useCallback } from "react";
import { useAppContext } from "../app/useAppContext";

/** Returns a stable function that reports whether the clip of a card is on the phone. */
export function useHasSound() {
	const { media } = useAppContext().learner;
	return useCallback(({ audioUrl }) => Boolean(audioUrl && media.findUri(audioUrl)), [media]);
}
