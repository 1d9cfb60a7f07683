import { useLocale } from "../../hooks/app/useLocale";
import { usePhoneVoices } from "../../hooks/audio/usePhoneVoices";
import { useSaveVoice } from "../../hooks/audio/useVoiceChoice";
import { useSheet } from "../../hooks/ui/useSheet";
import Button from "../ui/Button";
import VoiceSheet from "./VoiceSheet";

/** Leads to the steps for installing a voice, on a phone that has none for the study language. */
export default function VoiceInstallLink({ sample }) {
	const { t } = useLocale();
	const voices = usePhoneVoices();
	const saveVoice = useSaveVoice();
	const sheet = useSheet();

	return (
		<>
			{voices?.length === 0 && (
				<Button variant="link" label={t("voice.install.title")} onPress={sheet.open} />
			)}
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
