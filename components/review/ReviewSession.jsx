import { useLocale } from "../../hooks/app/useLocale";
import { useReviewSession } from "../../hooks/review/useReviewSession";
import { REVIEW_POINTS } from "../../src/domain/points";
import SessionStats from "../lesson/SessionStats";
import ReportButton from "../report/ReportButton";
import Button from "../ui/Button";
import HeaderActions from "../ui/HeaderActions";
import IconButton from "../ui/IconButton";
import Label from "../ui/Label";
import Screen from "../ui/Screen";
import StepHeader from "../ui/StepHeader";
import Flashcard from "./Flashcard";
import RatingButtons from "./RatingButtons";
import ReviewEnd from "./ReviewEnd";

export default function ReviewSession({ cards }) {
	const { t } = useLocale();
	const session = useReviewSession(cards);
	const { step: card, stepCount, isRetry, isFlipped, flipCard, undoRating } = session;

	if (!card) {
		const undoButton = undoRating && (
			<Button variant="link" icon="arrow-undo" label={t("review.undo")} onPress={undoRating} />
		);
		return (
			<ReviewEnd picture="success" title={t("review.complete")} secondaryAction={undoButton}>
				<SessionStats
					points={REVIEW_POINTS}
					correctCount={session.correctCount}
					totalCount={stepCount}
				/>
			</ReviewEnd>
		);
	}

	const header = (
		<StepHeader stepNumber={session.stepNumber} stepCount={stepCount}>
			<HeaderActions>
				<IconButton
					icon="arrow-undo"
					size={22}
					color="secondaryText"
					label={t("review.undo")}
					disabled={!undoRating}
					onPress={undoRating}
				/>
				<ReportButton items={card.isOwn ? [] : [{ ...card, id: card.itemId }]} />
			</HeaderActions>
		</StepHeader>
	);
	const footer = isFlipped ? (
		<RatingButtons isRetry={isRetry} onRate={session.rateCard} />
	) : (
		<Button label={t("review.showAnswer")} onPress={flipCard} />
	);
	return (
		<Screen
			showsOverflow
			header={header}
			footer={footer}
			scrollKey={`${session.turnIndex} ${isFlipped}`}
		>
			<Label color={isRetry ? "accent" : undefined}>
				{t(isRetry ? "review.repeat" : "review.title")}
			</Label>
			<Flashcard card={card} isFlipped={isFlipped} onFlip={flipCard} />
		</Screen>
	);
}
