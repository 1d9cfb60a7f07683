import { useEffect, useState } from "react";
import { useDueCardCount } from "../../hooks/review/useDueCards";
import { useLocale } from "../../hooks/app/useLocale";
import ReviewEnd from "./ReviewEnd";

/** Says that nothing is due. On a new phone, cards can still arrive, which calls `onCardsArrive`. */
export default function EmptyReview({ onCardsArrive }) {
	const { t } = useLocale();
	const dueCount = useDueCardCount();
	// Above 0 if the due cards have no text on the device, which a reload would not change.
	const [initialDueCount] = useState(dueCount);

	useEffect(() => {
		if (dueCount > 0 && dueCount !== initialDueCount) onCardsArrive();
	}, [dueCount, initialDueCount, onCardsArrive]);

	return <ReviewEnd picture="review" title={t("review.nothingDue")} />;
}
