import { useLocale } from "../../hooks/app/useLocale";
import { useSound } from "../../hooks/audio/useSound";
import { isLine } from "../../src/domain/practice/cardPool";
import PlayButton from "../audio/PlayButton";
import Button from "../ui/Button";
import Row from "../ui/Row";
import TitledText from "../ui/TitledText";

/** Speaks `card` after an answer. A word is repeated whole; a line is on the screen already. */
export default function CardRecap({ card, autoPlay }) {
	const { t, translateField } = useLocale();
	const sound = useSound(card, { autoPlay });

	if (isLine(card)) {
		return (
			sound.isReady && (
				<Button
					variant="link"
					icon="volume-medium"
					label={t("audio.play")}
					onPress={() => sound.play()}
				/>
			)
		);
	}
	return (
		<Row gap="xs">
			<TitledText
				title={[card.textTarget, card.plural].filter(Boolean).join(", ")}
				subtitle={translateField(card, "explanation")}
				language={card.studyLang}
			/>
			{sound.isReady && <PlayButton sound={sound} />}
		</Row>
	);
}
