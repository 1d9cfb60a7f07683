import { useLocale } from "../../hooks/app/useLocale";
import { useReminderSetting } from "../../hooks/settings/useReminderSetting";
import { useAction } from "../../hooks/ui/useAction";
import Button from "../ui/Button";
import Notice from "../ui/Notice";

/** Appears when the account has a reminder that this phone has not been allowed to show yet. */
export default function ReminderPermissionRequest() {
	const { t } = useLocale();
	const { reminderTime, permission, requestPermission } = useReminderSetting();
	const [allowReminder] = useAction(requestPermission);
	if (!reminderTime || permission !== "requestable") return null;

	return (
		<Notice icon="notifications" message={t("reminder.needsPermission", { time: reminderTime })}>
			<Button variant="link" label={t("reminder.allow")} onPress={allowReminder} />
		</Notice>
	);
}
