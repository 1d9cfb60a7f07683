import { useLocale } from "../../hooks/app/useLocale";
import { useSound } from "../../hooks/audio/useSound";
import SoundControls from "../audio/SoundControls";
import Notice from "../ui/Notice";
import MissingVoiceNotice from "./MissingVoiceNotice";

/** The play buttons of an entry, or the reason why it cannot be heard. */
export default function PhraseSound({ entry }) {
	const { t } = useLocale();
	const sound = useSound(entry);
	if (sound.isReady || !sound.isUnavailable) return <SoundControls sound={sound} />;
	if (!entry.audioUrl) return <MissingVoiceNotice entry={entry} />;
	return <Notice icon="volume-mute" message={t("phrases.clipMissing")} />;
}
