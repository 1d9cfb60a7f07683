import { Switch } from "react-native";
import { useAction } from "../../hooks/ui/useAction";
import { useLocale } from "../../hooks/app/useLocale";
import { useReminderSetting } from "../../hooks/settings/useReminderSetting";
import { useSheet } from "../../hooks/ui/useSheet";
import { useTheme } from "../../hooks/ui/useTheme";
import TimeSheet from "../modals/TimeSheet";
import ListGroup from "../ui/ListGroup";
import ListRow from "../ui/ListRow";
import PermissionNotice from "../ui/PermissionNotice";
import ReminderPermissionRequest from "./ReminderPermissionRequest";

const DEFAULT_TIME = "20:00";

export default function ReminderSetting() {
	const { t } = useLocale();
	const { colors } = useTheme();
	const { reminderTime, permission, setReminderTime } = useReminderSetting();
	const sheet = useSheet();
	const [disableReminder] = useAction(() => setReminderTime(null));

	return (
		<>
			<ListGroup>
				<ListRow icon="notifications" title={t("reminder.title")}>
					<Switch
						accessibilityLabel={t("reminder.title")}
						value={reminderTime !== null}
						trackColor={{ false: colors.secondaryText, true: colors.primary }}
						thumbColor={colors.onGradient}
						onValueChange={(isOn) => (isOn ? sheet.open() : disableReminder())}
					/>
				</ListRow>
				{reminderTime && (
					<ListRow
						icon="time"
						title={t("reminder.time")}
						subtitle={reminderTime}
						onPress={sheet.open}
					/>
				)}
			</ListGroup>
			<ReminderPermissionRequest />
			{reminderTime && permission === "denied" && (
				<PermissionNotice message={t("reminder.denied")} />
			)}
			{sheet.isOpen && (
				<TimeSheet
					title={t("reminder.time")}
					initialValue={reminderTime ?? DEFAULT_TIME}
					onSave={setReminderTime}
					onClose={sheet.close}
				/>
			)}
		</>
	);
}
