import { useLocale } from "../../hooks/app/useLocale";
import IconButton from "../ui/IconButton";

/** A small play button for a `sound` from `useSound`. */
export default function PlayButton({ sound: { isReady, playingRate, play }, label }) {
	const { t } = useLocale();
	return (
		<IconButton
			icon={playingRate ? "volume-high" : "volume-medium"}
			color="accent"
			label={label ?? t("audio.play")}
			disabled={!isReady}
			onPress={play}
		/>
	);
}
