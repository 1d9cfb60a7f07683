import { useEffect, useMemo } from "react";
import { rankVoices } from "../../src/domain/voices";
import { useAppStore } from "../app/useAppContext";
import { useStudyLang } from "../app/useStudyLang";

/**
 * Returns the phone's voices for the study language, best first, or null while they are being
 * listed. Listing starts the speech engine, so it happens only when `isNeeded`.
 *
 * @param {boolean} [isNeeded]
 * @returns {import("../../src/domain/voices").PhoneVoice[] | null}
 */
export function usePhoneVoices(isNeeded = true) {
	const studyLang = useStudyLang();
	const voices = useAppStore("playback", (state) => (isNeeded ? state.voices : null));
	const loadVoices = useAppStore("playback", (state) => state.loadVoices);

	useEffect(() => {
		if (isNeeded && !voices) loadVoices();
	}, [isNeeded, voices, loadVoices]);

	return useMemo(
		() => (isNeeded ? voices && rankVoices(voices, studyLang) : []),
		[isNeeded, voices, studyLang],
	);
}
