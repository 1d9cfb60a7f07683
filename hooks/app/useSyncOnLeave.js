import { useEffect } from "react";
import { useAppContext } from "./useAppContext";

/** Requests a sync when a lesson or a review closes with unsynced work. */
export function useSyncOnLeave() {
	const { progress } = useAppContext().stores;
	useEffect(() => {
		return () => {
			const { pendingCount, requestSync } = progress.getState();
			if (pendingCount > 0) requestSync();
		};
	}, [progress]);
}
