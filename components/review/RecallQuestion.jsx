import { useLocale } from "../../hooks/app/useLocale";
import { describeFlashcard } from "../../src/domain/flashcards";
import FittedText from "../lesson/FittedText";
import AppText from "../ui/AppText";

/** The front of a card that the learner says. */
export default function RecallQuestion({ card }) {
	const { t, language, translateField } = useLocale();
	const { question, hint } = describeFlashcard(card, language);
	const meaning = translateField(card, "explanation");

	return (
		<>
			<FittedText text={hint ?? meaning} language={language} maxVariant="prompt" align="center" />
			{hint && (
				<AppText color="secondaryText" align="center">
					{meaning}
				</AppText>
			)}
			<AppText variant="small" color="accent" align="center">
				{t(`review.questions.${question}`, { context: card.studyLang })}
			</AppText>
		</>
	);
}
