import { useEffect, useState } from "react";
import { useAppContext } from "../app/useAppContext";

/**
 * Blocks a button for the length of a double tap after it appears and after each `blockTaps`. The
 * second tap would otherwise press what the first one revealed, such as "Submit answers".
 */
export function useDoubleTapGuard() {
	const { doubleTapIntervalMs } = useAppContext().services;
	const isEnabled = doubleTapIntervalMs > 0;
	const [isBlocked, setIsBlocked] = useState(isEnabled);

	useEffect(() => {
		if (!isBlocked) return;
		const timer = setTimeout(() => setIsBlocked(false), doubleTapIntervalMs);
		return () => clearTimeout(timer);
	}, [isBlocked, doubleTapIntervalMs]);

	return { isBlocked, blockTaps: () => setIsBlocked(isEnabled) };
}
