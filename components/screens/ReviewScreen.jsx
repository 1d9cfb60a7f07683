import { useReviewEntries } from "../../hooks/review/useReviewEntries";
import EmptyReview from "../review/EmptyReview";
import ReviewSession from "../review/ReviewSession";
import LoadingScreen from "../ui/LoadingScreen";

export default function ReviewScreen() {
	const entries = useReviewEntries();

	if (!entries.data) return <LoadingScreen resource={entries} />;
	if (entries.data.length === 0) return <EmptyReview onCardsArrive={entries.reload} />;
	return <ReviewSession entries={entries.data} />;
}
