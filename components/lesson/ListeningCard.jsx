import { useLocale } from "../../hooks/app/useLocale";
import { useSound } from "../../hooks/audio/useSound";
import SoundControls from "../audio/SoundControls";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import StudyText from "../ui/StudyText";

/** The transcript shows after the answer, or at once when the clip is missing or slow. */
export default function ListeningCard({ item, isAnswered }) {
	const { t } = useLocale();
	const { audioText } = item.exercise;
	const sound = useSound({ ...item, textTarget: audioText }, { autoPlay: true });

	return (
		<Card>
			<SoundControls sound={sound} />
			{sound.isUnavailable && (
				<AppText variant="caption" color="secondaryText" align="center">
					{t("audio.unavailable")}
				</AppText>
			)}
			{(sound.isUnavailable || isAnswered) && <StudyText align="center">{audioText}</StudyText>}
		</Card>
	);
}
