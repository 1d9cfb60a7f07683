import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { useSound } from "../../hooks/audio/useSound";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import WordFitText from "../ui/WordFitText";

/** A word's plural or verb forms. They have no clip, so they play only on a phone with a voice. */
export default function WordForms({ text, label = text }) {
	const { t } = useLocale();
	const { isReady, playingRate, play } = useSound({ textTarget: text });
	const textProps = { text: label, variant: "small", color: "accent", align: "center" };

	if (!isReady) return <WordFitText {...textProps} />;
	return (
		<Touchable
			aria-label={t("audio.playText", { text: label })}
			hitSlop={SPACING.lg}
			onPress={() => play()}
		>
			<WordFitText {...textProps}>
				{label}{" "}
				<Icon name={playingRate ? "volume-high" : "volume-medium"} size={15} color="accent" />
			</WordFitText>
		</Touchable>
	);
}
