import { useSound } from "../../hooks/audio/useSound";
import FittedText from "./FittedText";
import WarmUpTile from "./WarmUpTile";

/** `word` in the study language. A tap also plays it. */
export default function WarmUpWord({ word, onPress, ...props }) {
	const sound = useSound(word);

	function handlePress() {
		if (sound.isReady) sound.play();
		onPress();
	}

	return (
		<WarmUpTile label={word.textTarget} onPress={handlePress} {...props}>
			<FittedText text={word.textTarget} maxVariant="strong" align="center" />
		</WarmUpTile>
	);
}
