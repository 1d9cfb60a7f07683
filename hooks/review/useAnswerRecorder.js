import { useAppContext } from "../app/useAppContext";
import { useSyncOnLeave } from "../app/useSyncOnLeave";

/**
 * Returns the function that records an answer event of a review or a practice round. It resolves
 * to the function that undoes the answer's rating of a card.
 *
 * @returns {(type: string, fields: {itemId?: string}) => Promise<() => Promise<unknown>>}
 */
export function useAnswerRecorder() {
	const { stores } = useAppContext();
	useSyncOnLeave();

	return async (type, fields) => {
		const { recordEvent, progress } = stores.progress.getState();
		const { itemId } = fields;
		const previousCard = progress.cards.get(itemId);
		const event = await recordEvent(type, fields);
		return () =>
			recordEvent("card_review_undone", { itemId, reviewEventId: event.id, previousCard });
	};
}
