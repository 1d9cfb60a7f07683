import { useLocale } from "../../hooks/app/useLocale";
import { EXPLAIN_LANGS, POSITIONS, STUDY_LANGS, TRACKS } from "../../src/domain/options";
import AppearanceSettings from "../settings/AppearanceSettings";
import ChoiceSetting from "../settings/ChoiceSetting";
import DeleteAccountRow from "../settings/DeleteAccountRow";
import NameSetting from "../settings/NameSetting";
import PlacementSetting from "../settings/PlacementSetting";
import ReminderSetting from "../settings/ReminderSetting";
import SignOutRow from "../settings/SignOutRow";
import VoiceSetting from "../settings/VoiceSetting";
import ExportDataRow from "../support/ExportDataRow";
import Button from "../ui/Button";
import ListGroup from "../ui/ListGroup";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import Section from "../ui/Section";

export default function SettingsScreen({ navigation }) {
	const { t } = useLocale();

	return (
		<Screen header={<ScreenHeader title={t("settings.title")} />}>
			<Section title={t("settings.learning")}>
				<ListGroup>
					<ChoiceSetting
						field="studyLang"
						values={STUDY_LANGS}
						labelGroup="languages"
						icon="school"
					/>
					<ChoiceSetting
						field="explainLang"
						values={EXPLAIN_LANGS}
						labelGroup="endonyms"
						icon="language"
					/>
					<ChoiceSetting field="track" values={TRACKS} labelGroup="tracks" icon="boat" />
					<ChoiceSetting
						field="position"
						values={POSITIONS}
						labelGroup="positions"
						icon="briefcase"
					/>
					<VoiceSetting />
					<PlacementSetting />
				</ListGroup>
				<ReminderSetting />
			</Section>
			<AppearanceSettings />
			<Section title={t("settings.account")}>
				<ListGroup>
					<NameSetting field="displayName" icon="person" />
					<NameSetting field="certificateName" icon="ribbon" />
					<ExportDataRow />
					<SignOutRow />
					<DeleteAccountRow />
				</ListGroup>
			</Section>
			<Button
				variant="link"
				label={t("about.title")}
				onPress={() => navigation.navigate("About")}
			/>
		</Screen>
	);
}
