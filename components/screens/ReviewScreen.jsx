import { useLocale } from "../../hooks/useLocale";
import { useReviewEntries } from "../../hooks/useReviewEntries";
import ReviewEnd from "../review/ReviewEnd";
import ReviewSession from "../review/ReviewSession";
import LoadingScreen from "../ui/LoadingScreen";

export default function ReviewScreen() {
	const { t } = useLocale();
	const entries = useReviewEntries();

	if (!entries.data) return <LoadingScreen resource={entries} />;
	if (entries.data.length === 0)
		return <ReviewEnd picture="review" title={t("review.nothingDue")} />;
	return <ReviewSession entries={entries.data} />;
}
