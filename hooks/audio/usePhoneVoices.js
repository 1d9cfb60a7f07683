import { useEffect } from "react";
import { useAppStore } from "../app/useAppContext";
import { useUser } from "../app/useUser";

/** Lists the phone's voices while `isEnabled`. That starts its speech engine, so it is done on demand. */
export function usePhoneVoices(isEnabled) {
	const loadVoices = useAppStore("playback", (state) => state.loadVoices);
	useEffect(() => {
		if (isEnabled) loadVoices();
	}, [isEnabled, loadVoices]);
}

/** Reports whether the phone has a voice for the study language. */
export function useHasPhoneVoice() {
	const { studyLang } = useUser();
	return useAppStore("playback", (state) => state.voiceLanguages.includes(studyLang));
}
