import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useAppContext } from "../app/useAppContext";

const UNINTERRUPTED_ROUTES = [
	"Lesson",
	"RolePlay",
	"Review",
	"PracticeRound",
	"Placement",
	"Exam",
	"InterviewQuestion",
	"InterviewRehearsal",
	"MockInterview",
	"PhraseEditor",
	"WordList",
	"Paywall",
];

/** Sends a tap on the reminder to Home, which opens what is next, unless the learner is busy. */
export function useReminderTaps() {
	const { reminders } = useAppContext().services;
	const navigation = useNavigation();

	useEffect(
		() =>
			reminders.subscribeToTaps(() => {
				const { routes, index } = navigation.getState();
				if (UNINTERRUPTED_ROUTES.includes(routes[index].name)) return;
				navigation.popTo("Tabs", { screen: "Home", params: { isReminderTap: true } });
			}),
		[reminders, navigation],
	);
}
