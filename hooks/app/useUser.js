import { isOnboarded } from "../../src/domain/onboarding";
import { useAppStore } from "./useAppContext";

/** @returns {import("../../services/api/schema").User} The learner, with unsynced changes applied. */
export function useUser() {
	return useAppStore("progress", (state) => state.progress.user);
}

/** Reports whether the learner has chosen a track and a position. */
export function useIsOnboarded() {
	return useAppStore("progress", (state) => isOnboarded(state.progress.user));
}

/** Returns a function that changes fields of the User. It works offline. */
export function useUpdateUser() {
	const recordEvent = useAppStore("progress", (state) => state.recordEvent);
	return (settings) => recordEvent("settings_changed", { settings });
}
