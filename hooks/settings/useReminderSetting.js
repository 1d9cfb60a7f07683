import { useAppStore } from "../app/useAppContext";
import { useLocale } from "../app/useLocale";
import { useUpdateUser, useUser } from "../app/useUser";

/** Returns the reminder's state and actions. Permission is requested only when a time is set. */
export function useReminderSetting() {
	const { t } = useLocale();
	const { reminderTime } = useUser();
	const updateUser = useUpdateUser();
	const reminder = useAppStore("reminder");
	const requestPermission = () => reminder.requestPermission(t("reminder.title"));

	async function setReminderTime(time) {
		if (time) await requestPermission();
		await updateUser({ reminderTime: time });
	}

	return { reminderTime, permission: reminder.permission, requestPermission, setReminderTime };
}
