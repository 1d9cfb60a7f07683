import { useAppStore } from "./useAppContext";

/** @returns {"en" | "de"} */
export function useStudyLang() {
	return useAppStore("progress", (state) => state.progress.user.studyLang);
}
