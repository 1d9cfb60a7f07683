import { useRef, useState } from "react";
import { useToast } from "./useToast";

/**
 * Wraps an asynchronous event handler. Calls are ignored while one is pending, and a failure is
 * shown as a toast.
 *
 * @param {(...args: unknown[]) => unknown} action
 * @returns {[(...args: unknown[]) => Promise<void>, boolean]} The handler, and whether it is pending.
 */
export function useAction(action) {
	const { showError } = useToast();
	const [isPending, setIsPending] = useState(false);
	// State would not stop a second tap that arrives before the next render.
	const isRunning = useRef(false);

	async function runAction(...args) {
		if (isRunning.current) return;
		isRunning.current = true;
		setIsPending(true);
		try {
			await action(...args);
		} catch (error) {
			showError(error);
		} finally {
			isRunning.current = false;
			setIsPending(false);
		}
	}

	return [runAction, isPending];
}
