import { useReviewCards } from "../../hooks/review/useDueCards";
import EmptyReview from "../review/EmptyReview";
import ReviewSession from "../review/ReviewSession";
import LoadingScreen from "../ui/LoadingScreen";

export default function ReviewScreen() {
	const cards = useReviewCards();

	if (!cards.data) return <LoadingScreen resource={cards} />;
	if (cards.data.length === 0) return <EmptyReview onCardsArrive={cards.reload} />;
	return <ReviewSession cards={cards.data} />;
}
