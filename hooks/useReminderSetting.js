import { useEffect, useState } from "react";
import { useAppContext, useAppStore } from "./useAppContext";
import { useLocale } from "./useLocale";
import { useUpdateUser, useUser } from "./useUser";

/** Returns the reminder's state and actions. Permission is requested only when a time is set. */
export function useReminderSetting() {
	const { reminders } = useAppContext().services;
	const { t } = useLocale();
	const { reminderTime } = useUser();
	const updateUser = useUpdateUser();
	const isForeground = useAppStore("connection", (state) => state.isForeground);
	const [hasPermission, setHasPermission] = useState(true);

	useEffect(() => {
		if (isForeground) reminders.hasPermission().then(setHasPermission);
	}, [reminders, isForeground]);

	async function setReminderTime(time) {
		if (time) setHasPermission(await reminders.requestPermission(t("reminder.title")));
		await updateUser({ reminderTime: time });
	}

	return { reminderTime, isBlocked: reminderTime !== null && !hasPermission, setReminderTime };
}
