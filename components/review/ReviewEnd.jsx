import { useNextReviewText } from "../../hooks/review/useDueCards";
import EndScreen from "../ui/EndScreen";

/** An EndScreen that says when the next cards come. */
export default function ReviewEnd(props) {
	return <EndScreen message={useNextReviewText()} {...props} />;
}
