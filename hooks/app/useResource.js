import { useCallback, useEffect, useState } from "react";

/**
 * Runs `load` on mount, whenever it changes, and on `reload`.
 *
 * @template T
 * @param {() => Promise<T>} load A memoized function.
 * @returns {{data?: T, error?: Error, isLoading: boolean, reload: () => void}}
 */
export function useResource(load) {
	const [reloadCount, setReloadCount] = useState(0);
	const [outcome, setOutcome] = useState(null);
	const reload = useCallback(() => setReloadCount((count) => count + 1), []);

	useEffect(() => {
		let isCurrent = true;
		const saveOutcome = (result) => isCurrent && setOutcome({ load, reloadCount, result });
		load().then(
			(data) => saveOutcome({ data }),
			(error) => saveOutcome({ error }),
		);
		return () => {
			isCurrent = false;
		};
	}, [load, reloadCount]);

	const isSettled = outcome?.load === load && outcome.reloadCount === reloadCount;
	return { ...(isSettled && outcome.result), isLoading: !isSettled, reload };
}
