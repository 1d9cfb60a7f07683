import { useEffect, useState } from "react";
import { summarizeQueue } from "../../src/domain/downloadQueue";
import { useAppStore } from "../app/useAppContext";

function selectIsBusy({ queue }) {
	return summarizeQueue(queue).pendingIds.length > 0 || queue.removedIds.length > 0;
}

/**
 * Measures the media of the review cards whose lesson is not downloaded. That reads every stored
 * lesson, so the last result stands while a download or a removal runs.
 *
 * @returns {{cardMedia?: import("../../src/stores/contentRetention").CardMedia[], error?: Error}}
 *   Empty until the first measurement has ended.
 */
export function useCardMedia() {
	const isBusy = useAppStore("downloads", selectIsBusy);
	const idleIndex = useAppStore("lessons", ({ index }) => (isBusy ? null : index));
	const measureCardMedia = useAppStore("lessons", (state) => state.measureCardMedia);
	const cardCount = useAppStore("progress", (state) => state.progress.cards.size);
	const [result, setResult] = useState({});

	useEffect(() => {
		let isCurrent = true;
		measureCardMedia().then(
			(cardMedia) => isCurrent && setResult({ cardMedia }),
			(error) => isCurrent && setResult({ error }),
		);
		return () => {
			isCurrent = false;
		};
	}, [measureCardMedia, idleIndex, cardCount]);

	return result;
}
