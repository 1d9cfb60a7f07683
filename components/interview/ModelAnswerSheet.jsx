import { useLocale } from "../../hooks/app/useLocale";
import { useSoundWithFallback } from "../../hooks/interview/useSoundWithFallback";
import SoundControls from "../audio/SoundControls";
import Sheet from "../modals/Sheet";
import AppText from "../ui/AppText";
import Notice from "../ui/Notice";
import StudyText from "../ui/StudyText";

/** Plays a model answer, and shows it with its meaning. */
export default function ModelAnswerSheet({ item, onClose }) {
	const { t, translateField } = useLocale();
	const sound = useSoundWithFallback(item, { autoPlay: true });
	const meaning = translateField(item, "explanation");
	const footer =
		sound.isUnavailable && !sound.isReady ? (
			<Notice icon="volume-mute" message={t("phrases.clipMissing")} />
		) : (
			<SoundControls sound={sound} />
		);

	return (
		<Sheet title={t("interview.model.title")} footer={footer} onClose={onClose}>
			<StudyText selectable>{item.textTarget}</StudyText>
			{Boolean(meaning) && (
				<AppText variant="small" color="secondaryText">
					{meaning}
				</AppText>
			)}
		</Sheet>
	);
}
