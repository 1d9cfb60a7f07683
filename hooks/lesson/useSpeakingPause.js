import { useState } from "react";
import { isSpeakingPaused } from "../../src/domain/speakingRound";
import { useAppContext } from "../app/useAppContext";
import { useLocale } from "../app/useLocale";
import { useSettings } from "../settings/useSettings";
import { useToast } from "../ui/useToast";

/** Returns whether speaking was paused when the lesson opened, and a function that pauses it. */
export function useSpeakingPause() {
	const { clock } = useAppContext().services;
	const { t } = useLocale();
	const { showToast } = useToast();
	const { speakingPausedAtMs, updateSettings } = useSettings();
	const [isPaused, setIsPaused] = useState(() =>
		isSpeakingPaused(speakingPausedAtMs, clock.now().getTime()),
	);

	function pauseSpeaking() {
		setIsPaused(true);
		showToast("information", t("yourTurn.paused"));
		return updateSettings({ speakingPausedAtMs: clock.now().getTime() });
	}

	return { isPaused, pauseSpeaking };
}
