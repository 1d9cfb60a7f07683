import { useEffect } from "react";
import { selectIsActive } from "../../src/stores/connectionStore";
import { useAppContext, useAppStore } from "./useAppContext";

/** Runs background sync while the app is visible and connected, so both changes start a refresh. */
export function useBackgroundSync() {
	const {
		learner,
		stores: { connection },
	} = useAppContext();
	const isActive = useAppStore("connection", selectIsActive);

	useEffect(() => {
		if (isActive) return learner.backgroundSync.start({ stores: learner.stores, connection });
	}, [isActive, learner, connection]);
}
