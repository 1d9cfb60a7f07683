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
	const details = [
		translateField(card, "explanation"),
		card.plural && t("lesson.plural", { plural: card.plural }),
	];
	return (
		<Row gap="xs">
			<TitledText
				title={card.textTarget}
				subtitle={details.filter(Boolean).join(" · ")}
				language={card.studyLang}
			/>
			{sound.isReady && <PlayButton sound={sound} />}
		</Row>
	);
}
