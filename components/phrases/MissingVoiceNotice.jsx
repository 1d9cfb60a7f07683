import { useLocale } from "../../hooks/app/useLocale";
import { useStudyLang } from "../../hooks/app/useStudyLang";
import { usePhoneVoices } from "../../hooks/audio/usePhoneVoices";
import VoiceInstallLink from "../audio/VoiceInstallLink";
import Notice from "../ui/Notice";

/** Says why an own phrase such as `entry` is silent, on a phone without a voice for its language. */
export default function MissingVoiceNotice({ entry }) {
	const { t } = useLocale();
	const language = t(`languages.${useStudyLang()}`);
	const voices = usePhoneVoices();
	if (voices?.length !== 0) return null;
	return (
		<Notice icon="volume-mute" message={t("phrases.voiceMissing", { language })}>
			<VoiceInstallLink sample={entry} />
		</Notice>
	);
}
