import { useLocale } from "../../hooks/app/useLocale";
import { useSound } from "../../hooks/audio/useSound";
import Sheet from "../modals/Sheet";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import StudyText from "../ui/StudyText";
import Recorder from "./Recorder";
import SoundControls from "./SoundControls";

/** Lets the learner say a word or line and compare it with the model. */
export default function SpeakSheet({ item, onClose }) {
	const { t, translateField } = useLocale();
	const sound = useSound(item);

	return (
		<Sheet title={t("speak.title")} footer={<Recorder modelSound={sound} />} onClose={onClose}>
			<Card>
				<StudyText variant="heading" align="center">
					{item.textTarget}
				</StudyText>
				<AppText variant="small" color="secondaryText" align="center">
					{translateField(item, "explanation")}
				</AppText>
				<SoundControls sound={sound} />
			</Card>
			<AppText variant="caption" color="secondaryText" align="center">
				{t("speak.hint")}
			</AppText>
		</Sheet>
	);
}
