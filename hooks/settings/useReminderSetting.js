import { useAppStore } from "../app/useAppContext";
import { useLocale } from "../app/useLocale";
import { useUpdateUser, useUser } from "../app/useUser";

/** Returns the reminder's state and actions. Permission is requested only when a time is set. */
export function useReminderSetting() {
	const { t } = useLocale();
	const { reminderTime } = useUser();
	const updateUser = useUpdateUser();
	const { hasPermission, requestPermission } = useAppStore("reminder");

	async function setReminderTime(time) {
		if (time) await requestPermission(t("reminder.title"));
		await updateUser({ reminderTime: time });
	}

	return {
		reminderTime,
		isBlocked: reminderTime !== null && hasPermission === false,
		setReminderTime,
	};
}
