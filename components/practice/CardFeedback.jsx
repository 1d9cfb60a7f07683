import { useLocale } from "../../hooks/app/useLocale";
import { useSound } from "../../hooks/audio/useSound";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Row from "../ui/Row";
import StudyText from "../ui/StudyText";

/** What follows the verdict on a question about `card`: its text, plural and sound, and `children`. */
export default function CardFeedback({ card, showsText, isSpoken, children }) {
	const { t } = useLocale();
	const sound = useSound(card, { autoPlay: isSpoken });

	return (
		<>
			{showsText && <StudyText variant="strong">{card.textTarget}</StudyText>}
			{card.plural && (
				<AppText variant="small">{t("lesson.plural", { plural: card.plural })}</AppText>
			)}
			<Row wrap gap="xs" justify="center">
				{isSpoken && sound.isReady && (
					<Button
						variant="link"
						icon="volume-medium"
						label={t("audio.play")}
						onPress={sound.play}
					/>
				)}
				{children}
			</Row>
		</>
	);
}
