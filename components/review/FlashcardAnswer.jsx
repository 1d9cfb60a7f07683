import { useLocale } from "../../hooks/app/useLocale";
import { useSound } from "../../hooks/audio/useSound";
import SoundControls from "../audio/SoundControls";
import FittedText from "../lesson/FittedText";
import AppText from "../ui/AppText";
import Stack from "../ui/Stack";

/** The back of a flashcard, which speaks its phrase. For a partner's line the meaning is the answer. */
export default function FlashcardAnswer({ card }) {
	const { t, translateField } = useLocale();
	const sound = useSound(card, { autoPlay: true });

	return (
		<>
			<Stack gap="sm">
				<FittedText
					text={card.textTarget}
					maxVariant={card.speaker ? "prompt" : "display"}
					align="center"
				/>
				{card.plural && (
					<AppText variant="small" color="accent" align="center">
						{t("lesson.plural", { plural: card.plural })}
					</AppText>
				)}
				<AppText color={card.speaker === "partner" ? "accent" : "secondaryText"} align="center">
					{translateField(card, "explanation")}
				</AppText>
			</Stack>
			{(sound.isReady || !card.isOwn) && <SoundControls sound={sound} />}
		</>
	);
}
