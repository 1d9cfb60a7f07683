import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

export const haptics = {
	signalAnswer: (isCorrect) =>
		notificationAsync(
			isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
		),
};
