import { useEffect, useId, useState } from "react";
import { useAppContext, useAppStore } from "../app/useAppContext";
import { useToast } from "../ui/useToast";

/** Gives one component its share of the player. Unmounting stops its sound, and a failure is shown. */
export function usePlayback() {
	const id = useId();
	const { showError } = useToast();
	const { play, stop } = useAppContext().stores.playback.getState();
	const playingRate = useAppStore("playback", ({ playing }) =>
		playing?.id === id ? playing.rate : null,
	);
	const [hasFailed, setHasFailed] = useState(false);
	useEffect(() => () => stop(id), [stop, id]);

	/**
	 * @param {Omit<import("../../src/stores/playbackStore").Sound, "id">} sound
	 * @returns {Promise<boolean>} Whether it played to its end.
	 */
	async function playSound(sound) {
		setHasFailed(false);
		try {
			return await play({ id, ...sound });
		} catch (error) {
			setHasFailed(true);
			showError(error);
			return false;
		}
	}

	return { playingRate, hasFailed, playSound, stopSound: () => stop(id) };
}
