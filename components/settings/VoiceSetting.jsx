import { useLocale } from "../../hooks/app/useLocale";
import { useVoiceSample } from "../../hooks/audio/useVoiceSample";
import Section from "../ui/Section";
import VoiceChoice from "./VoiceChoice";

export default function VoiceSetting() {
	const { t } = useLocale();
	const sample = useVoiceSample();
	return (
		<Section title={t("settings.voice")}>
			<VoiceChoice voice="clips" sample={sample} />
			<VoiceChoice voice="phone" sample={sample} />
		</Section>
	);
}
