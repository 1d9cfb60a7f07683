import { countPracticeCards } from "../../src/domain/practiceQueue";
import { useLocale } from "../app/useLocale";
import { useCardQuery } from "../review/useDueCards";

/** Returns the counts of `countPracticeCards`, and the sentence that sums them up. */
export function useStrengthenOffer() {
	const { t } = useLocale();
	const counts = useCardQuery(countPracticeCards);
	const count = counts.jobOverflowCount || counts.overflowCount;
	return { ...counts, summary: t(`practice.strengthen.${getSummaryKey(counts)}`, { count }) };
}

function getSummaryKey({ jobOverflowCount, overflowCount, questionCount, reviewCount }) {
	if (jobOverflowCount > 0) return "jobFading";
	if (overflowCount > 0) return "fading";
	if (questionCount > 0) return "upToDate";
	return reviewCount > 0 ? "reviewFirst" : "noCards";
}
