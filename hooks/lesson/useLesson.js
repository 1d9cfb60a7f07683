import { useCallback } from "react";
import { useAppStore } from "../app/useAppContext";
import { useResource } from "../app/useResource";

/**
 * Loads a lesson from the device, or else from the server.
 *
 * @param {string} lessonId
 */
export function useLesson(lessonId) {
	const openLesson = useAppStore("lessons", (state) => state.openLesson);
	return useResource(useCallback(() => openLesson(lessonId), [openLesson, lessonId]));
}
