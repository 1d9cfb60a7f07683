import { useAppContext, useAppStore } from "../app/useAppContext";
import { useUser } from "../app/useUser";

const OFFLINE_ERROR = { code: "offline" };

/** Returns the device's course list for the study language. `courses` is undefined until it has one. */
export function useCourses() {
	const { studyLang } = useUser();
	const { backgroundSync } = useAppContext().learner;
	const { catalogs, error } = useAppStore("catalog");
	const isConnected = useAppStore("connection", (state) => state.isConnected);
	const lessonProgress = useAppStore("progress", (state) => state.progress.lessons);

	return {
		courses: catalogs[studyLang]?.courses,
		lessonProgress,
		error: isConnected ? error : OFFLINE_ERROR,
		reload: () => backgroundSync.requestRun("catalog"),
	};
}
