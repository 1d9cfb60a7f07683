import { useLocale } from "../../hooks/app/useLocale";
import { useReviewSession } from "../../hooks/review/useReviewSession";
import { REVIEW_POINTS } from "../../src/domain/points";
import SessionStats from "../lesson/SessionStats";
import Button from "../ui/Button";
import Label from "../ui/Label";
import Row from "../ui/Row";
import Screen from "../ui/Screen";
import StepHeader from "../ui/StepHeader";
import Flashcard from "./Flashcard";
import ReviewEnd from "./ReviewEnd";

export default function ReviewSession({ entries }) {
	const { t } = useLocale();
	const { entry, answeredCount, knewCount, isFlipped, flipCard, rateCard } =
		useReviewSession(entries);

	if (!entry) {
		return (
			<ReviewEnd picture="success" title={t("review.complete")}>
				<SessionStats points={REVIEW_POINTS} correctCount={knewCount} totalCount={entries.length} />
			</ReviewEnd>
		);
	}

	const footer = isFlipped ? (
		<Row wrap gap="sm">
			<Button
				fill
				variant="wrong"
				icon="close"
				label={t("review.forgot")}
				onPress={() => rateCard("forgot")}
			/>
			<Button
				fill
				variant="correct"
				icon="checkmark"
				label={t("review.knew")}
				onPress={() => rateCard("knew")}
			/>
		</Row>
	) : (
		<Button label={t("review.showAnswer")} onPress={flipCard} />
	);
	return (
		<Screen
			header={<StepHeader stepNumber={answeredCount + 1} stepCount={entries.length} />}
			footer={footer}
			scrollKey={entry.id}
		>
			<Label>{t("review.title")}</Label>
			<Flashcard entry={entry} isFlipped={isFlipped} onFlip={flipCard} />
		</Screen>
	);
}
