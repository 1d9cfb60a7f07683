import { useLocale } from "../../hooks/app/useLocale";
import { useSettings } from "../../hooks/settings/useSettings";
import { useSound } from "../../hooks/audio/useSound";
import PlayButton from "../audio/PlayButton";
import ChoiceCard from "../ui/ChoiceCard";
import Row from "../ui/Row";
import Stack from "../ui/Stack";

export default function VoiceChoice({ voice, sample }) {
	const { t } = useLocale();
	const { voice: selectedVoice, updateSettings } = useSettings();
	const sound = useSound(sample, { voice });
	const title = t(`settings.voices.${voice}`);

	return (
		<Row gap="xs">
			<Stack fill>
				<ChoiceCard
					title={title}
					isSelected={voice === selectedVoice}
					onPress={() => updateSettings({ voice })}
				/>
			</Stack>
			<PlayButton sound={sound} label={t("settings.playSample", { title })} />
		</Row>
	);
}
