import { useLocale } from "../../hooks/app/useLocale";
import { useSaveVoice } from "../../hooks/audio/useVoiceChoice";
import { useVoiceOptions } from "../../hooks/audio/useVoiceOptions";
import { useVoiceSample } from "../../hooks/audio/useVoiceSample";
import { useSheet } from "../../hooks/ui/useSheet";
import VoiceSheet from "../audio/VoiceSheet";
import ListRow from "../ui/ListRow";

export default function VoiceSetting() {
	const { t } = useLocale();
	const { currentOption } = useVoiceOptions();
	const sample = useVoiceSample();
	const saveVoice = useSaveVoice();
	const sheet = useSheet();

	return (
		<>
			<ListRow
				icon="volume-medium"
				title={t("voice.title")}
				subtitle={currentOption.title}
				onPress={sheet.open}
			/>
			{sheet.isOpen && (
				<VoiceSheet
					sample={sample}
					onChoose={(voiceId) => saveVoice(voiceId).then(sheet.close)}
					onClose={sheet.close}
				/>
			)}
		</>
	);
}
