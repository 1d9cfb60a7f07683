import { TEXT_SCALES, THEME_MODES } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { useSettings } from "../../hooks/settings/useSettings";
import Section from "../ui/Section";
import SegmentedControl from "../ui/SegmentedControl";

const TEXT_SIZE_NAMES = ["normal", "large", "largest"];

export default function AppearanceSettings() {
	const { t } = useLocale();
	const { themeMode, textScale, updateSettings } = useSettings();

	return (
		<>
			<Section title={t("settings.theme")}>
				<SegmentedControl
					label={t("settings.theme")}
					values={THEME_MODES}
					getLabel={(mode) => t(`settings.themes.${mode}`)}
					selectedValue={themeMode}
					onChange={(value) => updateSettings({ themeMode: value })}
				/>
			</Section>
			<Section title={t("settings.textSize")}>
				<SegmentedControl
					label={t("settings.textSize")}
					values={TEXT_SCALES}
					getLabel={(_, index) => t(`settings.textSizes.${TEXT_SIZE_NAMES[index]}`)}
					selectedValue={textScale}
					onChange={(value) => updateSettings({ textScale: value })}
				/>
			</Section>
		</>
	);
}
