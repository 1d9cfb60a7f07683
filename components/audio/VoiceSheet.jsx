import { useState } from "react";
import { Platform } from "react-native";
import { useLocale } from "../../hooks/app/useLocale";
import { useStudyLang } from "../../hooks/app/useStudyLang";
import { useVoiceOptions } from "../../hooks/audio/useVoiceOptions";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import Sheet from "../modals/Sheet";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import Stack from "../ui/Stack";
import StudyText from "../ui/StudyText";
import VoiceChoice from "./VoiceChoice";

/**
 * Plays the dialogue line `sample` in each voice and asks which is clearest. On a phone without a
 * voice for the study language, it says how to install one.
 */
export default function VoiceSheet({ sample, onChoose, onClose }) {
	const { t } = useLocale();
	const language = t(`languages.${useStudyLang()}`);
	const isCompact = useIsCompact();
	const { options, suggestedOption, hasPhoneVoice } = useVoiceOptions();
	const [selectedId, setSelectedId] = useState();
	const selectedOption = options.find(({ id }) => id === selectedId) ?? suggestedOption;

	if (!hasPhoneVoice) {
		const platform = Platform.OS === "ios" ? "ios" : "android";
		return (
			<Sheet
				title={t("voice.install.title")}
				footer={<Button label={t("common.done")} onPress={onClose} />}
				onClose={onClose}
			>
				<AppText color="secondaryText">{t("voice.install.reason", { language })}</AppText>
				<Notice icon="settings" message={t(`voice.install.${platform}`, { language })} />
			</Sheet>
		);
	}

	return (
		<Sheet
			title={t("voice.question")}
			footer={<Button label={t("voice.confirm")} onPress={() => onChoose(selectedOption.id)} />}
			onClose={onClose}
		>
			{sample.textTarget && !isCompact && (
				<StudyText variant="strong">“{sample.textTarget}”</StudyText>
			)}
			<Stack gap="sm" role="radiogroup">
				{options.map((option) => (
					<VoiceChoice
						key={option.id}
						option={option}
						sample={sample}
						isSelected={option === selectedOption}
						onSelect={() => setSelectedId(option.id)}
					/>
				))}
			</Stack>
			<AppText variant="caption" color="secondaryText" align="center">
				{t("voice.hint")}
			</AppText>
		</Sheet>
	);
}
