import { useEffect } from "react";
import { useDueCardCount } from "../../hooks/review/useDueCards";
import { useLocale } from "../../hooks/app/useLocale";
import ReviewEnd from "./ReviewEnd";

/** Says that nothing is due. On a new phone, cards can still arrive, which calls `onCardsArrive`. */
export default function EmptyReview({ onCardsArrive }) {
	const { t } = useLocale();
	const hasDueCards = useDueCardCount() > 0;

	useEffect(() => {
		if (hasDueCards) onCardsArrive();
	}, [hasDueCards, onCardsArrive]);

	return <ReviewEnd picture="review" title={t("review.nothingDue")} />;
}
