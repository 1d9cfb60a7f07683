import { useState } from "react";
import { useLocale } from "../../hooks/app/useLocale";
import { useSound } from "../../hooks/audio/useSound";
import { useHasSound } from "../../hooks/review/useHasSound";
import SoundControls from "../audio/SoundControls";
import FittedText from "../lesson/FittedText";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Label from "../ui/Label";

/** The front of a partner's line. Its text is hidden unless the phone lacks the clip. */
export default function ListeningQuestion({ card }) {
	const { t } = useLocale();
	const sound = useSound(card, { autoPlay: true });
	const hasSound = useHasSound();
	const [isTextShown, setIsTextShown] = useState(() => !hasSound(card));
	const showsText = isTextShown || sound.isUnavailable;

	return (
		<>
			<Label align="center">{t("review.youHear")}</Label>
			{showsText && <FittedText text={card.textTarget} maxVariant="prompt" align="center" />}
			<SoundControls sound={sound} />
			<AppText variant={showsText ? "small" : "heading"} align="center">
				{t("review.questions.understand")}
			</AppText>
			{!showsText && (
				<Button variant="link" label={t("review.showText")} onPress={() => setIsTextShown(true)} />
			)}
		</>
	);
}
