import { useLocale } from "../../hooks/app/useLocale";
import { useSound } from "../../hooks/audio/useSound";
import PlayButton from "./PlayButton";

/** A play button for an `item` that may have no clip. It shows only when the item can be heard. */
export default function OptionalPlayButton({ item }) {
	const { t } = useLocale();
	const sound = useSound(item);
	if (!sound.isReady) return null;
	return <PlayButton sound={sound} label={t("audio.playText", { text: item.textTarget })} />;
}
