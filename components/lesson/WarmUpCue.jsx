import { useLocale } from "../../hooks/app/useLocale";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import MediaTile from "../ui/MediaTile";
import WordFitText from "../ui/WordFitText";
import WarmUpTile from "./WarmUpTile";

/** The meaning of `word`, under its picture. The picture gives way to large text. */
export default function WarmUpCue({ word, ...props }) {
	const meaning = useLocale().translateField(word, "explanation");
	const hasPicture = !useIsCompact() && Boolean(word.imageUrl);
	return (
		<WarmUpTile label={meaning} {...props}>
			{hasPicture && <MediaTile url={word.imageUrl} size={68} />}
			<WordFitText text={meaning} variant={hasPicture ? "caption" : "small"} align="center" />
		</WarmUpTile>
	);
}
