import { useEffect } from "react";
import { startBackgroundSync } from "../../src/stores/backgroundSync";
import { selectIsActive } from "../../src/stores/connectionStore";
import { useAppContext, useAppStore } from "./useAppContext";

/** Runs background sync while the app is visible and has a link, so both changes start a refresh. */
export function useBackgroundSync() {
	const {
		learner,
		stores: { connection },
		services: { clock },
	} = useAppContext();
	const isActive = useAppStore("connection", selectIsActive);

	useEffect(() => {
		if (isActive) return startBackgroundSync({ learner, connection, clock });
	}, [isActive, learner, connection, clock]);
}
