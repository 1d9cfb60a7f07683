import { listAllCourses } from "../../src/stores/catalogStore";
import { useAppStore } from "../app/useAppContext";
import { useNow } from "../app/useNow";
import { useUser } from "../app/useUser";

/** @returns {import("../../src/domain/downloadJobs").DownloadContext} */
export function useDownloadContext() {
	return {
		courses: listAllCourses(useAppStore("catalog", (state) => state.catalogs)),
		index: useAppStore("lessons", (state) => state.index),
		user: useUser(),
		lessonProgress: useAppStore("progress", (state) => state.progress.lessons),
		entitlement: useAppStore("entitlement", (state) => state.cached.entitlement),
		nowMs: useNow().wallMs,
	};
}
