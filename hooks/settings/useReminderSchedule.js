import { useEffect } from "react";
import { useAppContext, useAppStore } from "../app/useAppContext";
import { useLocale } from "../app/useLocale";

/**
 * Keeps the phone's reminder at the account's `reminderTime`, without asking for permission. It
 * schedules again in the foreground, since Android keeps the old instant after a time zone change.
 */
export function useReminderSchedule() {
	const { reminders } = useAppContext().services;
	const { t } = useLocale();
	const time = useAppStore("progress", (state) => state.progress.user.reminderTime);
	const isForeground = useAppStore("connection", (state) => state.isForeground);
	const { permission, checkPermission } = useAppStore("reminder");
	const hasPermission = permission === "granted";
	const title = t("reminder.notificationTitle");
	const body = t("reminder.notificationBody");
	const channelName = t("reminder.title");

	// The learner can change the permission in the phone's settings.
	useEffect(() => {
		if (isForeground) checkPermission();
	}, [isForeground, checkPermission]);

	useEffect(() => {
		if (!time) reminders.cancel();
		else if (isForeground && hasPermission) reminders.schedule({ time, title, body, channelName });
	}, [reminders, isForeground, hasPermission, time, title, body, channelName]);
}
