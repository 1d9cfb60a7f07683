import { useEffect } from "react";
import { useAppContext, useAppStore } from "../app/useAppContext";

/** Tells the playback store when the app leaves and enters the foreground. */
export function usePlaybackLifecycle() {
	const { foreground } = useAppContext().services;
	const setForeground = useAppStore("playback", (state) => state.setForeground);
	useEffect(() => foreground.subscribe(setForeground), [foreground, setForeground]);
}
