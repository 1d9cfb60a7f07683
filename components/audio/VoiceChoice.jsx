import { useLocale } from "../../hooks/app/useLocale";
import { useSound } from "../../hooks/audio/useSound";
import { CLIP_VOICE_ID } from "../../src/domain/voices";
import ChoiceCard from "../ui/ChoiceCard";
import Icon from "../ui/Icon";

/** One voice to choose. It says `sample` when it is selected, and again at each tap. */
export default function VoiceChoice({ option, sample, isSelected, onSelect }) {
	const { t } = useLocale();
	const isClip = option.id === CLIP_VOICE_ID;
	// A phone voice gets no clip to fall back to, which the learner would mistake for that voice.
	const sound = useSound(
		isClip ? { audioUrl: sample.audioUrl } : { textTarget: sample.textTarget },
		{
			voiceId: option.id,
			autoPlay: isSelected,
		},
	);

	return (
		<ChoiceCard
			leading={
				<Icon name={sound.playingRate ? "volume-high" : "play-circle"} size={30} color="accent" />
			}
			title={option.title}
			subtitle={sound.isUnavailable && t("voice.noSample")}
			isSelected={isSelected}
			onPress={isSelected && sound.isReady ? () => sound.play() : onSelect}
		/>
	);
}
