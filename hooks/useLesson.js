import { useCallback } from "react";
import { useAppStore } from "./useAppContext";
import { useResource } from "./useResource";

/** Loads a lesson from the device, or else from the server. */
export function useLesson(lessonId) {
	const openLesson = useAppStore("lessons", (state) => state.openLesson);
	return useResource(useCallback(() => openLesson(lessonId), [openLesson, lessonId]));
}
