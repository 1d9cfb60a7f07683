import { useLocale } from "../../hooks/app/useLocale";
import { useSound } from "../../hooks/audio/useSound";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import SoundControls from "../audio/SoundControls";
import FittedText from "../lesson/FittedText";
import WordForms from "../lesson/WordForms";
import AppText from "../ui/AppText";
import Stack from "../ui/Stack";

/** The back of a flashcard, which speaks its phrase. For a partner's line the meaning is the answer. */
export default function FlashcardAnswer({ card }) {
	const { t, translateField } = useLocale();
	const isCompact = useIsCompact();
	const sound = useSound(card, { autoPlay: true });

	return (
		<>
			<Stack gap="sm">
				<FittedText
					text={card.textTarget}
					maxVariant={card.speaker || isCompact ? "prompt" : "display"}
					align="center"
				/>
				{card.plural && (
					<WordForms text={card.plural} label={t("lesson.plural", { plural: card.plural })} />
				)}
				<AppText color={card.speaker === "partner" ? "accent" : "secondaryText"} align="center">
					{translateField(card, "explanation")}
				</AppText>
			</Stack>
			{(sound.isReady || !card.isOwn) && <SoundControls sound={sound} />}
		</>
	);
}
