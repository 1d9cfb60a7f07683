import { useAppStore } from "../app/useAppContext";
import { useStudyLang } from "../app/useStudyLang";
import { useSettings } from "../settings/useSettings";

/** Returns the id of the voice that the learner chose for the study language, if they have. */
export function useChosenVoiceId() {
	const studyLang = useStudyLang();
	return useAppStore("settings", (state) => state.values.voiceIds[studyLang]);
}

/** Returns a function that saves a voice id for the study language. */
export function useSaveVoice() {
	const studyLang = useStudyLang();
	const { voiceIds, updateSettings } = useSettings();
	return (voiceId) => updateSettings({ voiceIds: { ...voiceIds, [studyLang]: voiceId } });
}
