import { listMistakeItemIds } from "../../src/domain/progressState";
import { useAppStore } from "../app/useAppContext";

/** Returns the number of lesson exercises in the study language that wait to be put right. */
export function useMistakeCount() {
	return useAppStore(
		"progress",
		({ progress }) => listMistakeItemIds(progress.lessons, progress.user.studyLang).length,
	);
}
