import { useBundledSound } from "../../hooks/practice/useBundledSound";
import SoundControls from "../audio/SoundControls";
import Card from "../ui/Card";
import StudyText from "../ui/StudyText";

/** Plays a bundled `clip` when it appears. The `transcript` shows if that fails. */
export default function DictationPlayer({ clip, transcript }) {
	const sound = useBundledSound(clip);
	return (
		<Card>
			<SoundControls sound={sound} />
			{sound.isUnavailable && <StudyText align="center">{transcript}</StudyText>}
		</Card>
	);
}
